import { z } from 'zod';
import { gaitSegmentSchema } from './gait';
import { MAX_SESSION_DURATION_SEC, offsetSecSchema } from './offsetRange';
import { routePointSchema } from './trackPoint';

export const MAX_ROUTE_PREVIEW_POINT_COUNT = 80;

const totalSecSchema = z.int().min(0).max(MAX_SESSION_DURATION_SEC);
const measurementSchema = z.number().min(0).max(1e9);
export const heartRateBpmSchema = z.int().min(1).max(300);

export const sessionTotalsSchema = z.object({
  /** Time without pauses. */
  elapsedSec: totalSecSchema,
  movingSec: totalSecSchema,
  distanceM: measurementSchema,
  climbM: measurementSchema,
  /** Null when no speed was measured. */
  maxSpeedMps: measurementSchema.nullable(),
  /** Under half of the moving seconds have a usable fix: distanceM is partial and sets no speed record. */
  hasWeakGps: z.boolean(),
  leftTurnSec: totalSecSchema,
  rightTurnSec: totalSecSchema,
  haltSec: totalSecSchema,
  walkSec: totalSecSchema,
  trotSec: totalSecSchema,
  canterSec: totalSecSchema,
  longestCanterSec: totalSecSchema,
  transitionCount: totalSecSchema,
  averageHeartRateBpm: heartRateBpmSchema.nullable(),
  maxHeartRateBpm: heartRateBpmSchema.nullable(),
});
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;

/** The trim and everything derived from it. These fields only ever change together. */
export const sessionAnalysisSchema = sessionTotalsSchema.extend({
  /** An untrimmed session has the range from 0 to its durationSec. */
  trimStartOffsetSec: offsetSecSchema,
  trimEndOffsetSec: offsetSecSchema,
  /** Within the trim. */
  gaitSegments: z.array(gaitSegmentSchema).max(MAX_SESSION_DURATION_SEC),
  /** Outside the trim, kept so that a wider trim restores them. Only the recorder receives them. */
  trimmedGaitSegments: z.array(gaitSegmentSchema).max(MAX_SESSION_DURATION_SEC),
  /** The simplified route within the trim, for thumbnails. Empty when the session has no route. */
  routePreview: z.array(routePointSchema).max(MAX_ROUTE_PREVIEW_POINT_COUNT),
});
export type SessionAnalysis = z.infer<typeof sessionAnalysisSchema>;
