import { isRideableNow } from '@ride/client/horses/horseQueries';
import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { findSessionDate, getTrainingSummary } from '@ride/client/stats/statsQueries';
import { keepPreviousData } from '@tanstack/react-query';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { HorseHeading } from '../horses/HorseHeading';
import { ScopeChips } from '../horses/ScopeChips';
import { useVisibleHorses } from '../horses/useVisibleHorses';
import { useOpenRecording } from '../recording/useOpenRecording';
import { HiddenSessionsCard } from '../sessions/HiddenSessionsCard';
import { useHiddenSessionCount } from '../sessions/useSessionPages';
import { BalanceCard } from './BalanceCard';
import { BestsSection } from './BestsSection';
import { LoadCard } from './LoadCard';
import { RecapCard } from './RecapCard';

function StatsCards({ scope, firstDate }: { scope: SessionScope; firstDate: string }) {
  const { today } = useRider();
  const summaryQuery = useDatabaseQuery(
    ['trainingSummary', scope, today],
    (database) => getTrainingSummary(database, scope, today),
    { placeholderData: keepPreviousData },
  );
  const { data: hiddenSessionCount = 0 } = useHiddenSessionCount(scope);
  return (
    <>
      <RecapCard scope={scope} firstDate={firstDate} />
      <QueryView query={summaryQuery} loadingHeights={[340]}>
        {(summary) => <LoadCard summary={summary} isExplained />}
      </QueryView>
      <BestsSection scope={scope} />
      {summaryQuery.data && <BalanceCard weeks={summaryQuery.data.weeks} />}
      {hiddenSessionCount > 0 && <HiddenSessionsCard sessionCount={hiddenSessionCount} />}
    </>
  );
}

function EmptyStats({ canRecord }: { canRecord: boolean }) {
  const openRecording = useOpenRecording();
  return (
    <EmptyState
      subject={ChartBarIcon}
      title="Progress starts here"
      message="One session is enough for a first recap, training load and personal bests."
    >
      {canRecord && <Button label="Record a session" onPress={openRecording} />}
    </EmptyState>
  );
}

export function StatsScreen({ route, navigation }: ScreenProps<'Stats'>) {
  const requestedScope = route.params.scope;
  const { data: horses } = useVisibleHorses();
  const horseId = requestedScope.type === 'horse' ? requestedScope.horseId : null;
  const horse = horses?.find(({ id }) => id === horseId);
  const isHorseGone = horseId !== null && horses !== undefined && horse === undefined;
  const scope: SessionScope = isHorseGone ? { type: 'all' } : requestedScope;
  // An archived horse, and one that the rider only trains, have no chip.
  const hasChip = horse === undefined || isRideableNow(horse);
  const query = useDatabaseQuery(
    ['firstSessionDate', scope],
    (database) => findSessionDate(database, scope, 'first'),
    { placeholderData: keepPreviousData },
  );
  return (
    <ScrollScreen>
      {hasChip ? (
        <ScopeChips
          scope={scope}
          onChange={(selectedScope) => navigation.setParams({ scope: selectedScope })}
        />
      ) : (
        <HorseHeading horse={horse} />
      )}
      <QueryView query={query} loadingHeights={[210, 340]}>
        {(firstDate) =>
          firstDate === null ? (
            <EmptyStats canRecord={hasChip && !horse?.isLocked} />
          ) : (
            <StatsCards scope={scope} firstDate={firstDate} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
