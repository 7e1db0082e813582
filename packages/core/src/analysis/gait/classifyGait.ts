import type { Gait } from '../../sessions/gait';
import { computeAmplitudeRatio, computeRms, findBounce, smoothSignal } from './gaitFeatures';

const MAX_HALT_RMS_G = 0.04;

// These amplitudes are the RMS of the smoothed signal, which leaves out hoof impacts and rattling.
const MIN_REGULAR_TROT_RMS_G = 0.18;
const MIN_REGULAR_CANTER_RMS_G = 0.3;
const MAX_WALK_RMS_G = 0.38;
/** Up to MAX_WALK_RMS_G, only a bounce at least this regular is a trot or a canter. */
const MIN_REGULARITY = 0.6;

// A trot bounces twice a stride (about 0.4 s each), a canter once (about 0.6 s).
const MIN_CANTER_PERIOD_SEC = 0.465;
const MAX_TROT_PERIOD_SEC = 0.525;
/** Between those two periods, the three uneven beats of a canter show as harmonics. */
const MIN_CANTER_HARMONIC_RATIO = 0.3;
/** The two bounces of a trot stride differ, which shows halfway between the harmonics. Relative to those. */
const MAX_CANTER_ALTERNATION_RATIO = 0.4;
/** A longer period is a whole trot stride whose two bounces differ, as in rising trot. */
const MAX_CANTER_PERIOD_SEC = 0.75;

function hasCanterRhythm(signal: Float64Array, periodSec: number): boolean {
  if (periodSec < MIN_CANTER_PERIOD_SEC || periodSec > MAX_CANTER_PERIOD_SEC) return false;
  if (periodSec > MAX_TROT_PERIOD_SEC) return true;
  const harmonicRatio = computeAmplitudeRatio(signal, periodSec, [2, 3]);
  const alternationRatio = computeAmplitudeRatio(signal, periodSec, [0.5, 1.5]) / harmonicRatio;
  return harmonicRatio >= MIN_CANTER_HARMONIC_RATIO && alternationRatio <= MAX_CANTER_ALTERNATION_RATIO;
}

/** A standing horse moves in short bursts, whereas a walk fills both halves of the window. */
function isHalt(signal: Float64Array): boolean {
  const middleIndex = signal.length >> 1;
  const halves = [signal.subarray(0, middleIndex), signal.subarray(middleIndex)];
  return halves.some((half) => computeRms(half) < MAX_HALT_RMS_G);
}

/** Classifies about two seconds of vertical acceleration (g, 50 Hz, mean removed). */
export function classifyGait(signal: Float64Array): Gait {
  if (isHalt(signal)) return 'halt';
  const smoothedSignal = smoothSignal(signal);
  const rmsG = computeRms(smoothedSignal);
  const bounce = rmsG >= MIN_REGULAR_TROT_RMS_G ? findBounce(smoothedSignal) : null;
  if (!bounce) return 'walk';
  const isCanter = hasCanterRhythm(signal, bounce.periodSec);
  if (rmsG > MAX_WALK_RMS_G) return isCanter ? 'canter' : 'trot';
  if (bounce.regularity < MIN_REGULARITY) return 'walk';
  if (isCanter) return rmsG >= MIN_REGULAR_CANTER_RMS_G ? 'canter' : 'walk';
  return bounce.periodSec < MIN_CANTER_PERIOD_SEC ? 'trot' : 'walk';
}
