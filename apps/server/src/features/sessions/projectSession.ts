import type { Session, SessionProjection } from '@ride/core/sessions/session';
import type { SessionRow } from './sessionSchema';

const WITHOUT_PERSONAL_DATA = {
  notes: '',
  trimmedGaitSegments: [],
  energyKcal: null,
  averageHeartRateBpm: null,
  maxHeartRateBpm: null,
};

const WITHOUT_PLAN = { planId: null, planStepRanges: [] };

const WITHOUT_TRACK = { title: null, routePreview: [], trackChunkCount: 0 };

const WITHOUT_TOTALS = {
  horseId: null,
  isInHorseHistory: false,
  distanceM: 0,
  climbM: 0,
  maxSpeedMps: null,
  leftTurnSec: 0,
  rightTurnSec: 0,
};

/** The session as a viewer with `projection` receives it. */
export function projectSession(
  { version, ...row }: SessionRow,
  projection: SessionProjection,
  canSeePlan: boolean,
): Session {
  const session = { ...row, projection };
  const sharedSession = { ...session, ...WITHOUT_PERSONAL_DATA, ...(!canSeePlan && WITHOUT_PLAN) };
  // Whoever may see the plan sees its per-step results, which are computed from the gait segments.
  const gaitSegments = canSeePlan ? row.gaitSegments : [];
  switch (projection) {
    case 'full':
      return session;
    case 'shared':
      return sharedSession;
    case 'totals_only':
      return { ...sharedSession, ...WITHOUT_TRACK, gaitSegments };
    case 'plan_result':
      return { ...sharedSession, ...WITHOUT_TRACK, ...WITHOUT_TOTALS, gaitSegments };
  }
}
