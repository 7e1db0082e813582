import { z } from 'zod';
import { createTextSchema } from '../validation/commonSchemas';

// Forms and routes share these schemas. Forms show the messages, so they are in riders' words.

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 50;
const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 24;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'That email address is too long.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an email address like name@example.com.' }))
  .refine((email) => /@.+\./.test(email), 'Enter an email address like name@example.com.');

export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .pipe(passwordSchema);

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name.'),
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z0-9_]*$/, 'Use only the letters a to z, numbers and underscores.')
    .min(MIN_HANDLE_LENGTH, `Use at least ${MIN_HANDLE_LENGTH} characters.`)
    .max(MAX_HANDLE_LENGTH, `Use at most ${MAX_HANDLE_LENGTH} characters.`),
});
export type Profile = z.infer<typeof profileSchema>;

export const refreshTokenSchema = z.string().max(256);

/** The result of Apple's sign-in sheet. */
export const appleCredentialSchema = z.object({
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
  /** The identity token holds this value's SHA-256. */
  nonce: z.string().max(256),
  /** Apple supplies the name only on the first authorization. */
  fullName: createTextSchema(1024).nullable(),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

/** "Zoë O’Neill" gives "zoe_oneill". The result can be shorter than a valid handle. */
export function suggestHandle(displayName: string): string {
  return displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, '')
    .trim()
    .replace(/\s+/g, '_')
    .slice(0, MAX_HANDLE_LENGTH);
}
