import { createPlan } from '@ride/client/plans/planWrites';
import type { PlanContent } from '@ride/core/plans/plan';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccountServices } from '../../../state/AccountServices';
import { CalendarLoader } from '../CalendarLoader';
import { useOpenCalendar } from '../useOpenCalendar';
import { PlanForm } from './PlanForm';

const EMPTY_CONTENT: PlanContent = { title: '', activityType: 'schooling', steps: [] };

export function NewPlanScreen({ route }: ScreenProps<'NewPlan'>) {
  const { ownerId, date, template = EMPTY_CONTENT } = route.params;
  const { database } = useAccountServices();
  const openCalendar = useOpenCalendar();
  return (
    <CalendarLoader ownerId={ownerId}>
      {(rules) => (
        <PlanForm
          initialDetails={{ ...template, date, horseId: rules.horses[0]?.id ?? null }}
          rules={rules}
          savePlan={(details) => createPlan(database, { ...details, ownerId })}
          onSaved={(details) => openCalendar(ownerId, details.date)}
        />
      )}
    </CalendarLoader>
  );
}
