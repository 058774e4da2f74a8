import type { DateWords } from '@plumlet/core/calendar/wording';
import { ALL_KINDS, type Kind } from '@plumlet/core/records/kinds';

import { actAs, inTransaction, type Transaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { familyOf } from '../family/families';
import { addedLinesPages } from './addedLines';
import { ExportFolder } from './ExportFolder';
import { writeJournal } from './journal/writeJournal';
import { listMedia } from './listMedia';
import { recordPages } from './records';
import type { ZipEntry } from './zipStream';

/** Writes all that a user may see, as of one moment, and lists the files of their zip. */
export function writeExport(
  { pool, files }: Dependencies,
  userId: string,
  scratchFolder: string,
  dateWords: DateWords,
): Promise<ZipEntry[]> {
  const folder = new ExportFolder(scratchFolder);
  const writeJson = (name: string, value: unknown) =>
    folder.append(`data/${name}.json`, `${JSON.stringify(value, null, 2)}\n`);

  return inTransaction(pool, async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const family = await familyOf(transaction, userId);
    await writeJson('family', family);
    await writeJson('user', await readUser(transaction, userId));
    await writeJson('bookOrder', await readBookOrders(transaction, userId));

    return actAs(transaction, userId, async () => {
      const media = await listMedia(transaction, files);
      await writeJson(
        'media',
        media.map(({ entry, ...file }) => ({ ...file, path: entry?.name ?? null })),
      );
      for (const kind of ALL_KINDS) {
        const pages =
          kind === 'addedLines'
            ? addedLinesPages(transaction, userId)
            : recordPages(transaction, kind);
        await writeRecords(folder, kind, pages);
      }
      await writeJournal(transaction, folder, { userId, family, media, dateWords });

      return [...folder.entries(), ...media.flatMap(({ entry }) => entry ?? [])];
    });
  });
}

async function readUser(transaction: Transaction, userId: string) {
  const { rows } = await transaction.query<object>(
    `SELECT id, email, display_name AS "displayName", time_zone AS "timeZone",
       created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

async function readBookOrders(transaction: Transaction, userId: string) {
  const { rows } = await transaction.query<object>(
    `SELECT id, title, volume, page_count AS "pageCount", status, created_at AS "createdAt"
     FROM book_orders WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows;
}

/** A JSON array with a record on each line. */
async function writeRecords(folder: ExportFolder, kind: Kind, pages: AsyncIterable<object[]>) {
  const name = `data/${kind}.json`;
  let separator = '\n';
  await folder.append(name, '[');
  for await (const page of pages) {
    await folder.append(name, separator + page.map((record) => JSON.stringify(record)).join(',\n'));
    separator = ',\n';
  }
  await folder.append(name, '\n]\n');
}
