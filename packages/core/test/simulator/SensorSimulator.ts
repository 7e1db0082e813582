import type { LocationFix, MotionSample, SensorBatch } from '../../src/analysis/samples';
import { MOVEMENT_PROFILES, type SimulatedStep } from './movements';
import { SeededRandom } from './SeededRandom';

const SAMPLE_RATE_HZ = 50;
const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ACCELERATION_NOISE_G = 0.008;
const ROTATION_NOISE_RAD_PER_SEC = 0.03;
/** GPS error drifts: each second keeps this share of the previous second's error. */
const GPS_ERROR_PERSISTENCE = 0.97;
const GPS_ERROR_STEP_M = 0.12;
const HEART_RATE_RESPONSE_PER_SEC = 0.04;

/** Unit vectors in the frame of a phone that is tilted in a pocket. */
const UP_AXIS = { x: 0.36, y: 0.8, z: 0.48 };
const FORWARD_AXIS = { x: 0.8, y: 0, z: -0.6 };

/** Farmland in the Cotswolds. */
const DEFAULT_ORIGIN = { latitude: 51.8312, longitude: -1.8421 };
const ORIGIN_ALTITUDE_M = 160;

export interface SimulatorOptions {
  seed: number;
  origin?: { latitude: number; longitude: number };
}

/** Turns the rider's movement into the raw samples that a phone in their pocket would measure. */
export class SensorSimulator {
  private readonly random: SeededRandom;
  private readonly origin: typeof DEFAULT_ORIGIN;
  private readonly position = { eastM: 0, northM: 0, upM: 0 };
  private readonly gpsError = { eastM: 0, northM: 0 };
  private courseDeg: number;
  private bouncePhaseRad = 0;
  private heartRateBpm = MOVEMENT_PROFILES.halt.heartRateBpm;

  constructor({ seed, origin = DEFAULT_ORIGIN }: SimulatorOptions) {
    this.random = new SeededRandom(seed);
    this.origin = origin;
    this.courseDeg = this.random.getUniform(0, 360);
  }

  /** The samples of the second that starts at `startOffsetSec`. */
  createBatch(step: SimulatedStep, startOffsetSec: number): SensorBatch {
    const locationFix = this.createFix(step, startOffsetSec);
    const relativeAltitudeM = this.position.upM + this.random.getNoise(0.15);
    this.applyStep(step);
    return {
      endOffsetSec: startOffsetSec + 1,
      motionSamples: this.createMotionSamples(step, startOffsetSec),
      locationFixes: [locationFix],
      altitudeSamples: [{ offsetSec: startOffsetSec, relativeAltitudeM }],
      heartRateSamples: [{ offsetSec: startOffsetSec, heartRateBpm: Math.round(this.heartRateBpm) }],
    };
  }

  private applyStep({ movement, speedMps, turnRateDegPerSec, climbMps }: SimulatedStep): void {
    this.courseDeg = (this.courseDeg - turnRateDegPerSec + 360) % 360;
    this.position.eastM += speedMps * Math.sin(this.courseDeg * RADIANS_PER_DEGREE);
    this.position.northM += speedMps * Math.cos(this.courseDeg * RADIANS_PER_DEGREE);
    this.position.upM += climbMps;
    this.heartRateBpm +=
      (MOVEMENT_PROFILES[movement].heartRateBpm - this.heartRateBpm) * HEART_RATE_RESPONSE_PER_SEC +
      this.random.getNoise(0.6);
  }

  private createFix({ speedMps }: SimulatedStep, offsetSec: number): LocationFix {
    const { random, gpsError, position, origin } = this;
    gpsError.eastM = gpsError.eastM * GPS_ERROR_PERSISTENCE + random.getNoise(GPS_ERROR_STEP_M);
    gpsError.northM = gpsError.northM * GPS_ERROR_PERSISTENCE + random.getNoise(GPS_ERROR_STEP_M);
    const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
    return {
      offsetSec,
      latitude: origin.latitude + (position.northM + gpsError.northM) / METERS_PER_DEGREE,
      longitude: origin.longitude + (position.eastM + gpsError.eastM) / metersPerLongitudeDegree,
      altitudeM: ORIGIN_ALTITUDE_M + position.upM + random.getNoise(1),
      horizontalAccuracyM: random.getUniform(4, 8),
      speedMps: Math.max(0, speedMps + random.getNoise(0.08)),
      courseDeg: speedMps > 0 ? this.courseDeg : -1,
    };
  }

  private createMotionSamples(step: SimulatedStep, startOffsetSec: number): MotionSample[] {
    const { random } = this;
    const { bounceHz, bounceRmsG, harmonics } = MOVEMENT_PROFILES[step.movement];
    const [secondHarmonic, thirdHarmonic] = harmonics;
    const waveRms = Math.hypot(1, secondHarmonic, thirdHarmonic) / Math.SQRT2;
    const amplitudeG = (bounceRmsG / waveRms) * random.getUniform(0.93, 1.07);
    const phaseStepRad = (2 * Math.PI * bounceHz * random.getUniform(0.98, 1.02)) / SAMPLE_RATE_HZ;
    const samples: MotionSample[] = [];
    for (let sampleIndex = 0; sampleIndex < SAMPLE_RATE_HZ; sampleIndex++) {
      const phaseRad = (this.bouncePhaseRad += phaseStepRad);
      const wave =
        Math.sin(phaseRad) +
        secondHarmonic * Math.sin(2 * phaseRad + 1) +
        thirdHarmonic * Math.sin(3 * phaseRad + 2);
      // As in CoreMotion, a phone at rest measures 1 g downwards.
      const upG = -1 - amplitudeG * wave + random.getNoise(ACCELERATION_NOISE_G);
      const forwardG = 0.25 * amplitudeG * Math.cos(phaseRad) + random.getNoise(ACCELERATION_NOISE_G);
      const yawRadPerSec =
        step.turnRateDegPerSec * RADIANS_PER_DEGREE + random.getNoise(ROTATION_NOISE_RAD_PER_SEC);
      samples.push({
        offsetSec: startOffsetSec + sampleIndex / SAMPLE_RATE_HZ,
        accelerationXG: upG * UP_AXIS.x + forwardG * FORWARD_AXIS.x,
        accelerationYG: upG * UP_AXIS.y + forwardG * FORWARD_AXIS.y,
        accelerationZG: upG * UP_AXIS.z + forwardG * FORWARD_AXIS.z,
        rotationXRadPerSec: yawRadPerSec * UP_AXIS.x,
        rotationYRadPerSec: yawRadPerSec * UP_AXIS.y,
        rotationZRadPerSec: yawRadPerSec * UP_AXIS.z,
      });
    }
    return samples;
  }
}

/** One batch for each step, from offset 0. */
export function* simulateBatches(steps: SimulatedStep[], options: SimulatorOptions): Generator<SensorBatch> {
  const simulator = new SensorSimulator(options);
  for (const [offsetSec, step] of steps.entries()) yield simulator.createBatch(step, offsetSec);
}
