import { hash, verify, type Options } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const normalized = (secret: string) => secret.normalize('NFKC');

/** Argon2id, the library's default, for a password or an emailed code. */
export const hashSecret = (secret: string, cost?: Options) => hash(normalized(secret), cost);

/** With no hash to check, as for an unknown address, it takes just as long to say no. */
export async function matchesSecret(secretHash: string | undefined, typed: string) {
  if (secretHash) return verify(secretHash, normalized(typed));
  await hashSecret(typed);
  return false;
}
