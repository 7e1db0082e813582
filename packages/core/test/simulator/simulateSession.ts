import { v4 as createUuid } from 'uuid';
import { SessionAnalyzer } from '../../src/analysis/SessionAnalyzer';
import type { SessionFields, TrackDescriptor } from '../../src/sessions/session';
import type { TrackPoint } from '../../src/sessions/trackPoint';
import { toLocalDate } from '../../src/time/localDates';
import { buildScript, type ScriptName } from './scripts';
import { simulateBatches, type SimulatorOptions } from './SensorSimulator';

type NewSession = Omit<SessionFields, keyof TrackDescriptor> & { id: string };

interface SessionSimulation extends SimulatorOptions {
  script: ScriptName;
  durationSec: number;
  startedAt: string;
  timeZone?: string;
  /** A watch adds heart rate and energy. */
  hasWatch?: boolean;
  isIndoors?: boolean;
}

const RIDE_TYPES = { hack: 'hack', arena: 'schooling' } as const;
const KCAL_PER_HEARTBEAT = 0.05;

/** Runs simulated raw samples through the real analyzer. The result is the input of createSession. */
export function simulateSession(
  simulation: SessionSimulation,
  overrides: Partial<NewSession> = {},
): { session: NewSession; points: TrackPoint[] } {
  const { script, startedAt, timeZone = 'Europe/London', hasWatch = false } = simulation;
  const { isIndoors = script === 'strength' } = simulation;
  const isRide = script === 'hack' || script === 'arena';
  const kind = isRide ? 'ride' : script;
  const analyzer = new SessionAnalyzer(kind);
  for (const batch of simulateBatches(
    buildScript(script, simulation.durationSec, simulation.seed),
    simulation,
  )) {
    analyzer.addBatch({
      ...batch,
      locationFixes: isIndoors ? [] : batch.locationFixes,
      heartRateSamples: hasWatch ? batch.heartRateSamples : [],
    });
  }
  const { points, analysis, durationSec, pauses } = analyzer.finish(simulation.durationSec);
  const heartbeatCount = ((analysis.averageHeartRateBpm ?? 0) * durationSec) / 60;
  const session: NewSession = {
    id: createUuid(),
    kind,
    source: 'phone',
    startedAt,
    timeZone,
    localStartDate: toLocalDate(Date.parse(startedAt), timeZone),
    durationSec,
    pauses,
    planId: null,
    planStepRanges: [],
    horseId: null,
    title: null,
    rideType: isRide ? RIDE_TYPES[script] : null,
    notes: '',
    isPrivate: false,
    isRouteShared: false,
    energyKcal: hasWatch ? Math.round(heartbeatCount * KCAL_PER_HEARTBEAT) : null,
    ...analysis,
    ...overrides,
  };
  return { session, points };
}
