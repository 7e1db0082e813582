import { sumDurationSec } from '@ride/core/analysis/offsetRanges';
import { formatDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS, type GaitSegment } from '@ride/core/sessions/gait';
import { FigureRow } from '../../ui/Figure';
import { GaitDot } from '../../ui/GaitBar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const MOVING_GAITS = ['walk', 'trot', 'canter'] as const;

/** The time in each moving gait. It is also the legend of a gait bar. */
export function GaitTimes({ segments }: { segments: readonly GaitSegment[] }) {
  return (
    <FigureRow>
      {MOVING_GAITS.map((gait) => (
        <Column key={gait} accessible>
          <Text variant="figureSmall" isTabular>
            {formatDuration(sumDurationSec(segments.filter((segment) => segment.gait === gait)))}
          </Text>
          <Row gap="xs">
            <GaitDot gait={gait} />
            <Text variant="caption" color="textSecondary">
              {GAIT_LABELS[gait]}
            </Text>
          </Row>
        </Column>
      ))}
    </FigureRow>
  );
}
