import { listActivePoints, type Track } from '../analysis/Track';
import { samplePoints } from '../map/buildRouteLines';

const MAX_HEART_RATE_SAMPLE_COUNT = 160;
/** Readings further apart than this, and than half an interval, are a pause or a loss of contact. */
const MAX_READING_INTERVAL_SEC = 60;
const TICK_STEP_BPM = 10;

export interface HeartRateSample {
  offsetSec: number;
  heartRateBpm: number;
}

/** The means of at most MAX_HEART_RATE_SAMPLE_COUNT equal intervals, as one list for each unbroken stretch. */
export function buildHeartRateSeries(track: Track): HeartRateSample[][] {
  const { startOffsetSec, endOffsetSec } = track.range;
  const intervalSec = Math.max(1, (endOffsetSec - startOffsetSec + 1) / MAX_HEART_RATE_SAMPLE_COUNT);
  const intervals: { index: number; count: number; sumSec: number; sumBpm: number; isAfterGap: boolean }[] =
    [];
  let previousOffsetSec = -Infinity;
  for (const { offsetSec, heartRateBpm } of samplePoints(listActivePoints(track))) {
    if (heartRateBpm === null) continue;
    const index = Math.floor((offsetSec - startOffsetSec) / intervalSec);
    let interval = intervals.at(-1);
    if (interval?.index !== index) {
      const isAfterGap = offsetSec - previousOffsetSec > Math.max(MAX_READING_INTERVAL_SEC, intervalSec / 2);
      interval = { index, count: 0, sumSec: 0, sumBpm: 0, isAfterGap };
      intervals.push(interval);
    }
    interval.count += 1;
    interval.sumSec += offsetSec;
    interval.sumBpm += heartRateBpm;
    previousOffsetSec = offsetSec;
  }

  const stretches: HeartRateSample[][] = [];
  for (const { count, sumSec, sumBpm, isAfterGap } of intervals) {
    if (isAfterGap) stretches.push([]);
    stretches.at(-1)?.push({ offsetSec: sumSec / count, heartRateBpm: sumBpm / count });
  }
  return stretches;
}

/** Three evenly spaced multiples of ten, highest first, that enclose the samples. */
export function listHeartRateTicks(samples: readonly HeartRateSample[]): [number, number, number] {
  const values = samples.map(({ heartRateBpm }) => heartRateBpm);
  const lowBpm = Math.floor(Math.min(...values) / TICK_STEP_BPM) * TICK_STEP_BPM;
  const stepBpm = Math.max(1, Math.ceil((Math.max(...values) - lowBpm) / 2 / TICK_STEP_BPM)) * TICK_STEP_BPM;
  return [lowBpm + 2 * stepBpm, lowBpm + stepBpm, lowBpm];
}
