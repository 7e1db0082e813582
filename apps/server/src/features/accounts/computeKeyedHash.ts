import { createHmac } from 'node:crypto';

/** For values with so few possibilities that a plain hash could be reversed, such as a six-digit code. */
export function computeKeyedHash(tokenSecret: Uint8Array, parts: string[]): string {
  return createHmac('sha256', tokenSecret).update(JSON.stringify(parts)).digest('hex');
}
