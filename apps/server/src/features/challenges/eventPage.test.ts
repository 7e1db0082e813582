import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createTestEvent, joinSyncedChallenge } from '../../../test/challengeFactories';
import { createRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

const getPath = (url: string) => server.app.inject({ url });

it('has Open Graph tags with public URLs', async () => {
  const { slug } = await createTestEvent(server);

  const { body } = await getPath(`/events/${slug}`);

  expect(body).toContain('<meta property="og:title" content="Bluebell Weekend"/>');
  expect(body).toContain(
    `<meta property="og:image" content="https://rides.example/events/${slug}/image.png"/>`,
  );
});

it('links to the app', async () => {
  const { slug } = await createTestEvent(server);

  expect((await getPath(`/events/${slug}`)).body).toContain(`href="ridetracker://events/${slug}"`);
});

it('links to the app’s page in the App Store', async () => {
  const { slug } = await createTestEvent(server);

  expect((await getPath(`/events/${slug}`)).body).toContain('href="https://apps.apple.com/app/id1"');
});

it('escapes the title and the description', async () => {
  const { slug } = await createTestEvent(server, { title: '<script>"&', description: '<script>' });

  const { body } = await getPath(`/events/${slug}`);

  expect(body).toContain('<h1>&lt;script&gt;&quot;&amp;</h1>');
  expect(body).not.toContain('<script>');
});

it('counts a participant without naming them', async () => {
  const { slug, challengeId } = await createTestEvent(server);
  const rider = await createRider(server, { displayName: 'Priya Shah' });
  await joinSyncedChallenge(rider, challengeId);

  const { body } = await getPath(`/events/${slug}`);

  expect(body).toContain('<strong>1</strong>');
  expect(body).not.toMatch(new RegExp(`Priya|${rider.handle}|${rider.userId}`));
});

it.each([
  ['2027-05-01T09:00:00.000Z', 'Joining opens on 7 May 2027'],
  ['2027-05-08T09:00:00.000Z', 'Open to join'],
  ['2027-05-15T09:00:00.000Z', 'Happening now'],
  ['2027-05-18T09:00:00.000Z', 'This event has ended'],
])('at %s says "%s"', async (instant, expectedText) => {
  const { slug } = await createTestEvent(server, { joinOpensOn: '2027-05-07' });
  server.clock.setInstant(instant);

  expect((await getPath(`/events/${slug}`)).body).toContain(expectedText);
});

it.each(['/events/missing', '/events/%00', '/events/missing/image.png'])(
  'returns the not-found page for %s',
  async (url) => {
    expect(await getPath(url)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('Event not found'),
    });
  },
);

it('serves a PNG of 1200 by 630 pixels', async () => {
  const { slug } = await createTestEvent(server);

  const { rawPayload } = await getPath(`/events/${slug}/image.png`);

  expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
});

it('associates event links with the app', async () => {
  const { teamId, bundleId } = server.dependencies.apple;

  const response = await getPath('/.well-known/apple-app-site-association');

  expect(response.json()).toMatchObject({
    applinks: { details: [{ appIDs: [`${teamId}.${bundleId}`], components: [{ '/': '/events/*' }] }] },
  });
});
