import { setPlanStatus } from '@ride/client/plans/planWrites';
import type { PlanStatus } from '@ride/core/plans/plan';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';

export function useChangePlanStatus(planId: string): (status: PlanStatus) => void {
  const { triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  return useAction({
    errorTitle: 'Couldn’t update this plan',
    run: (status: PlanStatus) => setPlanStatus(database, planId, status),
    onSuccess: (_result, status) => triggerHaptic(status === 'done' ? 'success' : 'selection'),
  }).mutate;
}
