import type { Gait } from '../../sessions/gait';
import { computeHarmonicRatio, computeRms, findBounce } from './gaitFeatures';

const MAX_HALT_RMS_G = 0.04;
const MIN_TROT_RMS_G = 0.22;
const MIN_CANTER_RMS_G = 0.45;
const MIN_SMALL_TROT_REGULARITY = 0.6;
const MAX_TROT_PERIOD_SEC = 0.45;
const MIN_CANTER_PERIOD_SEC = 0.53;
const MIN_CANTER_HARMONIC_RATIO = 0.35;

/** Classifies about two seconds of vertical acceleration (g, 50 Hz, mean removed). */
export function classifyGait(signal: Float64Array): Gait {
  const rmsG = computeRms(signal);
  if (rmsG < MAX_HALT_RMS_G) return 'halt';
  if (rmsG < MIN_TROT_RMS_G) return 'walk';
  const bounce = findBounce(signal);
  if (!bounce) return 'walk';
  const { periodSec, regularity } = bounce;
  if (rmsG < MIN_CANTER_RMS_G)
    return periodSec < MIN_CANTER_PERIOD_SEC && regularity >= MIN_SMALL_TROT_REGULARITY ? 'trot' : 'walk';
  if (periodSec < MAX_TROT_PERIOD_SEC) return 'trot';
  if (periodSec > MIN_CANTER_PERIOD_SEC) return 'canter';
  return computeHarmonicRatio(signal, periodSec) >= MIN_CANTER_HARMONIC_RATIO ? 'canter' : 'trot';
}
