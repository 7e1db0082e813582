import type { TrackPoint } from '../../sessions/trackPoint';
import type { SessionTotals } from '../../sessions/sessionAnalysis';

const MIN_HEART_RATE_BPM = 20;
const MAX_HEART_RATE_BPM = 300;
/** A watch measures about every 5 seconds. An older value is not current. */
export const MAX_HEART_RATE_AGE_SEC = 15;

export function isValidHeartRate(heartRateBpm: number | null): heartRateBpm is number {
  return heartRateBpm !== null && heartRateBpm >= MIN_HEART_RATE_BPM && heartRateBpm <= MAX_HEART_RATE_BPM;
}

export function computeHeartRateTotals(
  points: readonly TrackPoint[],
): Pick<SessionTotals, 'averageHeartRateBpm' | 'maxHeartRateBpm'> {
  let sampleCount = 0;
  let sumBpm = 0;
  let maxBpm = 0;
  for (const { heartRateBpm } of points) {
    if (!isValidHeartRate(heartRateBpm)) continue;
    sampleCount += 1;
    sumBpm += heartRateBpm;
    maxBpm = Math.max(maxBpm, heartRateBpm);
  }
  if (sampleCount === 0) return { averageHeartRateBpm: null, maxHeartRateBpm: null };
  return { averageHeartRateBpm: Math.round(sumBpm / sampleCount), maxHeartRateBpm: Math.round(maxBpm) };
}
