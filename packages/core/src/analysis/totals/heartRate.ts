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
  const heartRatesBpm = points.map((point) => point.heartRateBpm).filter(isValidHeartRate);
  if (heartRatesBpm.length === 0) return { averageHeartRateBpm: null, maxHeartRateBpm: null };
  return {
    averageHeartRateBpm: Math.round(heartRatesBpm.reduce((sum, value) => sum + value) / heartRatesBpm.length),
    maxHeartRateBpm: Math.round(heartRatesBpm.reduce((max, value) => Math.max(max, value))),
  };
}
