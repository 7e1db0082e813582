import { findPlan, listOpenPlans, type PlanWithNames } from '@ride/client/plans/planQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { describeSteps } from '@ride/core/plans/describePlan';
import { getPlanSessionKind, type Plan } from '@ride/core/plans/plan';
import type { SessionKind } from '@ride/core/sessions/session';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useEffect } from 'react';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useRideableHorses } from '../horses/useRideableHorses';
import { CheckRow } from './CheckRow';

interface PlanPickerProps {
  kind: SessionKind;
  horseId: string | null;
  /** A plan to offer even when it is for another day. */
  offeredPlanId?: string;
  selectedPlanId: string | null;
  /** Also receives null when the selected plan no longer fits `kind` and `horseId`. */
  onChange: (plan: Plan | null) => void;
}

/** Record setup's choice among today's open plans. It renders nothing when none fits. */
export function PlanPicker({ kind, horseId, offeredPlanId, selectedPlanId, onChange }: PlanPickerProps) {
  const { formatter, today } = useRider();
  const { data: candidates } = useDatabaseQuery(
    ['startablePlans', today, offeredPlanId],
    async (database) => {
      const todayPlans = await listOpenPlans(database, { type: 'all' }, { startDate: today, endDate: today });
      const offeredPlan = offeredPlanId === undefined ? null : await findPlan(database, offeredPlanId);
      return offeredPlan
        ? [offeredPlan, ...todayPlans.filter(({ id }) => id !== offeredPlan.id)]
        : todayPlans;
    },
  );
  const { data: horses } = useRideableHorses();
  // A plan stays usable, on any horse, when its own is read-only, archived or gone.
  const isSelectableHorse = (id: string | null) =>
    horses?.some((horse) => horse.id === id && !horse.isLocked);
  const isMatch = (plan: PlanWithNames) =>
    getPlanSessionKind(plan.activityType) === kind &&
    (plan.horseId === horseId || !isSelectableHorse(plan.horseId));
  const plans = horses && candidates?.filter(isMatch);

  const isSelectionStale =
    selectedPlanId !== null && plans?.every(({ id }) => id !== selectedPlanId) === true;
  useEffect(() => {
    if (isSelectionStale) onChange(null);
  }, [isSelectionStale, onChange]);

  if (!plans?.length) return null;
  return (
    <Section title="Plan">
      <Card variant="list">
        {plans.map((plan) => (
          <CheckRow
            key={plan.id}
            title={plan.title}
            subtitle={joinDetails([
              formatter.formatRelativeDate(plan.date, today),
              describeSteps(plan.steps),
            ])}
            leading={<IconBadge icon={CalendarCheckIcon} />}
            isChecked={plan.id === selectedPlanId}
            onChange={(isChecked) => onChange(isChecked ? plan : null)}
          />
        ))}
      </Card>
    </Section>
  );
}
