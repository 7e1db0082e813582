import { findPlan } from '@ride/client/plans/planQueries';
import type { ScreenProps } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { QueryView } from '../../../ui/QueryView';
import { ScrollScreen } from '../../../ui/screens';
import { RecordSetupForm } from './RecordSetupForm';
import { useHorseChoices } from './useHorseChoices';

const LOADING_HEIGHTS = [44, 180, 160];

export function RecordSetupScreen({ route }: ScreenProps<'RecordSetup'>) {
  const { horseId, planId } = route.params;
  const planQuery = useDatabaseQuery(['offeredPlan', planId], async (database) =>
    planId ? findPlan(database, planId) : null,
  );
  const horseQuery = useHorseChoices(planQuery.data?.horseId ?? horseId ?? null);
  if (planQuery.data !== undefined && horseQuery.data)
    return <RecordSetupForm offeredPlan={planQuery.data} horses={horseQuery.data} />;
  const pendingQuery = planQuery.data === undefined ? planQuery : horseQuery;
  return (
    <ScrollScreen>
      <QueryView<unknown> query={pendingQuery} loadingHeights={LOADING_HEIGHTS}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
