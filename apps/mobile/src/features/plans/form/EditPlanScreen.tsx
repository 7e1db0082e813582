import { updatePlan } from '@ride/client/plans/planWrites';
import { planDetailsSchema } from '@ride/core/plans/plan';
import { pickChangedFields } from '@ride/core/validation/pickChangedFields';
import { useState } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useAccountServices } from '../../../state/AccountServices';
import { PlanLoader, type LoadedPlan } from '../PlanLoader';
import { PlanForm } from './PlanForm';

function PlanEditor({ plan, rules }: LoadedPlan) {
  const navigation = useAppNavigation();
  const { database } = useAccountServices();
  // Changes are measured against the plan as it was opened, so an edit that syncs in meanwhile survives.
  const [openedDetails] = useState(() => planDetailsSchema.parse(plan));
  // The plan's own horse stays selectable when it is archived or read-only.
  const { horse } = plan;
  const horses =
    horse && !rules.horses.some(({ id }) => id === horse.id) ? [horse, ...rules.horses] : rules.horses;
  const lockedHorses = rules.lockedHorses.filter(({ id }) => id !== plan.horseId);
  return (
    <PlanForm
      initialDetails={openedDetails}
      rules={{ ...rules, horses, lockedHorses }}
      savePlan={(details) => updatePlan(database, plan.id, pickChangedFields(openedDetails, details))}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function EditPlanScreen({ route }: ScreenProps<'EditPlan'>) {
  return <PlanLoader planId={route.params.planId}>{(loaded) => <PlanEditor {...loaded} />}</PlanLoader>;
}
