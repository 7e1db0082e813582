import type { LabelledMotionSample } from '@ride/activity-files/readMotionCsv';
import type { Gait } from '@ride/core/sessions/gait';
import { SeededRandom } from '@ride/core/test/simulator/SeededRandom';

type Samples = LabelledMotionSample[];

/** The median RMS at the saddle divided by the median RMS on a neck collar. */
const SADDLE_AMPLITUDE_FACTORS: Record<Gait, number> = { halt: 1.3, walk: 0.38, trot: 0.84, canter: 0.54 };
const MAX_JITTER_SEC = 0.008;
const DROPPED_FRACTION = 0.02;

/** Scales the deviation from 1 g and points the result along the unit vector (x, y, z). */
function scaleSample(
  sample: LabelledMotionSample,
  factor: number,
  x = 0,
  y = 0,
  z = 1,
): LabelledMotionSample {
  const magnitudeG = Math.hypot(sample.accelerationXG, sample.accelerationYG, sample.accelerationZG);
  const scaledG = 1 + (magnitudeG - 1) * factor;
  return { ...sample, accelerationXG: scaledG * x, accelerationYG: scaledG * y, accelerationZG: scaledG * z };
}

function scaleTempo(samples: Samples, factor: number): Samples {
  return samples.map((sample) => ({ ...sample, offsetSec: sample.offsetSec / factor }));
}

function addJitterAndDrops(samples: Samples): Samples {
  const random = new SeededRandom(1);
  return samples
    .filter(() => random.getUniform() >= DROPPED_FRACTION)
    .map((sample) => ({ ...sample, offsetSec: sample.offsetSec + random.getUniform() * MAX_JITTER_SEC }));
}

/** Changes to a recording that stand for other horses, phone positions and sensors. */
export const MOTION_VARIANTS: Record<string, (samples: Samples) => Samples> = {
  'as recorded': (samples) => samples,
  'amplitude x 0.7': (samples) => samples.map((sample) => scaleSample(sample, 0.7)),
  'tempo x 1.2': (samples) => scaleTempo(samples, 1.2),
  'tempo x 0.9': (samples) => scaleTempo(samples, 0.9),
  'saddle amplitudes, tilted': (samples) =>
    samples.map((sample) =>
      scaleSample(sample, SADDLE_AMPLITUDE_FACTORS[sample.gait ?? 'halt'], 0.48, -0.64, 0.6),
    ),
  'jitter, 2% dropped': addJitterAndDrops,
};
