import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import type { Track } from '@ride/core/analysis/Track';
import { formatQuantity, type Formatter } from '@ride/core/formatting/Formatter';
import { formatDuration } from '@ride/core/formatting/text';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { Session } from '@ride/core/sessions/session';

function describeEdgeChange(edge: 'start' | 'end', removedSec: number): string | null {
  if (removedSec === 0) return null;
  return removedSec > 0
    ? `Removes ${formatDuration(removedSec)} from the ${edge}.`
    : `Brings back ${formatDuration(-removedSec)} at the ${edge}.`;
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
  return [
    describeEdgeChange('start', range.startOffsetSec - session.trimStartOffsetSec),
    describeEdgeChange('end', session.trimEndOffsetSec - range.endOffsetSec),
    `Moving time: ${formatDuration(session.movingSec)} → ${formatDuration(trimmed.movingSec)}`,
    session.distanceM + trimmed.distanceM > 0 &&
      `Distance: ${formatDistance(session.distanceM)} → ${formatDistance(trimmed.distanceM)}`,
    session.gaitSegments.length > 0 && 'Gaits in a removed part can’t be brought back.',
  ]
    .filter(Boolean)
    .join('\n');
}
