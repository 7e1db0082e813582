import type { Gait } from '../sessions/gait';
import type { Session, SessionKind } from '../sessions/session';
import { SECONDS_PER_MINUTE } from '../time/durations';

const GAIT_FACTORS = { halt: 0, walk: 1, trot: 2, canter: 3 } as const;
const FITNESS_FACTORS = { walk: 1, bike: 2, strength: 2, run: 3 } as const;

/** Minutes times their factor: of rides by gait, and of the rider's fitness sessions. */
export type TrainingLoad = Record<'walk' | 'trot' | 'canter' | 'fitness', number>;
export const ZERO_LOAD: TrainingLoad = { walk: 0, trot: 0, canter: 0, fitness: 0 };

export type LoadInput = Pick<Session, 'kind' | 'movingSec' | 'trotSec' | 'canterSec'>;

/** Also accepts the summed seconds of several sessions of one kind. Moving time without a gait counts as walk. */
export function computeSessionLoad({ kind, movingSec, trotSec, canterSec }: LoadInput): TrainingLoad {
  if (kind !== 'ride') {
    return { ...ZERO_LOAD, fitness: (movingSec / SECONDS_PER_MINUTE) * FITNESS_FACTORS[kind] };
  }
  return {
    walk: (Math.max(0, movingSec - trotSec - canterSec) / SECONDS_PER_MINUTE) * GAIT_FACTORS.walk,
    trot: (trotSec / SECONDS_PER_MINUTE) * GAIT_FACTORS.trot,
    canter: (canterSec / SECONDS_PER_MINUTE) * GAIT_FACTORS.canter,
    fitness: 0,
  };
}

export function addLoads(first: TrainingLoad, second: TrainingLoad): TrainingLoad {
  return {
    walk: first.walk + second.walk,
    trot: first.trot + second.trot,
    canter: first.canter + second.canter,
    fitness: first.fitness + second.fitness,
  };
}

export function getTotalLoad({ walk, trot, canter, fitness }: TrainingLoad): number {
  return walk + trot + canter + fitness;
}

/** The total load of a plan. A step without a duration adds nothing; a ridden step without a gait counts as walk. */
export function computePlannedLoad(
  kind: SessionKind,
  steps: readonly { durationSec: number | null; gait: Gait | null }[],
): number {
  return steps.reduce((load, { durationSec, gait }) => {
    const factor = kind === 'ride' ? GAIT_FACTORS[gait ?? 'walk'] : FITNESS_FACTORS[kind];
    return load + ((durationSec ?? 0) / SECONDS_PER_MINUTE) * factor;
  }, 0);
}
