import { createPlans, createPlanTemplate, deletePlan } from '@ride/client/plans/planWrites';
import { formatCount } from '@ride/core/formatting/text';
import { planContentSchema } from '@ride/core/plans/plan';
import { listWeeklyRepeatDates } from '@ride/core/plans/planCalendar';
import { useAppNavigation } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { buildPlanCopy } from './buildPlanCopy';
import type { LoadedPlan } from '../PlanLoader';
import { usePlanningLock } from '../usePlanningLock';

const REPEAT_WEEK_COUNTS = [1, 2, 4, 6, 8, 12];

/** The actions of Plan detail, each with its dialogs and the free tier's limit. */
export function usePlanActions({ plan, rules }: LoadedPlan) {
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, today } = useRider();
  const showLock = usePlanningLock();
  const weekday = formatter.formatDate(plan.date, 'weekday');

  function reportSuccess(title: string, message: string) {
    triggerHaptic('success');
    void dialogs.showAlert({ title, message });
  }

  const repeat = useAction({
    errorTitle: 'Couldn’t repeat this plan',
    run: (dates: string[]) =>
      createPlans(
        database,
        dates.map((date) => buildPlanCopy(plan, rules, date)),
      ),
    onSuccess: (_result, dates) =>
      reportSuccess(
        `${formatCount(dates.length, 'plan')} added`,
        `${dates.map((date) => formatter.formatDate(date, 'short')).join(', ')}. You can change each one by itself.`,
      ),
  });
  const saveTemplate = useAction({
    errorTitle: 'Couldn’t save the template',
    run: () => createPlanTemplate(database, planContentSchema.parse(plan)),
    onSuccess: () => reportSuccess('Template saved', 'You’ll find it when you plan a session.'),
  });
  const remove = useAction({
    errorTitle: 'Couldn’t delete this plan',
    run: () => deletePlan(database, plan.id),
  });

  return {
    saveAsTemplate: () => saveTemplate.mutate(),
    chooseRepeat() {
      if (!rules.canPlanOtherDays) {
        showLock();
        return;
      }
      dialogs.showMenu({
        title: `Repeat every ${weekday}`,
        items: REPEAT_WEEK_COUNTS.map((weekCount) => ({
          label: `For ${formatCount(weekCount, 'more week')}`,
          onSelect: () => repeat.mutate(listWeeklyRepeatDates(plan.date, today, weekCount)),
        })),
      });
    },
    async confirmDeletion() {
      const isConfirmed = await dialogs.confirm({
        title: 'Delete this plan?',
        message:
          'The plan and its steps leave the calendar for everyone. Recorded sessions and their results stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // Leaving first keeps this screen from showing its not-found state.
      navigation.goBack();
      remove.mutate();
    },
  };
}
