import { findRangeAt } from '@ride/core/analysis/offsetRanges';
import { isUsableFix } from '@ride/core/analysis/Track';
import { formatDuration } from '@ride/core/formatting/text';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { SessionAnalysis } from '@ride/core/sessions/sessionAnalysis';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Card } from '../../../ui/Card';
import { Figure, FigureRow } from '../../../ui/Figure';
import { GaitBar } from '../../../ui/GaitBar';
import { RouteThumbnail } from '../../map/RouteThumbnail';
import { GaitTimes } from '../GaitTimes';

const MAP_HEIGHT = 132;

interface RecordingSummaryProps {
  analysis: SessionAnalysis;
  points: TrackPoint[];
  pauses: OffsetRange[];
}

/** Without a value its column stays empty, which aligns the figures with the gait times below. */
function HeartRateFigure({ heartRateBpm }: { heartRateBpm: number | null }) {
  if (heartRateBpm === null) return null;
  return <Figure variant="figureSmall" label="Heart rate" value={String(heartRateBpm)} unit="bpm" />;
}

/** Memoized, because drawing the route is too slow to repeat for each keystroke in the form. */
export const RecordingSummary = memo(function RecordingSummary({
  analysis,
  points,
  pauses,
}: RecordingSummaryProps) {
  const { formatter } = useRider();
  const [mapWidth, setMapWidth] = useState(0);
  const { gaitSegments, distanceM, movingSec, averageHeartRateBpm } = analysis;
  const hasRoute = distanceM > 0;
  const range = { startOffsetSec: analysis.trimStartOffsetSec, endOffsetSec: analysis.trimEndOffsetSec };
  const fixes = points.filter(isUsableFix).filter(({ offsetSec }) => findRangeAt([range], offsetSec));
  return (
    <Card>
      {hasRoute && (
        <View style={styles.map} onLayout={({ nativeEvent }) => setMapWidth(nativeEvent.layout.width)}>
          {mapWidth > 0 && (
            <RouteThumbnail
              width={mapWidth}
              height={MAP_HEIGHT}
              points={fixes}
              gaitSegments={gaitSegments}
              pauses={pauses}
            />
          )}
        </View>
      )}
      <FigureRow>
        <Figure variant="figureSmall" label="Time" value={formatDuration(analysis.elapsedSec)} />
        {hasRoute && (
          <Figure
            variant="figureSmall"
            label={analysis.hasWeakGps ? 'Partial distance' : 'Distance'}
            {...formatter.formatDistance(distanceM, 2)}
          />
        )}
        <Figure variant="figureSmall" label="Moving" value={formatDuration(movingSec)} />
        {!hasRoute && <HeartRateFigure heartRateBpm={averageHeartRateBpm} />}
      </FigureRow>
      {gaitSegments.length > 0 && (
        <>
          <GaitBar segments={gaitSegments} range={range} height={12} />
          <GaitTimes segments={gaitSegments} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
