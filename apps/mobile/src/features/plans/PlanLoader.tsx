import { getPlanViewer } from '@ride/client/plans/getPlanViewer';
import { findPlan, type PlanWithNames } from '@ride/client/plans/planQueries';
import type { PlanViewer } from '@ride/core/plans/planAccess';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { usePlanningRules, type PlanningRules } from './usePlanningRules';

export interface LoadedPlan {
  plan: PlanWithNames;
  viewer: PlanViewer;
  /** For the calendar that holds the plan. */
  rules: PlanningRules;
}

/** The loading, error and not-found states of every screen about one plan. `children` renders the screen. */
export function PlanLoader({
  planId,
  children,
}: {
  planId: string;
  children: (loaded: LoadedPlan) => ReactNode;
}) {
  const navigation = useAppNavigation();
  const planQuery = useDatabaseQuery(['planWithViewer', planId], async (database) => {
    const plan = await findPlan(database, planId);
    return plan && { plan, viewer: await getPlanViewer(database) };
  });
  const rulesQuery = usePlanningRules(planQuery.data?.plan.ownerId ?? '');
  if (planQuery.data && rulesQuery.data) return children({ ...planQuery.data, rules: rulesQuery.data });
  return (
    <ScrollScreen>
      <QueryView<unknown> query={planQuery.data ? rulesQuery : planQuery}>
        {() => (
          <NotFoundState
            title="Plan not found"
            message="This plan was deleted or is no longer shared with you."
            onBack={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
