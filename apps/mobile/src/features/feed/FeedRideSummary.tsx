import type { FeedRide } from '@ride/core/feed/feedItem';
import { formatDuration } from '@ride/core/formatting/text';
import { GAITS } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { useState } from 'react';
import { View } from 'react-native';
import { useRider } from '../../state/RiderContext';
import { Figure, FigureRow } from '../../ui/Figure';
import { GaitBar, GaitLegend } from '../../ui/GaitBar';
import { Column } from '../../ui/layout';
import { RouteThumbnail } from '../map/RouteThumbnail';

const ROUTE_HEIGHT = 176;

function listGaps(routeLines: FeedRide['routeLines']): OffsetRange[] {
  return routeLines.flatMap((line, index) => {
    const start = routeLines[index - 1]?.at(-1);
    const end = line[0];
    return start && end ? [{ startOffsetSec: start.offsetSec, endOffsetSec: end.offsetSec }] : [];
  });
}

function SharedRoute({ ride: { routeLines, gaitSegments } }: { ride: FeedRide }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height: ROUTE_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <RouteThumbnail
          width={width}
          height={ROUTE_HEIGHT}
          points={routeLines.flat()}
          pauses={listGaps(routeLines)}
          gaitSegments={gaitSegments}
          hasStartMarker={false}
        />
      )}
    </View>
  );
}

export function FeedRideSummary({ ride }: { ride: FeedRide }) {
  const { formatter } = useRider();
  const gaits = GAITS.filter((gait) => ride.gaitSegments.some((segment) => segment.gait === gait));
  const hasGaits = gaits.length > 0;
  const hasDistance = ride.distanceM > 0 && !ride.hasWeakGps;
  const hasClimb = hasDistance && ride.climbM > 0;
  return (
    <>
      {ride.routeLines.length > 0 && <SharedRoute ride={ride} />}
      <FigureRow>
        {hasDistance && (
          <Figure variant="figureSmall" label="Distance" {...formatter.formatDistance(ride.distanceM)} />
        )}
        <Figure variant="figureSmall" label="Moving" value={formatDuration(ride.movingSec)} />
        {hasClimb && <Figure variant="figureSmall" label="Climb" {...formatter.formatHeight(ride.climbM)} />}
        {!hasClimb && hasGaits && (
          <Figure
            variant="figureSmall"
            label="Transitions"
            value={formatter.formatNumber(ride.transitionCount)}
          />
        )}
      </FigureRow>
      {hasGaits && (
        <Column gap="sm">
          <GaitBar
            segments={ride.gaitSegments}
            range={{ startOffsetSec: ride.trimStartOffsetSec, endOffsetSec: ride.trimEndOffsetSec }}
          />
          <GaitLegend gaits={gaits} />
        </Column>
      )}
    </>
  );
}
