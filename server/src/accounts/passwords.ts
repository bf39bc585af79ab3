import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with file I/O and DNS, which a burst of sign-ins would otherwise starve.
const limitConcurrency = pLimit(2);

/** argon2id with the library's defaults: 19 MiB, two passes. NFKC makes the result independent of the keyboard. */
export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password.normalize('NFKC')));
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash?.startsWith('$argon2'))
    return limitConcurrency(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
