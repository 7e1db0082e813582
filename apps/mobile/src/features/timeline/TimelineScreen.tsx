import { hasAnySession } from '@ride/client/sessions/listSessionPage';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAccountServices } from '../../state/AccountServices';
import { useDatabaseQuery } from '../../state/queries';
import { QueryView } from '../../ui/QueryView';
import { TAB_CONTENT_STYLE, TabScreen, TabScrollView } from '../../ui/screens';
import { DueCareCard } from '../care/DueCareCard';
import { ScopeChips } from '../horses/ScopeChips';
import { useRideableHorses } from '../horses/useRideableHorses';
import { TimelinePlans } from '../plans/TimelinePlans';
import { TrialWarning } from '../premium/TrialWarning';
import { RIDE_CARD_HEIGHT, SessionList } from '../sessions/SessionList';
import { InvitationCards } from '../sharing/InvitationCards';
import { SyncBanner } from '../sync/SyncBanner';
import { TrainedRidersCard } from '../trainer/TrainedRidersCard';
import { EmptyScopeCard } from './EmptyScopeCard';
import { TimelineActions } from './TimelineActions';
import { TimelineEmptyState } from './TimelineEmptyState';
import { WEEK_CARD_HEIGHT, WeekCard } from './WeekCard';

const ALL_SCOPE: SessionScope = { type: 'all' };

/** The selected chip. It returns to All when its horse is archived, deleted or no longer shared. */
function useScope() {
  const [selectedScope, setScope] = useState(ALL_SCOPE);
  const { data: horses = [] } = useRideableHorses();
  const isAvailable = selectedScope.type !== 'horse' || horses.some(({ id }) => id === selectedScope.horseId);
  return [isAvailable ? selectedScope : ALL_SCOPE, setScope] as const;
}

export function TimelineScreen() {
  const { syncStore } = useAccountServices();
  const [scope, setScope] = useScope();
  const query = useDatabaseQuery(['hasAnySession'], hasAnySession);
  const hasSessions = query.data === true;
  // Most riders have sessions, so the filters are shown while loading, and nothing moves afterwards.
  const hasFilters = hasSessions || query.isPending;
  const refresh = useMutation({ mutationFn: () => syncStore.syncNow() });
  const refreshControl = <RefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />;
  const notices = (
    <>
      <SyncBanner />
      <TrialWarning />
      <InvitationCards />
      {scope.type !== 'fitness' && (
        <DueCareCard horseId={scope.type === 'horse' ? scope.horseId : undefined} />
      )}
    </>
  );

  return (
    <TabScreen
      title="Timeline"
      actions={<TimelineActions scope={scope} hasStats={hasFilters} />}
      header={hasFilters && <ScopeChips scope={scope} onChange={setScope} />}
    >
      {hasSessions ? (
        <SessionList
          scope={scope}
          header={
            <>
              {notices}
              <WeekCard scope={scope} />
              <TimelinePlans scope={scope} />
            </>
          }
          empty={<EmptyScopeCard scope={scope} />}
          contentContainerStyle={TAB_CONTENT_STYLE}
          refreshControl={refreshControl}
        />
      ) : (
        <TabScrollView refreshControl={refreshControl}>
          {notices}
          {/* A trainer may never record a session. */}
          <TrainedRidersCard />
          <TimelinePlans scope={scope} />
          <QueryView query={query} loadingHeights={[WEEK_CARD_HEIGHT, RIDE_CARD_HEIGHT, RIDE_CARD_HEIGHT]}>
            {() => <TimelineEmptyState />}
          </QueryView>
        </TabScrollView>
      )}
    </TabScreen>
  );
}
