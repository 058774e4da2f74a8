import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Book, Volume } from './types';

/**
 * Equal for two layouts only when they are the same to the last line. Take it from what
 * `layoutBook` returned: a store that reorders keys, such as jsonb, changes it.
 */
export const fingerprintOf = (laidOut: Book | Volume): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(laidOut))));
