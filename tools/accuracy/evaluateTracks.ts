import { ActivityFileError } from '@ride/activity-files/Activity';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import { analyzeActivityFile } from '../fileAnalysis';
import { formatPercent } from './GaitScore';

const referenceSchema = z.object({
  point_count: z.number(),
  start_time: z.string().nullable(),
  reference_kind: z.string().nullable(),
  reference_distance_m: z.number().nullable(),
  reference_ascent_m: z.number().nullable(),
  reference_max_speed_mps: z.number().nullable(),
  derived_gpx: z.string().optional(),
});
type Reference = z.infer<typeof referenceSchema>;

const METRICS = ['distance', 'climb', 'maxSpeed'] as const;
type RelativeErrors = Record<(typeof METRICS)[number], number | null>;

function computeRelativeError(value: number | null, reference: number | null): number | null {
  return value === null || !reference ? null : (value - reference) / reference;
}

function computeMedian(values: readonly number[]): number {
  const sorted = values.toSorted((first, second) => first - second);
  return ((sorted[(sorted.length - 1) >> 1] ?? NaN) + (sorted[sorted.length >> 1] ?? NaN)) / 2;
}

async function evaluateTrack(path: string, reference: Reference) {
  const { track, analysis } = await analyzeActivityFile(path);
  const errors: RelativeErrors = {
    distance: computeRelativeError(analysis.distanceM, reference.reference_distance_m),
    climb: computeRelativeError(analysis.climbM, reference.reference_ascent_m),
    maxSpeed: computeRelativeError(analysis.maxSpeedMps, reference.reference_max_speed_mps),
  };
  const row = {
    reference: reference.reference_kind,
    pointCountMatches: track.points.length === reference.point_count,
    startTimeMatches: track.startTimeMs === Date.parse(reference.start_time ?? ''),
    ...Object.fromEntries(METRICS.map((metric) => [metric, errors[metric] && formatPercent(errors[metric])])),
  };
  return { errors, row };
}

/** Compares the files that `referencePath` (an expected.json) lists with their references. */
export async function evaluateTracks(referencePath: string): Promise<void> {
  const references = z
    .record(z.string(), referenceSchema)
    .parse(JSON.parse(await readFile(referencePath, 'utf8')));
  const rows: Record<string, object> = {};
  const deviceErrors: RelativeErrors[] = [];
  for (const [sourceName, reference] of Object.entries(references)) {
    for (const fileName of [sourceName, reference.derived_gpx ?? []].flat()) {
      const path = join(dirname(referencePath), fileName);
      if (!existsSync(path)) continue;
      try {
        const { errors, row } = await evaluateTrack(path, reference);
        rows[fileName] = row;
        if (reference.reference_kind === 'device' && /\.gpx$/i.test(fileName)) deviceErrors.push(errors);
      } catch (error) {
        if (!(error instanceof ActivityFileError)) throw error;
        console.log(`${fileName}: refused. ${error.message}`);
      }
    }
  }
  console.log('Tracks (error relative to the reference)');
  console.table(rows);
  for (const metric of METRICS) {
    const errors = deviceErrors.flatMap((fileErrors) => fileErrors[metric] ?? []).map(Math.abs);
    if (errors.length === 0) continue;
    const median = formatPercent(computeMedian(errors));
    console.log(`Median ${metric} error of ${errors.length} GPX files against device totals: ${median}`);
  }
}
