import { createHash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens have 256 bits of entropy, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
