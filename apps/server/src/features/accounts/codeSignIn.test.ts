import { inArray } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished } from 'vitest';
import { SmtpSink } from '../../../dev/SmtpSink';
import { createRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import {
  createEmail,
  createTestAuthClient,
  getDifferentCode,
  requestCode,
  signInWithEmail,
} from '../../../test/signInRequests';
import { createApp } from '../../app';
import { enqueueJob } from '../../jobs/Job';
import { createSmtpMailer } from '../../mail/Mailer';
import { signInCodes } from './accountSchema';
import { sendSignInCode } from './codeSignIn';

const server = await setUpTestServer();
const authClient = createTestAuthClient(server);

afterEach(() => {
  server.smtpSink.failureStatus = null;
});

function repeatRequest(requestCount: number, send: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: requestCount }, send));
}

it('creates an account with a 14-day trial and no profile', async () => {
  const { account } = await signInWithEmail(server);

  expect(account).toMatchObject({
    handle: null,
    trialEndsAt: '2027-05-28T09:00:00.000Z',
    premiumUntil: null,
  });
});

it('signs in to the existing account whatever the case of the address', async () => {
  const { account } = (await createRider(server)).credentials;
  const code = await requestCode(server, account.email);

  const credentials = await authClient.signInWithCode(` ${account.email.toUpperCase()}`, code);

  expect(credentials.account.id).toBe(account.id);
});

it('does not restart the trial at a later sign-in', async () => {
  const { account } = await signInWithEmail(server);
  server.clock.setInstant('2027-07-01T09:00:00.000Z');

  const credentials = await signInWithEmail(server, account.email);

  expect(credentials.account.trialEndsAt).toBe('2027-05-28T09:00:00.000Z');
});

it('does not store the code', async () => {
  const code = await requestCode(server, createEmail());

  const rows = await server.database.select().from(signInCodes);

  expect(rows.flatMap(Object.values)).not.toContain(code);
});

it('accepts a code once among concurrent requests', async () => {
  const email = createEmail();
  const code = await requestCode(server, email);

  const results = await repeatRequest(3, () => authClient.signInWithCode(email, code));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

it('rejects a wrong code', async () => {
  const email = createEmail();
  const code = await requestCode(server, email);

  await expect(authClient.signInWithCode(email, getDifferentCode(code))).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

it('accepts a new code after the previous one has expired', async () => {
  const email = createEmail();
  await requestCode(server, email);
  server.clock.setInstant('2027-05-14T09:10:00.000Z');

  await expect(signInWithEmail(server, email)).resolves.toMatchObject({ account: { email } });
});

it('deletes only the expired codes in the hourly job', async () => {
  const emails = [createEmail(), createEmail()] as const;
  await requestCode(server, emails[0]);
  server.clock.setInstant('2027-05-14T09:10:00.000Z');
  await requestCode(server, emails[1]);

  await enqueueJob(server.database, 'deleteExpiredSignInRows', {});
  await server.runJobs();

  const rows = await server.database.select().from(signInCodes).where(inArray(signInCodes.email, emails));
  expect(rows).toMatchObject([{ email: emails[1] }]);
});

it('rejects a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(server, email);
  server.clock.setInstant('2027-05-14T09:10:00.000Z');

  await expect(authClient.signInWithCode(email, code)).rejects.toMatchObject({ code: 'expired_code' });
});

it.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong attempts the right code is %s', async (attemptCount, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(server, email);
  await repeatRequest(attemptCount, () => authClient.signInWithCode(email, getDifferentCode(code)));

  const [result] = await Promise.allSettled([authClient.signInWithCode(email, code)]);

  expect(result.status).toBe(expectedStatus);
});

it('returns 429 for the sixth code to one address within an hour', async () => {
  const email = createEmail();
  await repeatRequest(5, () => authClient.requestCode(email));

  await expect(authClient.requestCode(email)).rejects.toMatchObject({ statusCode: 429 });
});

it('sends codes again when the hour has passed', async () => {
  const email = createEmail();
  await repeatRequest(6, () => authClient.requestCode(email));
  server.clock.setInstant('2027-05-14T10:00:00.000Z');

  await expect(signInWithEmail(server, email)).resolves.toMatchObject({ account: { email } });
});

it('limits each client separately, and an IPv6 network as one client', async () => {
  const app = await createApp({ ...server.dependencies, maxSignInRequestsPerClient: 1 });
  onTestFinished(() => app.close());
  const statusCodes = [];

  for (const remoteAddress of ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1']) {
    const response = await app.inject({
      method: 'POST',
      url: '/v1/auth/codes',
      remoteAddress,
      body: { email: createEmail() },
    });
    statusCodes.push(response.statusCode);
  }

  expect(statusCodes).toEqual([200, 429, 200]);
});

it.each([
  [451, 'mail_unavailable'],
  [550, 'email_rejected'],
])('reports SMTP status %i as %s', async (failureStatus, expectedCode) => {
  server.smtpSink.failureStatus = failureStatus;

  await expect(sendSignInCode(server.dependencies, createEmail())).rejects.toMatchObject({
    code: expectedCode,
  });
});

it('reports a stopped SMTP server as mail_unavailable', async () => {
  const smtpSink = new SmtpSink();
  const mailer = createSmtpMailer(await smtpSink.listen(), 'no-reply@example.com');
  await smtpSink.close();

  await expect(mailer.sendMail({ to: createEmail(), subject: 'Code', text: 'Code' })).rejects.toMatchObject({
    code: 'mail_unavailable',
  });
});

it('does not count requests during an SMTP outage toward the limit', async () => {
  const email = createEmail();
  server.smtpSink.failureStatus = 451;
  await repeatRequest(5, () => sendSignInCode(server.dependencies, email));
  server.smtpSink.failureStatus = null;

  await expect(signInWithEmail(server, email)).resolves.toMatchObject({ account: { email } });
});
