import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const requiredText = z.string({ error: 'is required' });
const createUrlSchema = (protocol: RegExp, description: string) =>
  requiredText.pipe(z.url({ protocol, error: `must be ${description}` }));
const splitList = (text: string) => text.split(',').map((item) => item.trim());

/** A path, replaced by what `read` returns for it. */
function createPathSchema<Value>(read: (path: string) => Value) {
  return requiredText
    .superRefine((path, context) => {
      try {
        read(path);
      } catch (error) {
        context.addIssue(`cannot use ${path}: ${String(error)}`);
      }
    })
    .transform(read);
}

function resolveWritableDirectory(path: string): string {
  accessSync(path, constants.W_OK);
  return resolve(path);
}

const configurationSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
    )
    .default([]),
  MAX_SIGN_IN_REQUESTS_PER_CLIENT: z.coerce.number().pipe(z.int32().positive()).default(100),
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: createUrlSchema(/^https$/, 'an https:// URL').transform((url) => new URL(url).origin),
  STORAGE_DIRECTORY: createPathSchema(resolveWritableDirectory),
  TOKEN_SECRET: requiredText.min(
    MIN_TOKEN_SECRET_LENGTH,
    `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: requiredText.includes('@', 'must contain an email address'),
  OPERATOR_NAME: requiredText,
  OPERATOR_EMAIL: requiredText.pipe(z.email('must be an email address')),
  APPLE_TEAM_ID: requiredText,
  APPLE_BUNDLE_ID: requiredText,
  APPLE_APP_ID: requiredText.regex(/^\d+$/, 'must be the numeric Apple ID of the app').transform(Number),
  APPLE_SIGN_IN_KEY_ID: requiredText,
  APPLE_SIGN_IN_KEY_FILE: createPathSchema((path) => createPrivateKey(readFileSync(path))),
  APPLE_ROOT_CERTIFICATE_FILES: createPathSchema((paths) =>
    splitList(paths).map((path) => new X509Certificate(readFileSync(path)).raw),
  ),
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configurationSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration (see docs/deployment.md):\n${lines.join('\n')}`);
}
