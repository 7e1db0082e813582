import { formatDuration } from '@ride/core/formatting/text';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

/** The time since the range's start at its left, middle and right. */
export function TimeAxis({ range }: { range: OffsetRange }) {
  return (
    <Row aria-hidden justify="space-between">
      {[0, 0.5, 1].map((fraction) => (
        <Text key={fraction} variant="axis" color="textSecondary" isTabular>
          {formatDuration(fraction * (range.endOffsetSec - range.startOffsetSec))}
        </Text>
      ))}
    </Row>
  );
}
