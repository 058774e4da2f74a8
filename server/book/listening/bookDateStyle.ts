import type { DateStyle } from '@plumlet/core/calendar/dateStyle';
import {
  JOURNAL_KINDS,
  journalsOf,
  journalsOfMemory,
  ofKind,
  type LiveRecord,
} from '@plumlet/core/family/journals';
import { bookDraftId } from '@plumlet/core/records/ids';
import type { Memory } from '@plumlet/core/records/memory';

import { OWN_SPACES, type Transaction } from '../../database/transactions';

/** How dates are written in the acting user's book of the journal that holds this memory. */
export async function bookDateStyle(
  transaction: Transaction,
  memory: Memory,
): Promise<Partial<DateStyle>> {
  const { rows } = await transaction.query<LiveRecord>(
    `SELECT id, kind, space_type AS space, author_id AS "authorId", data FROM records
     WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1) AND data IS NOT NULL`,
    [[...JOURNAL_KINDS, 'bookDraft']],
  );
  const draftIds = journalsOfMemory(journalsOf(rows), memory).map(({ id }) => bookDraftId(id));
  const draft = ofKind(rows, 'bookDraft').find(({ id }) => draftIds.includes(id));
  return { dateOrder: draft?.data.dateOrder, clock: draft?.data.clock };
}
