import type { LabelledMotionSample } from '@ride/activity-files/readMotionCsv';
import { MOTION_SAMPLE_RATE_HZ } from '@ride/core/analysis/gait/gaitFeatures';
import { classifyGait } from '@ride/core/analysis/gait/classifyGait';
import { listTransitions } from '@ride/core/analysis/gait/gaitSegments';
import { MotionWindow, WINDOW_SAMPLE_COUNT } from '@ride/core/analysis/gait/MotionWindow';
import { findRangeAt } from '@ride/core/analysis/offsetRanges';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { basename } from 'node:path';
import { analyzeMotionSamples, readMotionFile } from '../fileAnalysis';
import { GaitScore } from './GaitScore';
import { MOTION_VARIANTS } from './motionVariants';

function listLabelledSegments(samples: readonly LabelledMotionSample[]): GaitSegment[] {
  const segments: GaitSegment[] = [];
  samples.forEach(({ offsetSec, gait }, index) => {
    const endOffsetSec = samples[index + 1]?.offsetSec ?? offsetSec + 1 / MOTION_SAMPLE_RATE_HZ;
    const last = segments.at(-1);
    if (last?.gait === gait && last.endOffsetSec === offsetSec) last.endOffsetSec = endOffsetSec;
    else if (gait) segments.push({ startOffsetSec: offsetSec, endOffsetSec, gait });
  });
  return segments;
}

/** Scores each second by the label at its middle. */
function scoreRecordings(
  recordings: readonly LabelledMotionSample[][],
  changeSamples: (typeof MOTION_VARIANTS)[string],
) {
  const score = new GaitScore();
  let transitionCount = 0;
  let labelledTransitionCount = 0;
  for (const recording of recordings) {
    const samples = changeSamples(recording);
    const labels = listLabelledSegments(samples);
    const analysis = analyzeMotionSamples(samples);
    for (let offsetSec = 0.5; offsetSec < analysis.trimEndOffsetSec; offsetSec += 1) {
      const label = findRangeAt(labels, offsetSec);
      if (label) score.addResult(label.gait, findRangeAt(analysis.gaitSegments, offsetSec)?.gait);
    }
    transitionCount += analysis.transitionCount;
    labelledTransitionCount += listTransitions(labels).length;
  }
  return { ...score.summarizeResults(), transitionCount, labelledTransitionCount };
}

/** Classifies each block of 100 rows alone, without smoothing. */
function scoreWindows(samples: readonly LabelledMotionSample[]) {
  const score = new GaitScore();
  const window = new MotionWindow();
  samples.forEach((sample, index) => {
    window.setSample(index, sample, sample, 0);
    if ((index + 1) % WINDOW_SAMPLE_COUNT !== 0 || !sample.gait) return;
    const measurement = window.measureSamples(index + 1 - WINDOW_SAMPLE_COUNT, index + 1);
    score.addResult(sample.gait, measurement ? classifyGait(measurement.verticalSignal) : undefined);
  });
  return score.summarizeResults();
}

/** A file with "windows" in its name holds separate windows instead of a continuous recording. */
export async function evaluateGaits(paths: readonly string[]): Promise<void> {
  const rows: Record<string, object> = {};
  const recordings: LabelledMotionSample[][] = [];
  for (const path of paths) {
    const samples = await readMotionFile(path);
    if (samples.every((sample) => sample.gait === null)) console.log(`${path}: skipped, no gait labels`);
    else if (basename(path).includes('windows')) rows[basename(path)] = scoreWindows(samples);
    else recordings.push(samples);
  }
  if (recordings.length > 0) {
    for (const [name, changeSamples] of Object.entries(MOTION_VARIANTS))
      rows[`recordings, ${name}`] = scoreRecordings(recordings, changeSamples);
  }
  console.log('Gaits (count is seconds for recordings, and windows otherwise)');
  console.table(rows);
}
