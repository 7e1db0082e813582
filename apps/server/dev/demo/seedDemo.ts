import { createHorse } from '@ride/client/horses/horseWrites';
import type { AccessRole } from '@ride/core/access/access';
import { acceptInvitationRoute, inviteRiderRoute } from '@ride/core/access/sharingRoutes';
import { toInstant } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { toLocalDate } from '@ride/core/time/localDates';
import type { ServerDependencies } from '../../src/ServerDependencies';
import { createDevAccount } from '../createDevAccount';
import { createHeadlessPhone } from '../createHeadlessPhone';
import { DEMO_TIME_ZONE, type DemoContext, type DemoRider } from './DemoContext';
import { seedCare } from './seedCare';
import { seedCommunity } from './seedCommunity';
import { seedHistory } from './seedHistory';
import { seedPlans } from './seedPlans';

export const DEMO_EMAIL_DOMAIN = 'demo.example';
export const DEMO_HANDLES = { owner: 'maya_reed', coRider: 'sam_rides', trainer: 'holm_dressage' };

const ACCOUNT_AGE_DAYS = 200;
const PREMIUM_DAYS = 3650;

export interface DemoServer {
  baseUrl: string;
  dependencies: ServerDependencies;
}

async function shareWithRider(
  owner: DemoRider,
  grantee: DemoRider,
  horse: { horseId: string; role: AccessRole } | null,
) {
  const { shareId } = await owner.apiClient.request(inviteRiderRoute, {
    body: { handle: grantee.handle, horse },
  });
  await grantee.apiClient.request(acceptInvitationRoute, { params: { shareId } });
  await grantee.sync();
}

async function createDemoContext(server: DemoServer): Promise<DemoContext> {
  const { dependencies } = server;
  const nowMs = dependencies.clock.getNowMs();
  const today = toLocalDate(nowMs, DEMO_TIME_ZONE);
  const createdAt = toInstant(nowMs - ACCOUNT_AGE_DAYS * MS_PER_DAY);

  async function createRider(handle: string, displayName: string): Promise<DemoRider> {
    const premiumUntil = toInstant(nowMs + PREMIUM_DAYS * MS_PER_DAY);
    const email = `${handle}@${DEMO_EMAIL_DOMAIN}`;
    const { account } = await createDevAccount(dependencies, {
      email,
      handle,
      displayName,
      createdAt,
      trialEndsAt: createdAt,
      premiumUntil,
    });
    return { ...(await createHeadlessPhone(server, account.id)), handle };
  }

  const owner = await createRider(DEMO_HANDLES.owner, 'Maya Reed');
  const coRider = await createRider(DEMO_HANDLES.coRider, 'Sam Okafor');
  const trainer = await createRider(DEMO_HANDLES.trainer, 'Ingrid Holm');
  const createOwnHorse = (name: string, breed: string, age: number) =>
    createHorse(owner.database, {
      name,
      breed,
      birthYear: Number.parseInt(today, 10) - age,
      photoId: null,
      isArchived: false,
      createdAt,
    });
  const horseIds = {
    juniper: await createOwnHorse('Juniper', 'Irish Sport Horse', 9),
    atlas: await createOwnHorse('Atlas', 'Connemara', 6),
  };
  await owner.sync();
  await shareWithRider(owner, coRider, { horseId: horseIds.juniper, role: 'co_rider' });
  await shareWithRider(owner, trainer, { horseId: horseIds.juniper, role: 'trainer' });
  await shareWithRider(owner, trainer, null);
  return { dependencies, today, owner, coRider, trainer, horseIds, createRider };
}

/** Creates the demo accounts and their data through the phone's data layer and the real API. */
export async function seedDemo(server: DemoServer): Promise<void> {
  const context = await createDemoContext(server);
  await seedHistory(context);
  await seedCare(context);
  await seedPlans(context);
  await seedCommunity(context);
}
