import type { Gait } from '../../src/sessions/gait';
import { buildStep, buildSteps, MOVEMENT_PROFILES, type Movement, type SimulatedStep } from './movements';
import { buildArenaPath, buildLoopPath, followPath } from './paths';
import { SeededRandom } from './SeededRandom';

export type ScriptName = 'hack' | 'arena' | 'walk' | 'run' | 'bike' | 'strength';

const MOUNTING_SEC = 8;
const WARM_UP_SHARE = 0.15;
const SPEED_RESPONSE_PER_SEC = 0.5;
/** An arena is ridden more collected than open country. */
const ARENA_SPEED_FACTOR = 0.88;

/** Each gait's shortest and longest stretch, and the gaits that follow it with equal probability. */
const GAIT_STRETCHES: Record<Gait, { rangeSec: [number, number]; nextGaits: Gait[] }> = {
  halt: { rangeSec: [12, 45], nextGaits: ['walk'] },
  walk: { rangeSec: [70, 260], nextGaits: ['trot', 'trot', 'trot', 'trot', 'halt'] },
  trot: { rangeSec: [60, 240], nextGaits: ['canter', 'walk'] },
  canter: { rangeSec: [40, 130], nextGaits: ['trot'] },
};

/** Mounting, a walk to warm up, mixed work, a walk to cool down, and dismounting. */
function buildGaitSequence(random: SeededRandom, durationSec: number): Movement[] {
  const repeatGait = (gait: Gait, count: number) => Array.from({ length: Math.round(count) }, () => gait);
  const opening = [...repeatGait('halt', MOUNTING_SEC), ...repeatGait('walk', durationSec * WARM_UP_SHARE)];
  const workSec = Math.max(0, durationSec - 2 * opening.length);
  const work: Gait[] = [];
  let gait: Gait = 'trot';
  while (work.length < workSec) {
    const { rangeSec, nextGaits }: (typeof GAIT_STRETCHES)[Gait] = GAIT_STRETCHES[gait];
    work.push(...repeatGait(gait, random.getUniform(...rangeSec)));
    gait = nextGaits[Math.floor(random.getUniform(0, nextGaits.length))] ?? 'walk';
  }
  return [...opening, ...work.slice(0, workSec), ...[...opening].reverse()].slice(0, durationSec);
}

function addSpeeds(random: SeededRandom, movements: Movement[], speedFactor: number): SimulatedStep[] {
  const sessionFactor = speedFactor * random.getUniform(0.94, 1.08);
  let driftFactor = 0;
  let speedMps = 0;
  return movements.map((movement) => {
    driftFactor = driftFactor * 0.98 + random.getNoise(0.01);
    const targetSpeedMps = MOVEMENT_PROFILES[movement].speedMps * sessionFactor * (1 + driftFactor);
    speedMps = movement === 'halt' ? 0 : speedMps + (targetSpeedMps - speedMps) * SPEED_RESPONSE_PER_SEC;
    return buildStep(movement, { speedMps });
  });
}

const FITNESS_MOVEMENTS = { walk: 'onFoot', run: 'running', bike: 'cycling' } as const;

/** One step for each second of a whole session. Equal arguments give equal steps. */
export function buildScript(name: ScriptName, durationSec: number, seed: number): SimulatedStep[] {
  if (name === 'strength') return buildSteps('onFoot', durationSec).map((step) => ({ ...step, speedMps: 0 }));
  const random = new SeededRandom(seed);
  const movements =
    name === 'hack' || name === 'arena'
      ? buildGaitSequence(random, durationSec)
      : Array.from({ length: durationSec }, () => FITNESS_MOVEMENTS[name]);
  const steps = addSpeeds(random, movements, name === 'arena' ? ARENA_SPEED_FACTOR : 1);
  const lengthM = steps.reduce((sumM, step) => sumM + step.speedMps, 0);
  return followPath(steps, (name === 'arena' ? buildArenaPath : buildLoopPath)(random, lengthM));
}
