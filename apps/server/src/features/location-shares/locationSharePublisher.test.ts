import { randomUUID } from 'node:crypto';
import {
  LocationSharePublisher,
  type LocationShareState,
  type SharedRecording,
} from '@ride/client/location-shares/LocationSharePublisher';
import { buildLocationSnapshot } from '@ride/core/test/buildLocationSnapshot';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { expect, it } from 'vitest';
import { createRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

async function startSharing() {
  const rider = await createRider(server);
  const sessionId = randomUUID();
  const phone: { recording: SharedRecording | null; state?: LocationShareState } = {
    recording: { sessionId, buildUpdate: () => ({ status: 'live', snapshot: buildLocationSnapshot() }) },
  };
  const createPublisher = () =>
    new LocationSharePublisher({
      ...rider,
      clock: server.clock,
      getRecording: () => phone.recording,
      onChange: (state) => (phone.state = state),
    });
  const publisher = createPublisher();
  const shareId = await publisher.createShare(sessionId);
  return {
    phone,
    publisher,
    createPublisher,
    shareId,
    getPageText: async () => (await server.app.inject(`/live/${shareId}`)).body,
    setOnline: (isOnline: boolean) => {
      rider.network.send = isOnline ? fetch : () => Promise.reject(new TypeError('Network request failed'));
    },
  };
}

it('reports a link that was created offline as pending', async () => {
  const { phone, publisher, setOnline } = await startSharing();
  setOnline(false);
  await publisher.publish();
  expect(phone.state?.delivery).toBe('pending');
});

it('reports a failed update of an active link as interrupted', async () => {
  const { phone, publisher, setOnline } = await startSharing();
  await publisher.publish();
  setOnline(false);
  await publisher.publish();
  expect(phone.state?.delivery).toBe('interrupted');
});

it('continues the same link after a restart', async () => {
  const { createPublisher, getPageText } = await startSharing();
  await createPublisher().publish();
  expect(await getPageText()).toContain('On the move');
});

it('delivers the end of a ride that finished offline after a restart', async () => {
  const { phone, publisher, createPublisher, getPageText, setOnline } = await startSharing();
  await publisher.publish();
  setOnline(false);
  phone.recording = null;
  await publisher.publish();
  setOnline(true);
  await createPublisher().publish();
  expect(await getPageText()).toContain('has finished');
});

it('stops the link while the recording continues', async () => {
  const { publisher, shareId, getPageText } = await startSharing();
  await publisher.publish();
  await publisher.stopShare(shareId);
  await publisher.publish();
  expect(await getPageText()).toContain('stopped sharing');
});

it('forgets the link after 24 hours', async () => {
  const { phone, publisher } = await startSharing();
  server.clock.advanceMs(MS_PER_DAY);
  await publisher.publish();
  expect(phone.state).toMatchObject({ shareId: null, isEndPending: false });
});
