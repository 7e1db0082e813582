import { listChallenges } from '@ride/client/challenges/challengeQueries';
import { challenges } from '@ride/client/challenges/challengeSchema';
import { createChallenge } from '@ride/client/challenges/challengeWrites';
import { storeResponse } from '@ride/client/responses/responseCache';
import { createSession } from '@ride/client/sessions/sessionWrites';
import { CHALLENGE_DEFAULTS } from '@ride/core/challenges/challenge';
import { buildSessionFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { act, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openGoalForm(signedIn: Awaited<ReturnType<typeof createSignedInDevice>>) {
  renderApp(signedIn.device);
  await pressControl('Community', 'tab');
  await pressControl(/^Set a goal/);
}

it('stores a goal in miles as kilometers', async () => {
  const signedIn = await createSignedInDevice();
  signedIn.device.locale = { languageTag: 'en-US', usesMetricSystem: false };
  await openGoalForm(signedIn);

  await fillField('Goal', '50');
  await pressControl('Set goal');

  await screen.findByText('50.0 mi to go');
  expect(await listChallenges(signedIn.database)).toMatchObject([
    { title: 'My 50 mi', targetValue: expect.closeTo(80.4672) },
  ]);
});

it.each([
  ['Goal', '0', 'Enter a goal of at least 0.1.'],
  ['Last day', '2027-05-13', 'Choose today or a later day.'],
  ['First day', '2027-07-01', 'The last day can’t be before the first.'],
  ['Last day', '2028-07-01', 'A challenge can last a year at most.'],
])('with %s %s shows "%s"', async (label, text, expectedMessage) => {
  await openGoalForm(await createSignedInDevice());
  await fillField('Goal', '50');

  await fillField(label, text);
  await pressControl('Set goal');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('clears the error of the last day when the first day is corrected', async () => {
  await openGoalForm(await createSignedInDevice());
  await fillField('Goal', '50');
  await fillField('First day', '2027-07-01');
  await pressControl('Set goal');
  await screen.findByText('The last day can’t be before the first.');

  await fillField('First day', '2027-06-01');

  await waitFor(() =>
    expect(screen.queryByText('The last day can’t be before the first.')).not.toBeOnTheScreen(),
  );
});

describe('a launch from an event link', () => {
  async function createLinkedDevice() {
    const { device, database } = await createSignedInDevice();
    await database.orm.insert(challenges).values({
      ...CHALLENGE_DEFAULTS,
      id: createUuid(),
      kind: 'event',
      slug: 'moorland',
      title: 'Moorland Miles',
      metric: 'distance_km',
      targetValue: 25,
      startsOn: '2027-05-14',
      endsOn: '2027-05-16',
    });
    device.links.initialUrl = 'https://rides.example/events/moorland';
    return device;
  }

  it('opens the event', async () => {
    renderApp(await createLinkedDevice());

    expect(await screen.findByRole('heading', { name: 'Moorland Miles' })).toBeOnTheScreen();
  });

  it('asks for a connection when the event is not on the phone', async () => {
    const device = await createLinkedDevice();
    device.links.initialUrl = 'https://rides.example/events/coast';

    renderApp(device);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

it('defers a badge until the app is in the foreground', async () => {
  const { device, database } = await createSignedInDevice();
  await createSession(database, { ...buildSessionFields(), id: createUuid() }, []);
  await createChallenge(database, {
    kind: 'personal',
    title: 'First ride',
    metric: 'ride_count',
    targetValue: 1,
    countedSessions: 'rides',
    startsOn: '2027-05-14',
    endsOn: '2027-05-16',
  });
  device.appLifecycle.setInForeground(false);
  renderApp(device);
  await screen.findByText('Morning ride');
  expect(screen.queryByText('Challenge complete')).toBeNull();

  act(() => device.appLifecycle.setInForeground(true));

  expect(await screen.findByText('You completed 1 ride.')).toBeOnTheScreen();
});

const buildRider = (displayName: string) => ({
  id: createUuid(),
  handle: displayName.toLowerCase(),
  displayName,
});

it('finds a ninth friend for a head-to-head by name', async () => {
  const { device, database } = await createSignedInDevice();
  const friends = ['Ann', 'Ben', 'Cara', 'Dev', 'Elin', 'Finn', 'Gita', 'Hugo', 'Isla'].map(buildRider);
  const body = { friends, incomingRequests: [], outgoingRequests: [], blockedRiders: [] };
  await storeResponse(database, 'relationships', { body, fetchedAt: TEST_INSTANT });
  renderApp(device);
  await pressControl('Community', 'tab');
  await pressControl('See all challenges');
  await pressControl('Challenge a friend');

  await fillField('Search your friends', 'isl');

  expect(await screen.findByRole('radio', { name: 'Isla' })).toBeOnTheScreen();
});

it('blocks the chosen rider when the feed changes behind the confirmation', async () => {
  const [chosenRider, otherRider] = [buildRider('Jo'), buildRider('Tom')];
  const buildFeedPage = (rider: typeof chosenRider) => ({
    nextCursor: null,
    items: [
      {
        id: rider.id,
        rider,
        type: 'milestone',
        milestone: { kind: 'horse_level', level: 2 },
        occurredAt: TEST_INSTANT,
        horseName: `Horse of ${rider.displayName}`,
        reactionCount: 0,
        hasReacted: false,
      },
    ],
  });
  const { device, database } = await createSignedInDevice();
  await storeResponse(database, 'feed', { body: buildFeedPage(chosenRider), fetchedAt: TEST_INSTANT });
  const requestedUrls: string[] = [];
  device.networkMonitor.send = (url) => {
    requestedUrls.push(url);
    if (url.endsWith('/v1/feed')) return Promise.resolve(Response.json(buildFeedPage(otherRider)));
    return url.includes('/v1/blocks/')
      ? Promise.resolve(Response.json({}))
      : Promise.reject(new TypeError(`no response for ${url}`));
  };
  renderApp(device);
  await pressControl('Community', 'tab');
  await pressControl('Options for Jo');
  await pressControl('Block rider');
  act(() => device.networkMonitor.setOnline(true));
  await screen.findByText('Horse of Tom reached level 2', { includeHiddenElements: true });

  await pressControl('Block');

  await waitFor(() => expect(requestedUrls).toContain(`http://127.0.0.1/v1/blocks/${chosenRider.id}`));
});
