import type { Session } from '../sessions/session';
import { computeLevel } from '../training/level';
import {
  BEST_METRICS,
  getBestValue,
  listNewBestMetrics,
  type BestInput,
  type BestMetric,
} from '../training/personalBests';
import type { Milestone } from './feedItem';

const EARLY_DISTANCE_MARKS_M = [100_000, 250_000, 500_000];
const DISTANCE_MARK_INTERVAL_M = 1_000_000;

export interface RideMilestone<Ride> {
  /** The ride that reached the milestone. */
  ride: Ride;
  milestone: Milestone;
}

/** The greatest mark that `totalM` has reached: 100, 250 and 500 km, then every 1,000 km. */
function getDistanceMarkM(totalM: number): number {
  return Math.max(
    totalM - (totalM % DISTANCE_MARK_INTERVAL_M),
    ...EARLY_DISTANCE_MARKS_M.filter((markM) => markM <= totalM),
  );
}

/** `rides` are all of one rider's, oldest first. */
export function listDistanceMilestones<Ride extends Pick<Session, 'distanceM'>>(
  rides: readonly Ride[],
): RideMilestone<Ride>[] {
  const milestones: RideMilestone<Ride>[] = [];
  let totalM = 0;
  for (const ride of rides) {
    const previousMarkM = getDistanceMarkM(totalM);
    totalM += ride.distanceM;
    const distanceM = getDistanceMarkM(totalM);
    if (distanceM > previousMarkM)
      milestones.push({ ride, milestone: { kind: 'distance_total', distanceM } });
  }
  return milestones;
}

/** `rides` are all of one rider's, oldest first. */
export function listBestMilestones<Ride extends BestInput>(rides: readonly Ride[]): RideMilestone<Ride>[] {
  const milestones: RideMilestone<Ride>[] = [];
  const maximums: Partial<Record<BestMetric, number>> = {};
  for (const ride of rides) {
    const bests = listNewBestMetrics(ride, maximums).map((metric) => ({
      metric,
      value: getBestValue(ride, metric) ?? 0,
    }));
    if (bests.length > 0) milestones.push({ ride, milestone: { kind: 'personal_best', bests } });
    for (const metric of BEST_METRICS) {
      maximums[metric] = Math.max(maximums[metric] ?? 0, getBestValue(ride, metric) ?? 0);
    }
  }
  return milestones;
}

/** `rides` are every rider's on one horse, oldest first. */
export function listLevelMilestones<Ride extends Pick<Session, 'movingSec'>>(
  rides: readonly Ride[],
): RideMilestone<Ride>[] {
  const milestones: RideMilestone<Ride>[] = [];
  let totalMovingSec = 0;
  for (const ride of rides) {
    const previousLevel = computeLevel(totalMovingSec).level;
    totalMovingSec += ride.movingSec;
    const { level } = computeLevel(totalMovingSec);
    if (level > previousLevel) milestones.push({ ride, milestone: { kind: 'horse_level', level } });
  }
  return milestones;
}
