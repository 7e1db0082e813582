import type { Session, SessionProjection } from '@ride/core/sessions/session';
import type { SessionRow } from './sessionSchema';

const WITHOUT_PERSONAL_DATA = {
  notes: '',
  energyKcal: null,
  averageHeartRateBpm: null,
  maxHeartRateBpm: null,
};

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
export function projectSession({ version, ...row }: SessionRow, projection: SessionProjection): Session {
  const session = { ...row, projection };
  // Whoever may see a plan sees its per-step results, which are computed from the gait segments.
  const gaitSegments = row.planStepRanges.length > 0 ? row.gaitSegments : [];
  switch (projection) {
    case 'full':
      return session;
    case 'shared':
      return { ...session, ...WITHOUT_PERSONAL_DATA };
    case 'totals_only':
      return { ...session, ...WITHOUT_PERSONAL_DATA, ...WITHOUT_TRACK, gaitSegments };
    case 'plan_result':
      return { ...session, ...WITHOUT_PERSONAL_DATA, ...WITHOUT_TRACK, ...WITHOUT_TOTALS, gaitSegments };
  }
}
