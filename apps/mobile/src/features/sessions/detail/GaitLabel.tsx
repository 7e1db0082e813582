import { GAIT_LABELS, type Gait } from '@ride/core/sessions/gait';
import { GaitDot } from '../../../ui/GaitBar';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function GaitLabel({ gait, fill }: { gait: Gait; fill?: boolean }) {
  return (
    <Row gap="sm" fill={fill}>
      <GaitDot gait={gait} />
      <Text variant="detail">{GAIT_LABELS[gait]}</Text>
    </Row>
  );
}
