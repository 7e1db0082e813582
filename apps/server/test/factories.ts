import { randomUUID } from 'node:crypto';
import { createHorse } from '@ride/client/horses/horseWrites';
import { createSession } from '@ride/client/sessions/sessionWrites';
import type { AccessRole } from '@ride/core/access/access';
import type { HorseFields } from '@ride/core/horses/horse';
import type { SessionFields } from '@ride/core/sessions/session';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { buildHorseFields, buildSessionFields } from '@ride/core/test/factories';
import { getNowInstant } from '@ride/core/time/Clock';
import { createDevAccount, type UserOverrides } from '../dev/createDevAccount';
import { createHeadlessPhone, type HeadlessPhone } from '../dev/createHeadlessPhone';
import { calendarAccess, horseAccess } from '../src/features/sharing/accessSchema';
import type { TestServer } from './startTestServer';

/** A new account with a headless phone that is signed in to it. */
export async function createRider(server: TestServer, overrides: UserOverrides = {}) {
  const credentials = await createDevAccount(server.dependencies, overrides);
  return {
    credentials,
    handle: credentials.account.handle ?? '',
    ...(await createHeadlessPhone(server, credentials.account.id)),
  };
}
export type TestRider = Awaited<ReturnType<typeof createRider>>;

export async function createSyncedHorse(phone: HeadlessPhone, overrides: Partial<HorseFields> = {}) {
  const horseId = await createHorse(phone.database, buildHorseFields(overrides));
  await phone.sync();
  return horseId;
}

export async function createLocalSession(
  phone: HeadlessPhone,
  overrides: Partial<SessionFields> = {},
  points: TrackPoint[] = [],
) {
  const id = randomUUID();
  await createSession(phone.database, { ...buildSessionFields(overrides), id }, points);
  return id;
}

export async function createSyncedSession(
  phone: HeadlessPhone,
  overrides: Partial<SessionFields> = {},
  points: TrackPoint[] = [],
) {
  const sessionId = await createLocalSession(phone, overrides, points);
  await phone.sync();
  return sessionId;
}

/** Inserts an accepted grant, of a horse or else of the calendar, and returns its id. */
export async function grantAccess(
  server: TestServer,
  owner: HeadlessPhone,
  grantee: HeadlessPhone,
  horse?: { horseId: string; role: AccessRole },
) {
  const grant = {
    id: randomUUID(),
    ownerId: owner.userId,
    granteeId: grantee.userId,
    grantedAt: getNowInstant(server.clock),
  };
  if (horse) await server.database.insert(horseAccess).values({ ...grant, ...horse });
  else await server.database.insert(calendarAccess).values(grant);
  return grant.id;
}
