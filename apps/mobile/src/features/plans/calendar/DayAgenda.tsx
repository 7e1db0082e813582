import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { canCompletePlan } from '@ride/core/plans/planAccess';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { useRider } from '../../../state/RiderContext';
import { IconBadge } from '../../../ui/badges';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { LockedCard } from '../../../ui/states';
import { spacing } from '../../../ui/tokens';
import { usePlanViewer } from '../planHooks';
import { PlanRow } from '../PlanRow';
import { StartPlanButton } from '../StartPlanButton';
import { StepProfile } from '../StepProfile';
import { usePlanCreation } from '../usePlanCreation';
import { PLANNING_LOCK_TEXT } from '../usePlanningLock';

function PlanCard({ plan }: { plan: PlanWithNames }) {
  const { data: viewer } = usePlanViewer();
  const canStart = plan.status === 'planned' && viewer !== undefined && canCompletePlan(viewer, plan);
  const hasContentBelowRow = canStart || plan.steps.some((step) => step.gait !== null);
  return (
    <Card variant="list" style={hasContentBelowRow && styles.expandedCard}>
      <PlanRow plan={plan} />
      <StepProfile steps={plan.steps} />
      {canStart && <StartPlanButton plan={plan} isInCard />}
    </Card>
  );
}

interface DayAgendaProps {
  ownerId: string;
  date: string;
  /** The plans of `date`. */
  plans: PlanWithNames[];
}

/** The plans of one date, or the way to add the first. */
export function DayAgenda({ ownerId, date, plans }: DayAgendaProps) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const { isDateLocked, startPlanning } = usePlanCreation(ownerId);
  if (plans.length > 0) return plans.map((plan) => <PlanCard key={plan.id} plan={plan} />);
  if (isDateLocked(date)) {
    return <LockedCard {...PLANNING_LOCK_TEXT} onUpgrade={() => navigation.navigate('Premium')} />;
  }
  return (
    <Card variant="planned" style={styles.emptyCard}>
      {date < today ? (
        <ListRow
          title="Nothing was planned"
          leading={<IconBadge icon={CalendarBlankIcon} tone="neutral" />}
        />
      ) : (
        <ListRow
          title="Nothing planned yet"
          subtitle="Use a template or write your own."
          leading={<IconBadge icon={CalendarPlusIcon} />}
          onPress={() => startPlanning(date)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandedCard: { gap: spacing.sm, paddingBottom: spacing.lg },
  emptyCard: { paddingVertical: spacing.sm },
});
