import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createDevelopmentCa } from '../../dev/createDevelopmentCa';
import { parseConfiguration } from './parseConfiguration';

const directory = await mkdtemp(join(tmpdir(), 'ride-configuration-'));
afterAll(() => rm(directory, { recursive: true }));

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://ride@database.example/ride',
  PUBLIC_URL: 'https://rides.example/',
  STORAGE_DIRECTORY: directory,
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://ride:secret@mail.example',
  MAIL_FROM: 'Rides <no-reply@rides.example>',
  OPERATOR_NAME: 'Example Riding Ltd',
  OPERATOR_EMAIL: 'support@rides.example',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_BUNDLE_ID: 'com.example.rides',
  APPLE_APP_ID: '1234567890',
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_KEY_FILE: join(directory, 'key.p8'),
  APPLE_ROOT_CERTIFICATE_FILES: join(directory, 'root.cer'),
};

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
await writeFile(
  REQUIRED_VARIABLES.APPLE_SIGN_IN_KEY_FILE,
  privateKey.export({ type: 'pkcs8', format: 'pem' }),
);
await writeFile(
  REQUIRED_VARIABLES.APPLE_ROOT_CERTIFICATE_FILES,
  (await createDevelopmentCa()).rootCertificate,
);

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfiguration(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: [],
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfiguration(REQUIRED_VARIABLES).PUBLIC_URL).toBe('https://rides.example');
});

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(() => parseConfiguration({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['TOKEN_SECRET', 'short'],
  ['PUBLIC_URL', 'http://rides.example'],
  ['SMTP_URL', 'mail.example'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, proxy'],
  ['STORAGE_DIRECTORY', join(directory, 'missing')],
  ['APPLE_SIGN_IN_KEY_FILE', join(directory, 'root.cer')],
  ['APPLE_ROOT_CERTIFICATE_FILES', join(directory, 'key.p8')],
])('names %s when its value is invalid', (name, value) => {
  expect(() => parseConfiguration({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});
