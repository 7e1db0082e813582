import { getNowInstant } from '@ride/core/time/Clock';
import { eq } from 'drizzle-orm';
import { horseAccess } from '../src/features/sharing/accessSchema';
import { createRider, grantAccess, type TestRider } from './factories';
import type { TestServer } from './startTestServer';

/** The columns of the access table. A horse role is either invited, granted or revoked. */
export type HorseViewer =
  | { role: 'owner' | 'calendar_trainer' | 'stranger' }
  | { role: 'co_rider' | 'trainer'; state: 'invited' | 'granted' | 'revoked' };

export async function revokeHorseAccess(server: TestServer, grantId: string) {
  await server.database
    .update(horseAccess)
    .set({ endedAt: getNowInstant(server.clock) })
    .where(eq(horseAccess.id, grantId));
}

export async function createHorseViewer(
  server: TestServer,
  owner: TestRider,
  horseId: string,
  viewer: HorseViewer,
) {
  if (viewer.role === 'owner') return owner;
  const rider = await createRider(server);
  if (viewer.role === 'calendar_trainer') await grantAccess(server, owner, rider);
  if (!('state' in viewer)) return rider;
  const grantId = await grantAccess(server, owner, rider, { horseId, role: viewer.role });
  if (viewer.state === 'invited')
    await server.database.update(horseAccess).set({ grantedAt: null }).where(eq(horseAccess.id, grantId));
  if (viewer.state === 'revoked') await revokeHorseAccess(server, grantId);
  return rider;
}

/** What each viewer may do with a horse's care log and photo. */
export const HORSE_ACCESS_CELLS: (HorseViewer & { canView: boolean; canLogCare: boolean })[] = [
  { role: 'owner', canView: true, canLogCare: true },
  { role: 'co_rider', state: 'invited', canView: false, canLogCare: false },
  { role: 'co_rider', state: 'granted', canView: true, canLogCare: true },
  { role: 'co_rider', state: 'revoked', canView: false, canLogCare: false },
  { role: 'trainer', state: 'invited', canView: false, canLogCare: false },
  { role: 'trainer', state: 'granted', canView: true, canLogCare: false },
  { role: 'trainer', state: 'revoked', canView: false, canLogCare: false },
  { role: 'calendar_trainer', canView: false, canLogCare: false },
  { role: 'stranger', canView: false, canLogCare: false },
];
