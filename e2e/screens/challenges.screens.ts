import { generateMonthlyChallenges } from '@ride/server/features/challenges/generateMonthlyChallenges';
import {
  closeWeekendChallenges,
  createHeadToHead,
  createTestEvent,
  deleteAllChallenges,
  joinSyncedChallenge,
} from '@ride/server/test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { createFriendship } from '@ride/server/test/friendFactories';
import { capturePage, captureScreen } from '../support/captureScreen';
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
  await phone.pressControl('Set goal');
  await phone.getText('42.5 km to go').waitFor();
  await captureScreen(phone, 'challenge', 'personal');

  await openLink(phone, 'ridetracker://events/missing');
  await phone.getText('Event not found').waitFor();
  await captureScreen(phone, 'event', 'not-found');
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
  await phone.pressControl('New challenge');
  await phone.pressDialogButton('Challenge a friend');
  await phone.pressControl('Jo Taylor', 'radio');
  await captureScreen(phone, 'challenge-form', 'head-to-head');

  await phone.pressControl('Send challenge');
  await phone.getText('Waiting for Jo Taylor to accept').waitFor();
  await createHeadToHead(friend, rider);
  await phone.goBack();
  await phone.pressControl('Active', 'radio');
  await phone.getText(/Jo Taylor has challenged you/).waitFor();
  await captureScreen(phone, 'challenges', 'invitation');
});

test('badges and past challenges', async ({ server, rider, openPhone }) => {
  const friend = await createRider(server, { displayName: 'Jo Taylor' });
  await createFriendship(rider, friend);
  await createSyncedSession(rider, { distanceM: 10_200, horseId: await createSyncedHorse(rider) });
  await createSyncedSession(friend, { distanceM: 6900 });
  await joinSyncedChallenge(friend, await createHeadToHead(rider, friend));
  await joinSyncedChallenge(rider, (await createTestEvent(server)).challengeId);
  await joinSyncedChallenge(
    rider,
    (await createTestEvent(server, { title: 'Moorland Miles', targetValue: 25 })).challengeId,
  );
  await closeWeekendChallenges(server);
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
});

test('public event page', async ({ server, page }) => {
  const { slug } = await createTestEvent(server, { description: DESCRIPTION });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${server.baseUrl}/events/${slug}`);
  await capturePage(page, 'event-page', 'open');

  await page.goto(`${server.baseUrl}/events/missing`);
  await capturePage(page, 'event-page', 'not-found');
});
