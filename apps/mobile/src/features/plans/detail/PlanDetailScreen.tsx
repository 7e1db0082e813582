import { canCompletePlan, canEditPlan } from '@ride/core/plans/planAccess';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useLayoutEffect } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { IconButton } from '../../../ui/IconButton';
import { ScrollScreen } from '../../../ui/screens';
import { PlanActionList } from './PlanActionList';
import { PlanHeaderCard } from './PlanHeaderCard';
import { PlanLoader, type LoadedPlan } from '../PlanLoader';
import { PlanStatusButtons } from './PlanStatusButtons';
import { PlanStepsAndResults } from './PlanStepsAndResults';
import { StartPlanButton } from '../StartPlanButton';

function PlanDetail(loaded: LoadedPlan) {
  const { plan, viewer } = loaded;
  const navigation = useAppNavigation();
  const canEdit = canEditPlan(viewer, plan);
  const canStart = plan.status === 'planned' && canCompletePlan(viewer, plan);

  useLayoutEffect(() => {
    if (!canEdit) return undefined;
    const openEditor = () => navigation.navigate('EditPlan', { planId: plan.id });
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon={PencilSimpleIcon} label="Edit plan" variant="plain" onPress={openEditor} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, canEdit, plan.id]);

  return (
    <ScrollScreen footer={canStart && <StartPlanButton plan={plan} />}>
      <PlanHeaderCard plan={plan} />
      {canStart && <PlanStatusButtons planId={plan.id} />}
      <PlanStepsAndResults plan={plan} />
      <PlanActionList {...loaded} />
    </ScrollScreen>
  );
}

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>) {
  return <PlanLoader planId={route.params.planId}>{(loaded) => <PlanDetail {...loaded} />}</PlanLoader>;
}
