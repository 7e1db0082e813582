import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { useChangePlanStatus } from './useChangePlanStatus';

/** Closes an open plan without a recording. */
export function PlanStatusButtons({ planId }: { planId: string }) {
  const changeStatus = useChangePlanStatus(planId);
  const buttonProps = { variant: 'secondary', size: 'compact', style: styles.button } as const;
  return (
    <Row gap="sm" wrap>
      <Button {...buttonProps} label="Mark done" icon={CheckIcon} onPress={() => changeStatus('done')} />
      <Button {...buttonProps} label="Skip" onPress={() => changeStatus('skipped')} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
