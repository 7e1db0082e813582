import { subtractRanges, sumDurationSec } from '../analysis/offsetRanges';
import { computeHeartRateTotals } from '../analysis/totals/heartRate';
import { listActivePoints, type Track } from '../analysis/Track';

const RESTING_HEART_RATE_BPM = 60;

/** The unpaused seconds in the track's range, times the heart rate above rest. Without heart rate, the seconds. */
function computeEffort(track: Track): number {
  const { averageHeartRateBpm } = computeHeartRateTotals(listActivePoints(track));
  const weight = Math.max(1, (averageHeartRateBpm ?? 0) - RESTING_HEART_RATE_BPM);
  return weight * sumDurationSec(subtractRanges([track.range], track.pauses));
}

/**
 * The part of `energyKcal` that falls within the track's range. A watch reports one total for `durationSec`,
 * so it is divided by effort: a drive home at a resting heart rate takes little of it away.
 */
export function estimateTrimmedEnergyKcal(energyKcal: number, durationSec: number, track: Track): number {
  const totalEffort = computeEffort({ ...track, range: { startOffsetSec: 0, endOffsetSec: durationSec } });
  if (totalEffort === 0) return energyKcal;
  return Math.round(energyKcal * Math.min(1, computeEffort(track) / totalEffort));
}
