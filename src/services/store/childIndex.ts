import { childrenOf } from '@plumlet/core/family/children';
import { ALL_KINDS } from '@plumlet/core/records/kinds';

import type { Transaction } from './Database';
import { PLACE_ALL } from './migrations/8-children';
import { selectRecords } from './storedRecord';

/** Call when a child's record has come, changed or gone. It can arrive after the entries that name it. */
export async function indexChildren(transaction: Transaction) {
  const records = await selectRecords<'child'>(
    transaction,
    `WHERE kind = 'child' AND data IS NOT NULL AND space = 'shared'`,
  );
  const rows = JSON.stringify(
    childrenOf(records).flatMap(({ id, ids, journalId }) =>
      ids.map((namedId) => [namedId, id, journalId]),
    ),
  );
  const gone = await transaction.query(
    'DELETE FROM children WHERE named_id NOT IN (SELECT value ->> 0 FROM json_each(?)) RETURNING 1',
    [rows],
  );
  const changed = await transaction.query(
    `INSERT INTO children SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET child_id = excluded.child_id, journal_id = excluded.journal_id
       WHERE (child_id, journal_id) <> (excluded.child_id, excluded.journal_id)
     RETURNING 1`,
    [rows],
  );
  if (gone.length + changed.length === 0) return;
  for (const statement of PLACE_ALL) await transaction.query(statement);
  transaction.announce(...ALL_KINDS);
}
