import { reportRiderRoute } from '@ride/core/friends/friendRoutes';
import { expect, it } from 'vitest';
import { closeWeekendChallenges, createTestEvent } from '../../../test/challengeFactories';
import { createStrangers } from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { findEvent } from '../challenges/eventService';
import { runAdminCommand } from './runAdminCommand';

const server = await setUpTestServer();
const EVENT_OPTIONS = '--title Bluebell --distanceKm 12.5 --startsOn 2027-05-14 --endsOn 2027-05-16';

const runCommand = (commandLine: string) => runAdminCommand(server.database, commandLine.split(' '));

it('creates an event', async () => {
  await runCommand(`create-event bluebell ${EVENT_OPTIONS}`);

  expect(await runCommand('list-events')).toContain(
    '{"slug":"bluebell","title":"Bluebell","distanceKm":12.5,"startsOn":"2027-05-14","endsOn":"2027-05-16","joinOpensOn":null,"isClosed":false}',
  );
});

it('changes only the given fields of an event', async () => {
  const { slug } = await createTestEvent(server, { description: 'Through the woods' });

  await runCommand(`edit-event ${slug} --distanceKm 15`);

  expect(await findEvent(server.database, slug)).toMatchObject({
    targetValue: 15,
    description: 'Through the woods',
  });
});

it('rejects a slug that exists', async () => {
  const { slug } = await createTestEvent(server);

  await expect(runCommand(`create-event ${slug} ${EVENT_OPTIONS}`)).rejects.toThrow('already exists');
});

it('rejects a change to a closed event', async () => {
  const { slug } = await createTestEvent(server);
  await closeWeekendChallenges(server);

  await expect(runCommand(`edit-event ${slug} --distanceKm 15`)).rejects.toThrow('is closed');
});

it.each([
  [`create-event Blue_bell ${EVENT_OPTIONS}`, 'SLUG: '],
  [`create-event a ${EVENT_OPTIONS} --endsOn 2027-05-13`, '--endsOn: '],
  [`create-event a ${EVENT_OPTIONS} --joinOpensOn 2027-05-17`, '--joinOpensOn: '],
  [`create-event a ${EVENT_OPTIONS} --distanceKm ten`, '--distanceKm: '],
  [`create-event a ${EVENT_OPTIONS} --distanceKm 1,000`, '--distanceKm: '],
  ['create-event a --distanceKm 10', '--title: '],
  ['edit-event missing --title Bluebell', 'no event has slug missing'],
  ['delete-event', 'usage'],
])('rejects "%s" with a message that has "%s"', async (commandLine, expectedText) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedText);
});

it('lists a report on one line, with control characters escaped', async () => {
  const { rider, other } = await createStrangers(server);
  await rider.apiClient.request(reportRiderRoute, {
    body: { riderId: other.userId, feedItemId: null, reason: 'spam', details: 'a\n\u001b[2Jb' },
  });

  const lines = await runCommand('list-reports');

  expect(lines).toEqual([
    `{"createdAt":"2027-05-14T09:00:00.000Z","reason":"spam","reporterHandle":"${rider.handle}","riderHandle":"${other.handle}","riderId":"${other.userId}","feedItemId":null,"details":"a\\n\\u001b[2Jb"}`,
  ]);
});
