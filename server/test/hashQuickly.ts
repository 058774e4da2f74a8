import { hashSecret } from '../accounts/secrets';

/** Argon2id at its lowest cost, since nearly every test signs somebody up. */
export const hashQuickly = (secret) => hashSecret(secret, { memoryCost: 8, timeCost: 1 });
