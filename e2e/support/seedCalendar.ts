import { seedPlans } from '@ride/server/dev/demo/seedPlans';
import { createRider, createSyncedHorse, grantAccess, type TestRider } from '@ride/server/test/factories';
import type { TestServer } from '@ride/server/test/startTestServer';

/** The demo's plans for `owner` and their trainer, on Friday 14 May 2027. Returns the trainer. */
export async function seedCalendar(server: TestServer, owner: TestRider) {
  const trainer = await createRider(server, { displayName: 'Ingrid Holm' });
  const horseIds = {
    juniper: await createSyncedHorse(owner, { breed: 'Irish Sport Horse' }),
    atlas: await createSyncedHorse(owner, { name: 'Atlas' }),
  };
  await grantAccess(server, owner, trainer);
  await grantAccess(server, owner, trainer, { horseId: horseIds.juniper, role: 'trainer' });
  await seedPlans({
    dependencies: server.dependencies,
    today: '2027-05-14',
    owner,
    coRider: owner,
    trainer,
    horseIds,
    createRider: (_handle, displayName) => createRider(server, { displayName }),
  });
  return trainer;
}
