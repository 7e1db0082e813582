import { isAppleCancellation, toAppleCredential } from './appleSignInMapping';

const RESPONSE = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce', fullName: null };

it.each([
  [{ givenName: 'Maya', familyName: 'Reed' }, 'Maya Reed'],
  [{ givenName: 'Maya', familyName: null }, 'Maya'],
  [{ givenName: null, familyName: null }, null],
])('maps the name %j to %j', (fullName, expectedName) => {
  expect(toAppleCredential({ ...RESPONSE, fullName }).fullName).toBe(expectedName);
});

it('throws for a response without an identity token', () => {
  expect(() => toAppleCredential({ ...RESPONSE, identityToken: null })).toThrow('identityToken');
});

it.each([
  ['1001', true],
  ['1000', false],
])('treats error code %s as a cancellation: %s', (code, isExpected) => {
  expect(isAppleCancellation(Object.assign(new Error(), { code }))).toBe(isExpected);
});
