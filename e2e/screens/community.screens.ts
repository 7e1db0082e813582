import { createSession } from '@ride/client/sessions/sessionWrites';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import { generateMonthlyChallenges } from '@ride/server/features/challenges/generateMonthlyChallenges';
import {
  createTestEvent,
  deleteAllChallenges,
  joinSyncedChallenge,
} from '@ride/server/test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { reactToNewestItem } from '@ride/server/test/feedRequests';
import { createFriendship, sendFriendRequest } from '@ride/server/test/friendFactories';
import { captureScreen } from '../support/captureScreen';
import { setServerFault } from '../support/community';
import { test } from '../support/fixtures';

test.beforeEach(({ server }) => deleteAllChallenges(server));

test('community and friends of a new rider', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.getText('Better together').waitFor();
  await captureScreen(phone, 'community', 'empty');

  await phone.pressControl('Friends');
  await phone.getText('Find your riding friends').waitFor();
  await captureScreen(phone, 'friends', 'empty');

  await phone.fillField('Search by handle', 'nobody');
  await phone.getText('No rider found').waitFor();
  await captureScreen(phone, 'friends', 'no-result');

  await phone.setAirplaneMode(true);
  await phone.fillField('Search by handle', 'somebody');
  await phone.getText('No connection').waitFor();
  await captureScreen(phone, 'friends', 'search-offline');
});

for (const [stateName, fault, expectedRole, expectedName] of [
  ['loading', 'stalled', 'progressbar', 'Loading'],
  ['error', 'unreachable', 'button', 'Try again'],
] as const) {
  test(`requests without a stored response: ${stateName}`, async ({ rider, openPhone }) => {
    const phone = await openPhone(rider);
    async function captureState(screenName: string) {
      await phone.getControl(expectedName, expectedRole).last().waitFor();
      await captureScreen(phone, screenName, stateName);
    }
    await phone.getText('Record your first ride').waitFor();
    await setServerFault(phone, fault);
    await phone.pressControl('Settings');
    await phone.pressControl(/^Blocked riders/);
    await captureState('blocked-riders');

    await phone.goBack();
    await phone.goBack();
    await phone.openTab('Community');
    await phone.getText('Set a goal').waitFor();
    await captureState('community');

    await phone.pressControl('Friends');
    await phone.getText('Search by handle').waitFor();
    await captureState('friends');

    await phone.goBack();
    await phone.pressControl('See all challenges');
    await phone.pressControl('Challenge a friend');
    await phone.getText('New head-to-head').waitFor();
    await captureState('challenge-form');
  });
}

test('feed in imperial units, with long names, while the server is unreachable', async ({
  server,
  rider,
  openPhone,
}) => {
  const friend = await createRider(server, { displayName: 'Alexandra Featherstonehaugh-Montgomeries' });
  await createFriendship(rider, friend);
  const horseId = await createSyncedHorse(friend, { name: 'Ballinasloe Midnight Serenade the Second' });
  await createSyncedSession(friend, {
    source: 'manual',
    distanceM: 98_000,
    startedAt: '2027-04-01T07:00:00.000Z',
  });
  await createSyncedSession(friend, { horseId });
  await server.runJobs();
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.openTab('Community');
  await phone.getText('Passed 100 km (62.1 mi) in the saddle').waitFor();
  await setServerFault(phone, 'unreachable');
  await phone.returnToForeground();
  await phone.getText(/^Can’t reach the server/).waitFor();
  await captureScreen(phone, 'community', 'imperial-unreachable');
});

test('feed', async ({ server, rider, openPhone }) => {
  await generateMonthlyChallenges(server.database, server.clock.getNowMs());
  const { challengeId } = await createTestEvent(server);
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createFriendship(rider, friend);
  await joinSyncedChallenge(rider, challengeId);
  await createSyncedSession(rider, { startedAt: '2027-05-14T04:00:00.000Z', distanceM: 8400 });
  await reactToNewestItem(friend);
  const horseId = await createSyncedHorse(friend, { name: 'Pepper' });
  await createSyncedSession(friend, {
    horseId,
    source: 'manual',
    movingSec: 59_000,
    startedAt: '2027-04-01T07:00:00.000Z',
  });
  const { session, points } = simulateSession(
    { script: 'hack', seed: 82, durationSec: 5400, startedAt: '2027-05-14T05:20:00.000Z' },
    { horseId, isRouteShared: true },
  );
  await createSession(friend.database, session, points);
  await joinSyncedChallenge(friend, challengeId);
  server.clock.setInstant('2027-05-14T06:45:00.000Z');
  await server.runJobs();
  server.clock.setInstant('2027-05-14T09:00:00.000Z');
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.getText(/^Rode Pepper/).waitFor();
  await captureScreen(phone, 'community', 'populated');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'community', 'offline');

  await phone.setAirplaneMode(false);
  await phone
    .getControl(/^Well ridden/, 'checkbox')
    .nth(1)
    .click();
  await phone.getText(/^Rode Pepper/).hover();
  await phone.page.mouse.wheel(0, 4000);
  await phone.getText(/said “Well ridden”/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'community', 'achievements');
});

test('friends, reporting and blocking', async ({ server, rider, openPhone }) => {
  const createNamedRider = (handle: string, displayName: string) =>
    createRider(server, { handle, displayName });
  await createFriendship(rider, await createNamedRider('jt_eventing', 'Jo Taylor'));
  await createFriendship(
    rider,
    await createNamedRider('alexandra_and_montgomery', 'Alexandra Featherstonehaugh-Smith'),
  );
  await sendFriendRequest(await createNamedRider('tom_and_flint', 'Tom Ellis'), rider);
  await sendFriendRequest(rider, await createNamedRider('alba_rides', 'Alba Ruiz'));
  await createNamedRider('ali_showjumps', 'Ali Demir');
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.getText('1 friend request').waitFor();
  await captureScreen(phone, 'community', 'friend-request');

  await phone.pressControl('View');
  await phone.getText('Your friends').waitFor();
  await captureScreen(phone, 'friends', 'populated');

  await phone.fillField('Search by handle', 'al');
  await phone.getText('Ali Demir').waitFor();
  await captureScreen(phone, 'friends', 'search');

  await phone.pressControl('Options for Ali Demir');
  await phone.pressDialogButton('Report rider');
  await phone.pressControl('Send report');
  await phone.getText('Choose a reason.').waitFor();
  await captureScreen(phone, 'report', 'invalid');

  await phone.pressControl('Spam or cheating', 'radio');
  await phone.pressControl('Send report');
  await phone.pressDialogButton('OK');
  await phone.pressControl('Options for Ali Demir');
  await phone.pressDialogButton('Block rider');
  await phone.pressDialogButton('Block');
  await phone.getText('Ali Demir').waitFor({ state: 'detached' });
  await phone.goBack();
  await phone.openTab('Timeline');
  await phone.pressControl('Settings');
  await phone.pressControl(/^Blocked riders/);
  await phone.getControl('Unblock Ali Demir').waitFor();
  await captureScreen(phone, 'blocked-riders', 'populated');

  await phone.pressControl('Unblock Ali Demir');
  await phone.getText('No one is blocked').waitFor();
  await captureScreen(phone, 'blocked-riders', 'empty');
});
