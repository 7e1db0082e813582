import type { Gait } from '../../src/sessions/gait';

export type Movement = Gait | 'onFoot' | 'running' | 'cycling' | 'driving';

interface MovementProfile {
  speedMps: number;
  bounceHz: number;
  /** RMS of the acceleration along gravity. */
  bounceRmsG: number;
  /** The second and third harmonics' amplitudes, relative to the first. */
  harmonics: [number, number];
  heartRateBpm: number;
}

/** The gaits' bounce values are the medians of a saddle-mounted sensor. */
export const MOVEMENT_PROFILES: Record<Movement, MovementProfile> = {
  halt: { speedMps: 0, bounceHz: 0.4, bounceRmsG: 0.005, harmonics: [0, 0], heartRateBpm: 88 },
  walk: { speedMps: 1.6, bounceHz: 1.7, bounceRmsG: 0.11, harmonics: [0.3, 0.1], heartRateBpm: 105 },
  trot: { speedMps: 3.3, bounceHz: 2.6, bounceRmsG: 0.76, harmonics: [0.12, 0.04], heartRateBpm: 138 },
  canter: { speedMps: 5.4, bounceHz: 1.67, bounceRmsG: 0.77, harmonics: [0.5, 0.3], heartRateBpm: 160 },
  onFoot: { speedMps: 1.4, bounceHz: 1.9, bounceRmsG: 0.32, harmonics: [0.2, 0.1], heartRateBpm: 104 },
  running: { speedMps: 2.9, bounceHz: 2.75, bounceRmsG: 0.9, harmonics: [0.2, 0.1], heartRateBpm: 154 },
  cycling: { speedMps: 6.2, bounceHz: 1.3, bounceRmsG: 0.12, harmonics: [0.2, 0], heartRateBpm: 132 },
  driving: { speedMps: 19, bounceHz: 1.2, bounceRmsG: 0.05, harmonics: [0.3, 0.2], heartRateBpm: 80 },
};

/** What the rider does during one second. */
export interface SimulatedStep {
  movement: Movement;
  speedMps: number;
  /** Positive to the left. */
  turnRateDegPerSec: number;
  climbMps: number;
}

/** A straight, level second at the movement's typical speed. */
export function buildStep(movement: Movement, overrides: Partial<SimulatedStep> = {}): SimulatedStep {
  const { speedMps } = MOVEMENT_PROFILES[movement];
  return { movement, speedMps, turnRateDegPerSec: 0, climbMps: 0, ...overrides };
}

export function buildSteps(movement: Movement, durationSec: number): SimulatedStep[] {
  return Array.from({ length: durationSec }, () => buildStep(movement));
}
