import { analyzeActivityTrack } from '@ride/activity-files/analyzeActivityTrack';
import { convertActivity } from '@ride/activity-files/convertActivity';
import { readActivity, readFileBytes } from '@ride/activity-files/readActivityFile';
import { readMotionCsv, type LabelledMotionSample } from '@ride/activity-files/readMotionCsv';
import { MOTION_SAMPLE_RATE_HZ } from '@ride/core/analysis/gait/gaitFeatures';
import type { MotionSample } from '@ride/core/analysis/samples';
import { SessionAnalyzer } from '@ride/core/analysis/SessionAnalyzer';
import { computeTurnTotals } from '@ride/core/analysis/totals/turning';
import type { SessionAnalysis } from '@ride/core/sessions/sessionAnalysis';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';

/** About 48 hours of samples. */
const MAX_MOTION_FILE_MEGABYTES = 500;

/** npm runs a script in the project's root, and names the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function isMotionFile(path: string): boolean {
  return /\.csv(\.gz)?$/i.test(path);
}

export async function readMotionFile(path: string): Promise<LabelledMotionSample[]> {
  return readMotionCsv(
    new TextDecoder().decode(await readFileBytes(createReadStream(path), MAX_MOTION_FILE_MEGABYTES)),
  );
}

export function analyzeMotionSamples(motionSamples: MotionSample[]): SessionAnalysis {
  const endOffsetSec = (motionSamples.at(-1)?.offsetSec ?? 0) + 1 / MOTION_SAMPLE_RATE_HZ;
  const analyzer = new SessionAnalyzer('ride');
  analyzer.addBatch({
    endOffsetSec,
    motionSamples,
    locationFixes: [],
    altitudeSamples: [],
    heartRateSamples: [],
  });
  return analyzer.finish(endOffsetSec).analysis;
}

export async function analyzeActivityFile(path: string) {
  const track = convertActivity(await readActivity(await readFileBytes(createReadStream(path))));
  // The sport is unknown: a bike ride allows the highest speeds, and only a horse ride would count turns.
  const analysis = { ...analyzeActivityTrack(track, 'bike'), ...computeTurnTotals(track.points, []) };
  return { track, analysis };
}

export async function analyzeFile(path: string): Promise<SessionAnalysis> {
  if (isMotionFile(path)) return analyzeMotionSamples(await readMotionFile(path));
  return (await analyzeActivityFile(path)).analysis;
}
