import type { Transaction } from '../database/transactions';
import { Refusal } from '../http/refusals';
import type { SpaceIds } from '../records/spaces';

const MAX_STORED_BYTES = 16 * 1024 * 1024;

export const tooMuchAtOnce = () =>
  new Refusal(413, 'too_large', 'That is too much to change at once.');

const STORED_BYTES = `
  SELECT wanted_id AS id, stored_bytes AS bytes
  FROM unnest($1::uuid[]) AS wanted_space, unnest($2::text[]) AS wanted_id, LATERAL (
    SELECT stored_bytes FROM records WHERE space_id = wanted_space AND id = wanted_id LIMIT 1
  ) AS found`;

/**
 * Those of the ids that have a row. A small change can name a large record, so a push's own size
 * doesn't bound what it loads, and too much is refused. An id counts each time that it is named, since
 * each is merged and answered. A phone then sends halves.
 */
export async function idsToLoad(transaction: Transaction, spaces: SpaceIds, ids: string[]) {
  const values = [[spaces.personal, spaces.shared], ids];
  const { rows } = await transaction.query<{ id: string; bytes: number }>(STORED_BYTES, values);
  if (rows.reduce((sum, { bytes }) => sum + bytes, 0) > MAX_STORED_BYTES) throw tooMuchAtOnce();
  return rows.map(({ id }) => id);
}
