import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto';

export function randomSecret(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** Also PKCE's `S256`. A fast hash is enough for a secret of 256 random bits. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** There are only a million codes, so the hash is slow: trying them all takes hours of CPU time. */
const CODE_HASH_COST = { N: 4096 };

export function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, CODE_HASH_COST, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}
