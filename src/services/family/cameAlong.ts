import { LATEST_DAY } from '@plumlet/core/family/chapters';

import type { TimelineKind } from '../journal/timeline';
import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import { NEWEST_FIRST, type ListRange } from '../store/pages';
import { selectRecords } from '../store/storedRecord';

const CAME_ALONG = `INDEXED BY came_along
  WHERE space = 'personal' AND entry_type IS NOT NULL AND data ->> 'cameAlong'`;

/** The entries that turned private with a change of family, and that the parent has yet to decide on. */
export const readCameAlong = (database: Queryable, { limit, after }: ListRange) =>
  selectRecords<TimelineKind>(
    database,
    `${CAME_ALONG} AND (happened_at, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [after?.happenedAt ?? LATEST_DAY, after?.id ?? '', limit],
  );

export async function countCameAlong(database: Queryable): Promise<number> {
  const [row] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM records ${CAME_ALONG}`,
  );
  return row?.count ?? 0;
}

export function decideOnCameAlong(
  { database, records }: Account,
  { isShared }: { isShared: boolean },
) {
  return database.write(async (transaction) => {
    for (const { kind, id } of await readCameAlong(transaction, { limit: -1 })) {
      await records.saveIn(transaction, {
        kind,
        id,
        data: { private: !isShared, cameAlong: undefined },
      });
    }
  });
}
