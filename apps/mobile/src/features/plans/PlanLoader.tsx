import { getPlanViewer } from '@ride/client/plans/getPlanViewer';
import { findPlan, type PlanWithNames } from '@ride/client/plans/planQueries';
import type { PlanViewer } from '@ride/core/plans/planAccess';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { PendingScreen } from '../../ui/PendingScreen';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { usePlanningRules, type PlanningRules } from './usePlanningRules';

export interface LoadedPlan {
  plan: PlanWithNames;
  viewer: PlanViewer;
  /** For the calendar that holds the plan. */
  rules: PlanningRules;
}

interface PlanLoaderProps {
  planId: string;
  children: (loaded: LoadedPlan) => ReactNode;
}

function PlanRulesLoader({
  plan,
  viewer,
  children,
}: Omit<LoadedPlan, 'rules'> & Pick<PlanLoaderProps, 'children'>) {
  const query = usePlanningRules(plan.ownerId);
  return query.data ? children({ plan, viewer, rules: query.data }) : <PendingScreen query={query} />;
}

/** The loading, error and not-found states of every screen about one plan. `children` renders the screen. */
export function PlanLoader({ planId, children }: PlanLoaderProps) {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(['planWithViewer', planId], async (database) => {
    const plan = await findPlan(database, planId);
    return plan && { plan, viewer: await getPlanViewer(database) };
  });
  if (query.data === undefined) return <PendingScreen query={query} />;
  if (query.data !== null) return <PlanRulesLoader {...query.data}>{children}</PlanRulesLoader>;
  return (
    <ScrollScreen>
      <NotFoundState
        title="Plan not found"
        message="This plan was deleted or is no longer shared with you."
        onBack={() => navigation.goBack()}
      />
    </ScrollScreen>
  );
}
