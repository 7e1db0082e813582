import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import type { Track } from '@ride/core/analysis/Track';
import { formatQuantity, type Formatter } from '@ride/core/formatting/Formatter';
import { formatDuration } from '@ride/core/formatting/text';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { Session } from '@ride/core/sessions/session';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@ride/core/time/durations';

/** Such as "11 min 53 s", which cannot be mistaken for a time of day. */
export function formatTrimmedDuration(durationSec: number): string {
  const wholeSec = Math.max(1, Math.round(durationSec));
  const parts = [
    { count: Math.floor(wholeSec / SECONDS_PER_HOUR), unit: 'h' },
    { count: Math.floor((wholeSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE), unit: 'min' },
    { count: wholeSec % SECONDS_PER_MINUTE, unit: 's' },
  ];
  return parts.flatMap(({ count, unit }) => (count > 0 ? `${count} ${unit}` : [])).join(' ');
}

function describeEdgeChange(edge: 'start' | 'end', removedSec: number): string | null {
  if (removedSec === 0) return null;
  return removedSec > 0
    ? `Removes ${formatTrimmedDuration(removedSec)} from the ${edge}.`
    : `Brings back ${formatTrimmedDuration(-removedSec)} at the ${edge}.`;
}

/** The confirmation's message: what a trim to `range` removes, and the totals before and after it. */
export function describeTrim(
  session: Session,
  track: Track,
  range: OffsetRange,
  formatter: Formatter,
): string {
  const trimmed = analyzeTrack({ ...track, range });
  const formatDistance = (distanceM: number) => formatQuantity(formatter.formatDistance(distanceM, 2));
  const removedStartSec = range.startOffsetSec - session.trimStartOffsetSec;
  const removedEndSec = session.trimEndOffsetSec - range.endOffsetSec;
  const removesTime = removedStartSec > 0 || removedEndSec > 0;
  return [
    describeEdgeChange('start', removedStartSec),
    describeEdgeChange('end', removedEndSec),
    `Moving time: ${formatDuration(session.movingSec)} → ${formatDuration(trimmed.movingSec)}`,
    session.distanceM + trimmed.distanceM > 0 &&
      `Distance: ${formatDistance(session.distanceM)} → ${formatDistance(trimmed.distanceM)}`,
    removesTime && 'You can bring it back later with another trim.',
  ]
    .filter(Boolean)
    .join('\n');
}
