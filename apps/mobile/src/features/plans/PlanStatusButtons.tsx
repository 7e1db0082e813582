import { setPlanStatus } from '@ride/client/plans/planWrites';
import type { Plan, PlanStatus } from '@ride/core/plans/plan';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';

export function PlanStatusButtons({ plan }: { plan: Plan }) {
  const { triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { mutate: changeStatus } = useAction({
    errorTitle: 'Couldn’t update this plan',
    run: (status: PlanStatus) => setPlanStatus(database, plan.id, status),
    onSuccess: (_result, status) => triggerHaptic(status === 'done' ? 'success' : 'selection'),
  });
  const buttonProps = { variant: 'secondary', size: 'compact' } as const;
  if (plan.status !== 'planned') {
    return <Button {...buttonProps} label="Mark as planned" onPress={() => changeStatus('planned')} />;
  }
  return (
    <Row gap="sm" wrap>
      <Button
        {...buttonProps}
        label="Mark done"
        icon={CheckIcon}
        onPress={() => changeStatus('done')}
        style={styles.button}
      />
      <Button {...buttonProps} label="Skip" onPress={() => changeStatus('skipped')} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
