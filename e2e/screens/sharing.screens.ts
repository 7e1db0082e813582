import { inviteRiderRoute } from '@ride/core/access/sharingRoutes';
import { createRider, createSyncedHorse, grantAccess } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { LONG_HORSE_NAME } from '../support/horseSteps';
import type { Phone } from '../support/Phone';

async function openSharing(phone: Phone) {
  await phone.pressControl('Settings');
  await phone.pressControl(/^Sharing/);
  await phone.getText('Your calendar').waitFor();
}

test('sharing with nobody yet, and the invitation form', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openSharing(phone);
  await phone.getControl('Invite someone to Juniper').waitFor();
  await captureScreen(phone, 'sharing', 'empty');

  await phone.pressControl('Invite someone to Juniper');
  await phone.fillField('Their handle', 'sam_ridez');
  await phone.pressControl('Send invitation');
  await phone.getText(/Nobody has that handle/).waitFor();
  await captureScreen(phone, 'share-invitation', 'invalid');

  await phone.fillField('Their handle', '');
  await phone.goBack();
  await phone.pressControl('Invite someone to your calendar');
  await phone.setAirplaneMode(true);
  await phone.getText('Share your calendar').waitFor();
  await captureScreen(phone, 'share-invitation', 'calendar-offline');
});

test('sharing with grants and an invitation', async ({ server, rider, openPhone }) => {
  const sam = await createRider(server, { displayName: 'Sam Okafor', handle: 'sam_rides' });
  const ingrid = await createRider(server, { displayName: 'Ingrid Holm', handle: 'holm_dressage' });
  await grantAccess(server, rider, sam, { horseId: await createSyncedHorse(rider), role: 'co_rider' });
  await grantAccess(server, rider, ingrid);
  await grantAccess(server, ingrid, rider, {
    horseId: await createSyncedHorse(ingrid, { name: 'Fjord' }),
    role: 'co_rider',
  });
  await rider.apiClient.request(inviteRiderRoute, {
    body: {
      handle: ingrid.handle,
      horse: { horseId: await createSyncedHorse(rider, { name: LONG_HORSE_NAME }), role: 'trainer' },
    },
  });
  const horse = { horseId: await createSyncedHorse(sam, { name: 'Pepper' }), role: 'co_rider' } as const;
  await sam.apiClient.request(inviteRiderRoute, { body: { handle: rider.handle, horse } });
  const phone = await openPhone(rider);
  await phone.getControl('Accept').waitFor();
  await captureScreen(phone, 'timeline', 'invitation');

  await openSharing(phone);
  await captureScreen(phone, 'sharing', 'populated');
  await phone.pressControl(/^Remove: Sam Okafor/);
  await captureScreen(phone, 'sharing', 'confirm-removal');
});

test('many invitations', async ({ server, rider, openPhone }) => {
  for (const displayName of ['Ada Lindqvist', 'Ben Carter', 'Chloe Martin']) {
    const student = await createRider(server, { displayName });
    await student.apiClient.request(inviteRiderRoute, { body: { handle: rider.handle, horse: null } });
  }
  const phone = await openPhone(rider);
  await phone.getControl(/^3 invitations/).waitFor();
  await captureScreen(phone, 'timeline', 'many-invitations');

  await phone.pressControl(/^3 invitations/);
  await phone.getText(/^Ada Lindqvist invites/).waitFor();
  await captureScreen(phone, 'sharing', 'invitations');
});
