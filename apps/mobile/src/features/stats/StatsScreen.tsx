import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { findSessionDate } from '@ride/client/stats/statsQueries';
import { keepPreviousData } from '@tanstack/react-query';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { ScopeChips } from '../horses/ScopeChips';
import { useOpenRecording } from '../recording/useOpenRecording';
import { HiddenSessionsCard } from '../sessions/HiddenSessionsCard';
import { useHiddenSessionCount } from '../sessions/useSessionPages';
import { BalanceCard } from './BalanceCard';
import { BestsSection } from './BestsSection';
import { LoadCard } from './LoadCard';
import { RecapCard } from './RecapCard';
import { useTrainingSummary } from './useTrainingSummary';

function StatsCards({ scope, firstDate }: { scope: SessionScope; firstDate: string }) {
  const summaryQuery = useTrainingSummary(scope);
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

export function StatsScreen({ route, navigation }: ScreenProps<'Stats'>) {
  const { scope } = route.params;
  const openRecording = useOpenRecording();
  const query = useDatabaseQuery(
    ['firstSessionDate', scope],
    (database) => findSessionDate(database, scope, 'first'),
    {
      placeholderData: keepPreviousData,
    },
  );
  return (
    <ScrollScreen>
      <ScopeChips
        scope={scope}
        onChange={(selectedScope) => navigation.setParams({ scope: selectedScope })}
      />
      <QueryView query={query} loadingHeights={[210, 340]}>
        {(firstDate) =>
          firstDate === null ? (
            <EmptyState
              subject={ChartBarIcon}
              title="Your progress will show here"
              message="One session is enough to start your recap, training load and personal bests."
            >
              <Button label="Record a session" onPress={openRecording} />
            </EmptyState>
          ) : (
            <StatsCards scope={scope} firstDate={firstDate} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
