import { byTimeWritten } from '@plumlet/core/records/addedLines';

import type { Queryable } from '../store/Database';
import { selectRecords } from '../store/storedRecord';

/** The lines that were added to these memories, in the order that they were written. */
export async function readAddedLines(database: Queryable, memoryIds: string[]) {
  const lines = await selectRecords<'addedLines'>(
    database,
    `INDEXED BY lines_by_memory
     WHERE kind = 'addedLines' AND data ->> 'memoryId' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(memoryIds)],
  );
  return lines.sort(byTimeWritten);
}
