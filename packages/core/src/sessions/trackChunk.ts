import { z } from 'zod';
import { TRACK_CHUNK_POINT_COUNT, type TrackPoint } from './trackPoint';

/** Stored integers are the field's value times its scale: coordinates keep 7 decimals. */
const FIELD_SCALES: Record<keyof TrackPoint, number> = {
  offsetSec: 1000,
  latitude: 1e7,
  longitude: 1e7,
  altitudeM: 100,
  horizontalAccuracyM: 10,
  speedMps: 100,
  turnRateDegPerSec: 10,
  heartRateBpm: 1,
};

// One pass over the array validates it several times as fast as a schema for each element.
const columnSchema = z
  .array(z.custom<number | null>())
  .max(TRACK_CHUNK_POINT_COUNT)
  .refine(
    (values) => values.every((value) => value === null || Number.isSafeInteger(value)),
    'Expected integers or null',
  )
  .meta({ items: { type: ['integer', 'null'] } });

/** Up to 500 points as one column per field. Each integer is the difference from the previous non-null one. */
export const trackChunkSchema = z
  .object({
    offsetSec: columnSchema,
    latitude: columnSchema,
    longitude: columnSchema,
    altitudeM: columnSchema,
    horizontalAccuracyM: columnSchema,
    speedMps: columnSchema,
    turnRateDegPerSec: columnSchema,
    heartRateBpm: columnSchema,
  })
  .refine(
    (chunk) => Object.values(chunk).every((column) => column.length === chunk.offsetSec.length),
    'Expected columns of equal length',
  );
export type TrackChunk = z.infer<typeof trackChunkSchema>;

function mapFields<Value>(getValue: (field: keyof TrackPoint) => Value): Record<keyof TrackPoint, Value> {
  return {
    offsetSec: getValue('offsetSec'),
    latitude: getValue('latitude'),
    longitude: getValue('longitude'),
    altitudeM: getValue('altitudeM'),
    horizontalAccuracyM: getValue('horizontalAccuracyM'),
    speedMps: getValue('speedMps'),
    turnRateDegPerSec: getValue('turnRateDegPerSec'),
    heartRateBpm: getValue('heartRateBpm'),
  };
}

/** Rounds a value to the precision that a chunk stores, so that live and stored totals agree. */
export function roundTrackValue(field: keyof TrackPoint, value: number): number {
  return Math.round(value * FIELD_SCALES[field]) / FIELD_SCALES[field];
}

function encodeColumn(points: TrackPoint[], field: keyof TrackPoint): (number | null)[] {
  let previousInteger = 0;
  return points.map((point) => {
    const value = point[field];
    if (value === null) return null;
    const difference = Math.round(value * FIELD_SCALES[field]) - previousInteger;
    previousInteger += difference;
    return difference;
  });
}

function decodeColumn(chunk: TrackChunk, field: keyof TrackPoint): (number | null)[] {
  let integer = 0;
  return chunk[field].map((difference) => {
    if (difference === null) return null;
    integer += difference;
    return integer / FIELD_SCALES[field];
  });
}

export function encodeTrackChunk(points: TrackPoint[]): TrackChunk {
  return mapFields((field) => encodeColumn(points, field));
}

export function decodeTrackChunk(chunk: TrackChunk): TrackPoint[] {
  const columns = mapFields((field) => decodeColumn(chunk, field));
  return columns.offsetSec.map((offsetSec, index) => ({
    offsetSec: offsetSec ?? 0,
    latitude: columns.latitude[index] ?? null,
    longitude: columns.longitude[index] ?? null,
    altitudeM: columns.altitudeM[index] ?? null,
    horizontalAccuracyM: columns.horizontalAccuracyM[index] ?? null,
    speedMps: columns.speedMps[index] ?? null,
    turnRateDegPerSec: columns.turnRateDegPerSec[index] ?? null,
    heartRateBpm: columns.heartRateBpm[index] ?? null,
  }));
}

export function encodeTrack(points: TrackPoint[]): TrackChunk[] {
  return Array.from({ length: Math.ceil(points.length / TRACK_CHUNK_POINT_COUNT) }, (_, chunkIndex) =>
    encodeTrackChunk(
      points.slice(chunkIndex * TRACK_CHUNK_POINT_COUNT, (chunkIndex + 1) * TRACK_CHUNK_POINT_COUNT),
    ),
  );
}

export function decodeTrack(chunks: TrackChunk[]): TrackPoint[] {
  return chunks.flatMap(decodeTrackChunk);
}
