import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { PendingScreen } from '../../ui/PendingScreen';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { usePlanningRules, type PlanningRules } from './usePlanningRules';

interface CalendarLoaderProps {
  ownerId: string;
  children: (rules: PlanningRules) => ReactNode;
}

/** The loading, error and not-shared states of every screen about one calendar. `children` renders the screen. */
export function CalendarLoader({ ownerId, children }: CalendarLoaderProps) {
  const navigation = useAppNavigation();
  const query = usePlanningRules(ownerId);
  if (!query.data) return <PendingScreen query={query} />;
  if (query.data.canPlan) return children(query.data);
  return (
    <ScrollScreen>
      <NotFoundState
        title="Calendar not shared"
        message="This rider no longer shares their calendar or a horse with you."
        onBack={() => navigation.popToTop()}
      />
    </ScrollScreen>
  );
}
