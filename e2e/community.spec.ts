import { randomUUID } from 'node:crypto';
import { createTestEvent } from '@ride/server/test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { listFeedItems } from '@ride/server/test/feedRequests';
import { acceptFriendRequest, createFriendship } from '@ride/server/test/friendFactories';
import { signInWithCode } from './support/accountSteps';
import { openLink } from './support/community';
import { expect, test } from './support/fixtures';

test('shows a new friend’s ride', async ({ server, rider, openPhone }) => {
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createSyncedSession(friend, { horseId: await createSyncedHorse(friend, { name: 'Pepper' }) });
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.pressControl('Find friends');
  await phone.fillField('Search by handle', friend.handle);
  await phone.pressControl('Add Jo Taylor');
  await phone.getText(/Request sent/).waitFor();
  await acceptFriendRequest(friend, rider);

  await phone.goBack();

  await expect(phone.getText(/^Rode Pepper/)).toBeVisible();
});

test('counts a reaction to a friend’s ride', async ({ server, rider, openPhone }) => {
  const friend = await createRider(server);
  await createFriendship(rider, friend);
  await createSyncedSession(friend);
  const phone = await openPhone(rider);
  await phone.openTab('Community');

  await phone.pressControl('Well ridden, 0 riders', 'checkbox');

  await expect(phone.getControl('Well ridden, 1 rider', 'checkbox')).toBeChecked();
  await expect.poll(() => listFeedItems(rider)).toMatchObject([{ hasReacted: true }]);
});

test('shows the stored feed with the offline banner after a restart', async ({
  server,
  rider,
  openPhone,
}) => {
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createFriendship(rider, friend);
  await createSyncedSession(friend);
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.getText('Jo Taylor').waitFor();

  await phone.restartApp();
  await phone.setAirplaneMode(true);
  await phone.openTab('Community');

  await expect(phone.getText(/^You’re offline\. Last updated at 10:0\d\.$/)).toBeVisible();
  await expect(phone.getText('Jo Taylor')).toBeVisible();
});

test('opens an event whose link arrived before sign-in', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider);
  const { slug } = await createTestEvent(server, { title: 'Moorland Miles' });
  const phone = await openPhone();
  await openLink(phone, `https://rides.example/events/${slug}`);

  await signInWithCode(phone, server, rider.credentials.account.email);

  await expect(phone.getControl('Moorland Miles', 'heading')).toBeVisible();
});

test('opens an event link after a new account’s first-horse step', async ({ server, openPhone }) => {
  const { slug } = await createTestEvent(server, { title: 'Moorland Miles' });
  const phone = await openPhone();
  await openLink(phone, `https://rides.example/events/${slug}`);
  await phone.panel.getByLabel('Apple Account').fill(`${randomUUID()}@example.com`);
  await phone.pressControl('Continue with Apple');
  await phone.fillField('Handle', `alex_${randomUUID().slice(0, 8)}`);
  await phone.pressControl('Continue');

  await phone.pressControl('Skip');

  await expect(phone.getControl('Moorland Miles', 'heading')).toBeVisible();
});
