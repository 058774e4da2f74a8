import type { Transaction } from '../database/transactions';
import { Refusal } from '../http/refusals';
import type { SpaceIds } from '../records/spaces';

const MAX_STORED_BYTES = 16 * 1024 * 1024;

export const tooMuchAtOnce = () =>
  new Refusal(413, 'too_large', 'That is too much to change at once.');

/**
 * A small change can name a large record, so a push's own size doesn't bound what it loads. An id
 * counts each time that it is named, since each is merged and answered. A phone then sends halves.
 */
export async function refuseHeavyPush(transaction: Transaction, spaces: SpaceIds, ids: string[]) {
  const { rows } = await transaction.query<{ sum: string | null }>(
    `SELECT sum((SELECT stored_bytes FROM records WHERE space_id = wanted_space AND id = wanted_id))
     FROM unnest($1::uuid[]) AS wanted_space, unnest($2::text[]) AS wanted_id`,
    [[spaces.personal, spaces.shared], ids],
  );
  if (Number(rows[0]?.sum) > MAX_STORED_BYTES) throw tooMuchAtOnce();
}
