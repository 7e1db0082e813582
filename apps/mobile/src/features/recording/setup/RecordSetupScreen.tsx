import { findPlan } from '@ride/client/plans/planQueries';
import { listHorseChoices } from '@ride/client/recording/listHorseChoices';
import { getPlanSessionKind } from '@ride/core/plans/plan';
import type { ScreenProps } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { PendingScreen } from '../../../ui/PendingScreen';
import { RecordSetupForm } from './RecordSetupForm';

const LOADING_HEIGHTS = [232, 188];

export function RecordSetupScreen({ route: { params } }: ScreenProps<'RecordSetup'>) {
  const { hasPremium, preferences } = useRider();
  const limit = { hasPremium, activeHorseId: preferences.activeHorseId };
  const query = useDatabaseQuery(['recordSetup', params, limit], async (database) => {
    const offeredPlan = params.planId ? await findPlan(database, params.planId) : null;
    const offeredHorseId = offeredPlan?.horseId ?? params.horseId ?? null;
    const offeredKind = offeredPlan ? getPlanSessionKind(offeredPlan.activityType) : (params.kind ?? 'ride');
    const horses = await listHorseChoices(database, limit, offeredHorseId);
    return { offeredPlan, offeredHorseId, offeredKind, horses };
  });
  if (query.data) return <RecordSetupForm {...query.data} />;
  return <PendingScreen query={query} loadingHeights={LOADING_HEIGHTS} />;
}
