import { canCompletePlan, canDeletePlan, canEditPlan } from '@ride/core/plans/planAccess';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useAppNavigation } from '../../../navigation/routes';
import { Card } from '../../../ui/Card';
import { Icon, type IconSource } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { useTrainedRiders } from '../planHooks';
import type { LoadedPlan } from '../PlanLoader';
import { useChangePlanStatus } from './useChangePlanStatus';
import { usePlanActions } from './usePlanActions';

function ActionRow({ title, icon, onPress }: { title: string; icon: IconSource; onPress: () => void }) {
  return (
    <ListRow
      title={title}
      leading={<Icon source={icon} color="primary" />}
      trailing={false}
      onPress={onPress}
    />
  );
}

export function PlanActionList(loaded: LoadedPlan) {
  const { plan, viewer } = loaded;
  const navigation = useAppNavigation();
  const actions = usePlanActions(loaded);
  const { data: trainedRiders = [] } = useTrainedRiders();
  const changeStatus = useChangePlanStatus(plan.id);
  const planId = plan.id;
  const isOpen = plan.status === 'planned';
  const canEdit = canEditPlan(viewer, plan);
  return (
    <Card variant="list">
      {!isOpen && canCompletePlan(viewer, plan) && (
        <ActionRow
          title="Mark as planned"
          icon={ArrowCounterClockwiseIcon}
          onPress={() => changeStatus('planned')}
        />
      )}
      {isOpen && canEdit && (
        <ActionRow
          title="Move to another day"
          icon={CalendarDotsIcon}
          onPress={() => navigation.navigate('PlanDate', { planId, action: 'move' })}
        />
      )}
      {canEdit && (
        <>
          <ActionRow
            title="Duplicate"
            icon={CopyIcon}
            onPress={() => navigation.navigate('PlanDate', { planId, action: 'duplicate' })}
          />
          <ActionRow
            title="Repeat weekly"
            icon={ArrowsClockwiseIcon}
            onPress={() => actions.chooseRepeat()}
          />
        </>
      )}
      {trainedRiders.length > 0 && (
        <ActionRow
          title="Copy to riders"
          icon={UsersThreeIcon}
          onPress={() => navigation.navigate('CopyPlan', { planId })}
        />
      )}
      <ActionRow title="Save as a template" icon={BookmarkSimpleIcon} onPress={actions.saveAsTemplate} />
      {canDeletePlan(viewer, plan) && (
        <ListRow
          title="Delete plan"
          leading={<Icon source={TrashIcon} color="danger" />}
          isDestructive
          onPress={() => void actions.confirmDeletion()}
        />
      )}
    </Card>
  );
}
