import { createSession } from '@ride/client/sessions/sessionWrites';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import type { TestRider } from '@ride/server/test/factories';

type SimulationArguments = Parameters<typeof simulateSession>;

/** Stores and syncs a simulated session: by default a 53-minute hack on the morning of TEST_INSTANT. */
export async function createSimulatedSession(
  rider: TestRider,
  simulation: Partial<SimulationArguments[0]> = {},
  overrides?: SimulationArguments[1],
) {
  const { session, points } = simulateSession(
    { script: 'hack', seed: 7, durationSec: 3200, startedAt: '2027-05-14T06:14:00.000Z', ...simulation },
    overrides,
  );
  await createSession(rider.database, session, points);
  await rider.sync();
  return session;
}
