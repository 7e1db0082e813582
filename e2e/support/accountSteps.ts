import type { TestServer } from '@ride/server/test/startTestServer';
import type { Phone } from './Phone';

/** User fields for a rider whose trial ended before the test server's date. */
export const EXPIRED_TRIAL = { trialEndsAt: '2027-05-01T09:00:00.000Z' };

export async function signInWithCode(phone: Phone, server: TestServer, email: string) {
  await phone.pressControl('Continue with email');
  await phone.fillField('Email', email);
  await phone.pressControl('Send code');
  await phone.getText('Check your email').waitFor();
  await phone.fillField('Code', server.smtpSink.getLatestCode(email));
}

export async function signOut(phone: Phone) {
  await phone.pressControl('Settings');
  await phone.pressControl('Sign out');
  await phone.pressDialogButton('Sign out');
}

export async function openPremium(phone: Phone) {
  await phone.pressControl('Settings');
  await phone.pressControl(/^Premium\./);
}
