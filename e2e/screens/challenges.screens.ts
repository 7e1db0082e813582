import { createChallenge } from '@ride/client/challenges/challengeWrites';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { generateMonthlyChallenges } from '@ride/server/features/challenges/generateMonthlyChallenges';
import {
  closeWeekendChallenges,
  createHeadToHead,
  createTestEvent,
  deleteAllChallenges,
  joinSyncedChallenge,
} from '@ride/server/test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { blockRider, createFriendship } from '@ride/server/test/friendFactories';
import { captureLoadingAndError, capturePage, captureScreen } from '../support/captureScreen';
import { openChallenges, openLink } from '../support/community';
import { test } from '../support/fixtures';

const DESCRIPTION =
  'Take the long way through the woods. Ride wherever you like: every hack and every lap of the school counts.';

test.beforeEach(({ server }) => deleteAllChallenges(server));

test('challenges of a new rider', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await openChallenges(phone, 'Events');
  await captureScreen(phone, 'challenges', 'events-empty');
  await phone.pressControl('Past', 'radio');
  await captureScreen(phone, 'challenges', 'past-empty');
  await phone.pressControl('Active', 'radio');
  await captureScreen(phone, 'challenges', 'active-empty');

  await phone.pressControl('Challenge a friend');
  await phone.getText('It takes two').waitFor();
  await captureScreen(phone, 'challenge-form', 'no-friends');

  await phone.goBack();
  await phone.pressControl('Set a goal');
  await phone.pressControl('Set goal');
  await phone.getText('Enter a number.').waitFor();
  await captureScreen(phone, 'challenge-form', 'goal-invalid');

  await phone.fillField('Goal', '42,5');
  await phone.getText('My 42.5 km').waitFor();
  await captureScreen(phone, 'challenge-form', 'goal');

  await phone.pressControl('Set goal');
  await phone.getText('42.5 km to go').waitFor();
  await captureScreen(phone, 'challenge', 'personal');

  await openLink(phone, 'ridetracker://events/missing');
  await phone.getText('Event not found').waitFor();
  await captureScreen(phone, 'event', 'not-found');

  await phone.setAirplaneMode(true);
  await openLink(phone, 'ridetracker://events/not-synced');
  await phone.getText('No connection').waitFor();
  await captureScreen(phone, 'event', 'offline');
});

test('challenges while loading and after an error', async ({ server, rider, openPhone }) => {
  const { slug } = await createTestEvent(server);
  const phone = await openPhone(rider);
  await phone.getText('Record your first ride').waitFor();
  await captureLoadingAndError(phone, 'challenges', async () => {
    await phone.openTab('Community');
    await phone.pressControl('See all challenges');
  });
  await captureLoadingAndError(phone, 'event', () => openLink(phone, `ridetracker://events/${slug}`));
});

test('running challenges', async ({ server, rider, openPhone }) => {
  await generateMonthlyChallenges(server.database, server.clock.getNowMs());
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createFriendship(rider, friend);
  await createSyncedSession(rider, { distanceM: 8400 });
  await createSyncedSession(friend, { distanceM: 6900 });
  await joinSyncedChallenge(friend, await createHeadToHead(rider, friend));
  await joinSyncedChallenge(rider, (await createTestEvent(server, { description: DESCRIPTION })).challengeId);
  const summerDates = { startsOn: '2027-06-01', endsOn: '2027-06-30' };
  await createTestEvent(server, {
    title: 'Coast to Coast',
    targetValue: 120,
    description: DESCRIPTION,
    ...summerDates,
  });
  await createTestEvent(server, {
    title: 'Midsummer Miles',
    targetValue: 1000,
    joinOpensOn: '2027-05-25',
    ...summerDates,
  });
  const phone = await openPhone(rider);
  await openChallenges(phone);
  await phone.getText('6.9 km').waitFor();
  await captureScreen(phone, 'challenges', 'active');

  await phone.pressControl(/Head to head/);
  await phone.getText('Furthest ridden').waitFor();
  await captureScreen(phone, 'challenge', 'head-to-head');

  await phone.goBack();
  await phone.pressControl('Events', 'radio');
  await captureScreen(phone, 'challenges', 'events');

  await phone.pressControl(/^Event.*Bluebell Weekend/);
  await phone.getText('Your progress').waitFor();
  await captureScreen(phone, 'event', 'joined');

  await phone.goBack();
  await phone.pressControl(/^Event.*Coast to Coast/);
  await phone.getText(/Coming up/).waitFor();
  await captureScreen(phone, 'event', 'open');

  await phone.goBack();
  await phone.pressControl(/^Event.*Midsummer Miles/);
  await phone.getText('1,000 km').waitFor();
  await captureScreen(phone, 'event', 'not-open');

  await phone.goBack();
  await phone.pressControl('New challenge');
  await phone.pressDialogButton('Challenge a friend');
  await phone.pressControl('Jo Taylor', 'radio');
  await captureScreen(phone, 'challenge-form', 'head-to-head');

  await phone.pressControl('Send challenge');
  await phone.getText('Waiting for Jo Taylor to accept').waitFor();
  await createHeadToHead(friend, rider);
  await phone.goBack();
  await phone.pressControl('Active', 'radio');
  await phone.getText(/Jo Taylor wants to see/).waitFor();
  await captureScreen(phone, 'challenges', 'invitation');

  await phone.pressControl(/Jo Taylor wants to see/);
  await phone.getText('Furthest ridden').waitFor();
  await captureScreen(phone, 'challenge', 'invitation');
});

test('challenges in imperial units, with long names and many friends', async ({
  server,
  rider,
  openPhone,
}) => {
  await generateMonthlyChallenges(server.database, server.clock.getNowMs());
  const friend = await createRider(server, { displayName: 'Alexandra Featherstonehaugh-Montgomeries' });
  await createFriendship(rider, friend);
  for (const displayName of ['Ben', 'Cara', 'Dev', 'Elin', 'Finn', 'Gita', 'Hugo', 'Isla'])
    await createFriendship(rider, await createRider(server, { displayName }));
  await createSyncedSession(rider, { distanceM: 9990 });
  await createSyncedSession(friend, { distanceM: 16_900 });
  await joinSyncedChallenge(friend, await createHeadToHead(rider, friend));
  const title = 'The Great Northumberland and Borders Spring Pleasure Ride';
  await joinSyncedChallenge(rider, (await createTestEvent(server, { title })).challengeId);
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await openChallenges(phone);
  await phone.getText('10.5 mi').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'challenges', 'imperial-offline');

  await phone.pressControl(/^Event.*Northumberland/);
  await phone.getText('10 km (6.2 mi)').waitFor();
  await captureScreen(phone, 'event', 'imperial-offline');

  await phone.goBack();
  await phone.pressControl('New challenge');
  await phone.pressDialogButton('Challenge a friend');
  await phone.pressControl('Send challenge');
  await phone.getText('Choose a friend.').waitFor();
  await captureScreen(phone, 'challenge-form', 'many-friends-invalid');

  await phone.goBack();
  await phone.pressControl('New challenge');
  await phone.pressDialogButton('Set a personal goal');
  await phone.fillField('Goal', '5');
  await phone.pressControl('Set goal');
  await phone.getText('You rode 6.2 mi.').waitFor();
  await captureScreen(phone, 'badge', 'imperial-goal');
});

test('a goal with sessions beyond the free history', async ({ server, rider, openPhone }) => {
  const dates = { startsOn: '2027-05-01', endsOn: '2027-07-31' };
  const goal = { title: 'Summer hours', metric: 'hours', targetValue: 20, countedSessions: 'all' } as const;
  await createChallenge(rider.database, { kind: 'personal', ...goal, ...dates });
  await createSyncedSession(rider);
  server.clock.setInstant('2027-06-20T09:00:00.000Z');
  await createSyncedSession(rider, { startedAt: '2027-06-19T07:00:00.000Z', localStartDate: '2027-06-19' });
  const phone = await openPhone(rider);
  await phone.openTab('Community');
  await phone.pressControl(/^Summer hours/);
  await phone.getText('Delete goal').scrollIntoViewIfNeeded();
  await phone.getText('1 older session is stored').waitFor();
  await captureScreen(phone, 'challenge', 'locked');
});

test('badges and past challenges', async ({ server, rider, openPhone }) => {
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createFriendship(rider, friend);
  await createSyncedSession(rider, { distanceM: 10_200, horseId: await createSyncedHorse(rider) });
  await createSyncedSession(friend, { distanceM: 6900 });
  await joinSyncedChallenge(friend, await createHeadToHead(rider, friend));
  const blockedRider = await createRider(server);
  await createFriendship(rider, blockedRider);
  await createSyncedSession(blockedRider, { distanceM: 12_000 });
  await joinSyncedChallenge(blockedRider, await createHeadToHead(rider, blockedRider));
  await joinSyncedChallenge(rider, (await createTestEvent(server)).challengeId);
  await joinSyncedChallenge(
    rider,
    (await createTestEvent(server, { title: 'Moorland Miles', targetValue: 25 })).challengeId,
  );
  await closeWeekendChallenges(server);
  await blockRider(rider, blockedRider);
  const phone = await openPhone(rider);
  await phone.getText('You and Juniper rode 10.2 km.').waitFor();
  await captureScreen(phone, 'badge', 'event');

  await phone.pressControl('Done');
  await phone.getText('You won').waitFor();
  await captureScreen(phone, 'badge', 'head-to-head');

  await phone.pressControl('Done');
  await openChallenges(phone, 'Past');
  await phone.getText('6.9 km').waitFor();
  await captureScreen(phone, 'challenges', 'past');

  await phone.pressControl(/The other rider won/);
  await phone.getText('Head to head · Ended').waitFor();
  await captureScreen(phone, 'challenge', 'unnamed-opponent');

  await phone.goBack();
  await phone.pressControl(/^Event.*Moorland Miles/);
  await phone.getText('Your result').waitFor();
  await captureScreen(phone, 'event', 'past');
});

test('public event page', async ({ server, page }) => {
  const { slug } = await createTestEvent(server, { description: DESCRIPTION });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${server.baseUrl}/events/${slug}`);
  await capturePage(page, 'event-page', 'open');

  server.clock.setInstant('2027-05-18T09:00:00.000Z');
  await page.reload();
  await capturePage(page, 'event-page', 'ended');
  server.clock.setInstant(TEST_INSTANT);

  await page.goto(`${server.baseUrl}/events/missing`);
  await capturePage(page, 'event-page', 'not-found');
});
