import { createPlan, updatePlan } from '@ride/client/plans/planWrites';
import { getMonthGridRange } from '@ride/core/plans/planCalendar';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { ScrollScreen } from '../../../ui/screens';
import { Section } from '../../../ui/Section';
import { LockedCard } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { buildPlanCopy } from './buildPlanCopy';
import { MonthGrid } from '../calendar/MonthGrid';
import { PeriodStepper } from '../calendar/PeriodStepper';
import { useCalendarPlans } from '../planHooks';
import { describePlanSubject } from '../planLabels';
import { PlanHeading } from '../PlanHeading';
import { PlanLoader, type LoadedPlan } from '../PlanLoader';
import { PlanAvatar } from '../PlanRow';
import { useOpenCalendar } from '../useOpenCalendar';
import { PLANNING_LOCK_TEXT } from '../usePlanningLock';

function PlanDateChooser({ plan, rules, isMove }: LoadedPlan & { isMove: boolean }) {
  const navigation = useAppNavigation();
  const { triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, today } = useRider();
  const openCalendar = useOpenCalendar();
  const [date, setDate] = useState(plan.date > today && rules.canPlanOtherDays ? plan.date : today);
  const { data: plans = [] } = useCalendarPlans(plan.ownerId, getMonthGridRange(date));
  const save = useAction({
    errorTitle: 'Couldn’t save this plan',
    async run() {
      if (isMove) await updatePlan(database, plan.id, { date });
      else await createPlan(database, buildPlanCopy(plan, rules, date));
    },
    onSuccess() {
      triggerHaptic('success');
      if (isMove) navigation.goBack();
      else openCalendar(plan.ownerId, date);
    },
  });

  const isLocked = date !== today && !rules.canPlanOtherDays;
  const isUnchanged = isMove && date === plan.date;
  const actionLabel = `${isMove ? 'Move' : 'Duplicate'} to ${formatter.formatDate(date, 'withWeekday')}`;
  const dayPlans = plans.filter((dayPlan) => dayPlan.date === date);
  return (
    <ScrollScreen
      footer={
        <Button
          label={isUnchanged ? 'Choose another day' : actionLabel}
          isDisabled={isLocked || isUnchanged}
          isLoading={save.isPending}
          onPress={() => save.mutate()}
        />
      }
    >
      <PlanHeading plan={plan} />
      <PeriodStepper period="month" date={date} onChange={setDate}>
        <Text variant="headline" role="heading" align="center">
          {formatter.formatDate(date, 'monthAndYear')}
        </Text>
      </PeriodStepper>
      <MonthGrid selectedDate={date} plans={plans} onSelectDate={setDate} />
      {isLocked && <LockedCard {...PLANNING_LOCK_TEXT} onUpgrade={() => navigation.navigate('Premium')} />}
      {dayPlans.length > 0 && (
        <Section title="Already on this day">
          <Card variant="list">
            {dayPlans.map((dayPlan) => (
              <ListRow
                key={dayPlan.id}
                title={dayPlan.title}
                subtitle={describePlanSubject(dayPlan)}
                leading={<PlanAvatar plan={dayPlan} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}

export function PlanDateScreen({ route: { params } }: ScreenProps<'PlanDate'>) {
  return (
    <PlanLoader planId={params.planId}>
      {(loaded) => <PlanDateChooser {...loaded} isMove={params.action === 'move'} />}
    </PlanLoader>
  );
}
