import { MAX_ACTIVITY_POINT_COUNT } from '@ride/core/imports/importLimits';
import { ActivityFileError, parseSport, type Activity, type ActivityPoint } from '../Activity';
import { decodeFit, type FitMessages } from './decodeFit';

const MIN_PAUSE_SEC = 3;
const TIMER_STOP_TYPES = new Set<unknown>(['stop', 'stop_all', 'stop_disable', 'stop_disable_all']);

function getTimeMs(timestamp: unknown): number | null {
  return timestamp instanceof Date ? timestamp.getTime() : null;
}

function convertRecord(record: FitMessages['records'][number]): ActivityPoint {
  return {
    timeMs: getTimeMs(record.timestamp),
    latitude: record.position_lat ?? null,
    longitude: record.position_long ?? null,
    altitudeM: record.enhanced_altitude ?? record.altitude ?? null,
    horizontalAccuracyM: null,
    speedMps: record.enhanced_speed ?? record.speed ?? null,
    courseDeg: null,
    heartRateBpm: record.heart_rate ?? null,
  };
}

/** Starts a new segment after each event that stopped the timer. */
function listSegments({ records, events }: FitMessages): ActivityPoint[][] {
  const stopTimesMs = events
    .filter((event) => event.event === 'timer' && TIMER_STOP_TYPES.has(event.event_type))
    .flatMap((event) => getTimeMs(event.timestamp) ?? [])
    .sort((first, second) => first - second);
  const segments: ActivityPoint[][] = [];
  let stopIndex = 0;
  for (const point of records.map(convertRecord)) {
    while ((stopTimesMs[stopIndex] ?? Infinity) < (point.timeMs ?? -Infinity)) stopIndex += 1;
    (segments[stopIndex] ??= []).push(point);
  }
  // Two stops without a record between them leave a hole in the array, which Object.values skips.
  return Object.values(segments);
}

export async function readFit(bytes: Uint8Array): Promise<Activity> {
  const messages = await decodeFit(bytes);
  if (messages.file_ids.some(({ type }) => type === 'course'))
    throw new ActivityFileError('planned_route', 'The FIT file type is course');
  if (messages.records.length > MAX_ACTIVITY_POINT_COUNT)
    throw new ActivityFileError('too_many_points', `The record count exceeds ${MAX_ACTIVITY_POINT_COUNT}`);
  const [session] = messages.sessions;
  return {
    name: null,
    kind: session?.sub_sport === 'strength_training' ? 'strength' : parseSport(String(session?.sport ?? '')),
    energyKcal: messages.sessions.reduce((sum, { total_calories }) => sum + (total_calories ?? 0), 0),
    segments: listSegments(messages),
    minPauseSec: MIN_PAUSE_SEC,
  };
}
