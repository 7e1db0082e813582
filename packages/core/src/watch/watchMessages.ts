import { z } from 'zod';
import type { UnitSystem } from '../formatting/units';
import { offsetRangeSchema, offsetSecSchema, type OffsetRange } from '../sessions/offsetRange';
import { SESSION_KINDS, type SessionKind } from '../sessions/session';
import { latitudeSchema, longitudeSchema } from '../sessions/trackPoint';
import { idSchema, timeZoneSchema } from '../validation/commonSchemas';

// The Swift package RideKit declares the same messages. Both sides are tested against its JSON fixtures.

const WATCH_RECORDING_STATUSES = ['recording', 'paused', 'finished'] as const;
export type WatchRecordingStatus = (typeof WATCH_RECORDING_STATUSES)[number];

/**
 * The watch ends its workout when the phone's recording finishes, and joins again when that recording is resumed.
 * Each of these parts of a session numbers its reports from another multiple of this value.
 */
export const SEQUENCE_NUMBERS_PER_PART = 100_000;

// Swift's JSONEncoder omits a nil property.
const optionalNumberSchema = z.number().nullable().default(null);

/** From the watch to the phone. Each report describes its whole session, so reports can arrive in any order. */
export const watchReportSchema = z.object({
  userId: idSchema,
  sessionId: idSchema,
  /** Consecutive within a part, whose last report has the status `finished`. */
  sequenceNumber: z.int32().min(0),
  source: z.enum(['phone', 'watch']),
  kind: z.enum(SESSION_KINDS),
  horseId: idSchema.nullable().default(null),
  startedAtMs: z.int().min(0),
  timeZone: timeZoneSchema,
  status: z.enum(WATCH_RECORDING_STATUSES),
  /** True when the rider selected `status` on the watch, so the phone's recording follows. */
  isStatusCommand: z.boolean(),
  offsetSec: offsetSecSchema,
  /** A pause in progress ends at offsetSec. */
  pauses: z.array(offsetRangeSchema),
  /** The part's total so far. */
  energyKcal: optionalNumberSchema,
  /** True in the last report when the watch saved the workout to Apple Health. */
  isWorkoutSaved: z.boolean(),
  heartRateSamples: z.array(z.object({ offsetSec: offsetSecSchema, heartRateBpm: z.number() })),
  locationFixes: z.array(
    z.object({
      offsetSec: offsetSecSchema,
      latitude: latitudeSchema,
      longitude: longitudeSchema,
      altitudeM: optionalNumberSchema,
      horizontalAccuracyM: z.number(),
      speedMps: z.number(),
      courseDeg: z.number(),
    }),
  ),
});
export type WatchReport = z.infer<typeof watchReportSchema>;

export interface PhoneRecording {
  sessionId: string;
  kind: SessionKind;
  horseId: string | null;
  startedAtMs: number;
  status: WatchRecordingStatus;
  /** A pause in progress ends at the time of sending. */
  pauses: OffsetRange[];
  /** The sequenceNumber of the first report of a watch that joins now. */
  firstSequenceNumber: number;
}

/** From the phone to the watch. Each context replaces the previous one. */
export interface PhoneContext {
  sentAtMs: number;
  /** Null when nobody is signed in. */
  account: {
    userId: string;
    unitSystem: UnitSystem;
    isHealthExportEnabled: boolean;
    horses: { id: string; name: string }[];
  } | null;
  recording: PhoneRecording | null;
}
