import { randomUUID } from 'node:crypto';
import { createAuthClient } from '@ride/client/api/AuthClient';
import type { TestServer } from './startTestServer';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createTestAuthClient(server: TestServer) {
  return createAuthClient(server.baseUrl, fetch);
}

/** Returns the code that arrived over SMTP. */
export async function requestCode(server: TestServer, email: string) {
  await createTestAuthClient(server).requestCode(email);
  return server.smtpSink.getLatestCode(email);
}

export async function signInWithEmail(server: TestServer, email = createEmail()) {
  return createTestAuthClient(server).signInWithCode(email, await requestCode(server, email));
}

export function getDifferentCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
