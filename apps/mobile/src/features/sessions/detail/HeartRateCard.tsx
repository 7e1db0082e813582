import { findRangeAt } from '@ride/core/analysis/offsetRanges';
import type { Track } from '@ride/core/analysis/Track';
import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import { buildHeartRateSeries, type HeartRateSample } from '@ride/core/sessions/buildHeartRateSeries';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import type { Session } from '@ride/core/sessions/session';
import { useMemo, useState } from 'react';
import { Card } from '../../../ui/Card';
import { GaitBar } from '../../../ui/GaitBar';
import { Text } from '../../../ui/Text';
import { HeartRateChart } from '../charts/HeartRateChart';
import { TimeAxis } from '../charts/TimeAxis';

function describeSample(
  { offsetSec, heartRateBpm }: HeartRateSample,
  { range, gaitSegments }: Track,
): string {
  const gait = findRangeAt(gaitSegments, offsetSec)?.gait;
  return joinDetails([
    formatDuration(offsetSec - range.startOffsetSec),
    gait && GAIT_LABELS[gait],
    `${Math.round(heartRateBpm)} bpm`,
  ]);
}

/** `track` is null until it has loaded; the card then shows the stored average and maximum only. */
export function HeartRateCard({ session, track }: { session: Session; track: Track | null }) {
  const { averageHeartRateBpm, maxHeartRateBpm } = session;
  const [inspectedSample, setInspectedSample] = useState<HeartRateSample | null>(null);
  const stretches = useMemo(() => (track ? buildHeartRateSeries(track) : []), [track]);
  if (averageHeartRateBpm === null || maxHeartRateBpm === null) return null;

  const summary = `Average ${averageHeartRateBpm} · Max\u00A0${maxHeartRateBpm}\u00A0bpm`;
  return (
    <Card
      title="Heart rate"
      accessory={
        <Text
          variant={inspectedSample ? 'captionStrong' : 'caption'}
          color={inspectedSample ? 'text' : 'textSecondary'}
          isTabular
        >
          {inspectedSample && track ? describeSample(inspectedSample, track) : summary}
        </Text>
      }
    >
      {track && stretches.length > 0 && (
        <HeartRateChart
          stretches={stretches}
          range={track.range}
          accessibleLabel={`Heart rate chart: average ${averageHeartRateBpm}, maximum ${maxHeartRateBpm} beats per minute`}
          inspectedSample={inspectedSample}
          onInspect={setInspectedSample}
        >
          {track.gaitSegments.length > 0 && (
            <GaitBar segments={track.gaitSegments} range={track.range} height={6} />
          )}
          <TimeAxis range={track.range} />
        </HeartRateChart>
      )}
    </Card>
  );
}
