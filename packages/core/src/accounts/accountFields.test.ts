import { expect, it } from 'vitest';
import { emailSchema, profileSchema, suggestHandle } from './accountFields';

it.each([
  [' Maya.Reed@Example.COM ', 'maya.reed@example.com'],
  ["o'neill+rides@example.co.uk", "o'neill+rides@example.co.uk"],
])('normalizes the email %j', (email, expectedEmail) => {
  expect(emailSchema.parse(email)).toBe(expectedEmail);
});

it.each(['', 'maya', 'maya@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'rejects the email %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it.each(['ab', 'a'.repeat(25), 'maya reed', 'zoë'])('rejects the handle %j', (handle) => {
  expect(profileSchema.safeParse({ displayName: 'Maya', handle }).success).toBe(false);
});

it.each([
  ['Zoë O’Neill', 'zoe_oneill'],
  ['  Maya   Reed ', 'maya_reed'],
  ['山田', ''],
])('suggests a handle for %j', (displayName, expectedHandle) => {
  expect(suggestHandle(displayName)).toBe(expectedHandle);
});
