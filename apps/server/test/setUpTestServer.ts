import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './startTestServer';

/** One server for the calling test file: `const server = await setUpTestServer()`. Tests create their own users. */
export async function setUpTestServer() {
  const server = await startTestServer();
  beforeEach(() => server.clock.setInstant(TEST_INSTANT));
  afterAll(() => server.close());
  return server;
}
