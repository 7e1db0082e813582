import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// One of OWASP's recommended scrypt settings: 32 MiB of memory for each hash.
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose accented letters.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** Returns `<salt>:<key>`. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  return `${salt}:${(await deriveKey(password, salt)).toString('hex')}`;
}

/** Takes the same time without a hash, so that the response time does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  const [salt = '', expectedKey] = passwordHash?.split(':') ?? [];
  const key = await deriveKey(password, salt);
  return expectedKey !== undefined && timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
