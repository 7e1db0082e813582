import { DateTime } from 'luxon';
import { z } from 'zod';
import { analyzeTrack } from '../analysis/analyzeTrack';
import { getMaxPlausibleSpeedMps } from '../analysis/Track';
import { parseDecimal } from '../formatting/text';
import { toInstant, type Clock } from '../time/Clock';
import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';
import { localDateSchema } from '../validation/commonSchemas';
import { MAX_SESSION_DURATION_SEC } from './offsetRange';
import { SESSION_KINDS, sessionDetailsSchema } from './session';

interface ManualSessionContext {
  clock: Pick<Clock, 'getNowMs'>;
  timeZone: string;
  /** The length of the unit in which the rider types a distance. */
  metersPerDistanceUnit: number;
}

/** Empty text is 0. */
function parseOptionalDecimal(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

const numberTextSchema = z.string().transform(parseOptionalDecimal).pipe(z.number('Enter a number.'));

const { horseId, rideType, title, notes } = sessionDetailsSchema.shape;

/** The details that a rider edits in a form, where an empty title stands for the default one. */
export const sessionDetailsFormSchema = z.object({
  horseId,
  rideType,
  title: title.unwrap().transform((text) => text || null),
  notes,
});

const manualFormSchema = sessionDetailsFormSchema.extend({
  kind: z.enum(SESSION_KINDS),
  date: localDateSchema,
  time: z.iso.time({ precision: -1 }),
  hours: numberTextSchema,
  minutes: numberTextSchema,
  /** Checked with the kind, because the form hides it for a strength session. */
  distance: z.string(),
});

export type ManualSessionValues = z.input<typeof manualFormSchema>;

/** Turns the text of the manual-entry form into a session without a track. Its messages are shown to riders. */
export function createManualSessionSchema({ clock, timeZone, metersPerDistanceUnit }: ManualSessionContext) {
  return manualFormSchema.transform(({ date, time, hours, minutes, distance, ...details }, context) => {
    const { kind } = details;
    const startMs = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
    const durationSec = Math.round(hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE);
    const distanceInUnits = kind === 'strength' ? 0 : parseOptionalDecimal(distance);

    function rejectField(field: keyof typeof manualFormSchema.shape, message: string) {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }
    if (durationSec < SECONDS_PER_MINUTE) return rejectField('minutes', 'Enter at least 1 minute.');
    if (durationSec > MAX_SESSION_DURATION_SEC)
      return rejectField('hours', 'A session can last up to 48 hours.');
    if (startMs + durationSec * MS_PER_SECOND > clock.getNowMs())
      return rejectField('time', 'That would end in the future. Choose an earlier start.');
    if (distanceInUnits === null) return rejectField('distance', 'Enter a distance, such as 8.5.');
    const distanceM = distanceInUnits * metersPerDistanceUnit;
    if (distanceM / durationSec > getMaxPlausibleSpeedMps(kind))
      return rejectField('distance', 'That’s too far for this duration. Check both.');

    const range = { startOffsetSec: 0, endOffsetSec: durationSec };
    return {
      ...analyzeTrack({ kind, points: [], gaitSegments: [], pauses: [], range }),
      ...details,
      horseId: kind === 'ride' ? details.horseId : null,
      rideType: kind === 'ride' ? details.rideType : null,
      source: 'manual' as const,
      startedAt: toInstant(startMs),
      timeZone,
      localStartDate: date,
      durationSec,
      distanceM,
      hasWeakGps: false,
      pauses: [],
      planId: null,
      planStepRanges: [],
      isRouteShared: false,
      energyKcal: null,
    };
  });
}
