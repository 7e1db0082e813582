import type { Transition } from '@ride/core/analysis/gait/gaitSegments';
import { formatDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/tokens';
import { GaitLabel } from './GaitLabel';

export function TransitionRow({
  transition,
  startOffsetSec,
}: {
  transition: Transition;
  startOffsetSec: number;
}) {
  const { offsetSec, fromGait, toGait } = transition;
  const time = formatDuration(offsetSec - startOffsetSec);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${GAIT_LABELS[fromGait]} to ${GAIT_LABELS[toGait]} at ${time}`}
      gap="xxs"
      wrap
    >
      <Row gap="sm">
        <GaitLabel gait={fromGait} />
        <Icon source={ArrowRightIcon} color="textSecondary" size={sizes.smallIcon} />
        <GaitLabel gait={toGait} />
      </Row>
      <Text variant="detail" color="textSecondary" isTabular style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: 'auto' } });
