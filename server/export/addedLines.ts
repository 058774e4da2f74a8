import type { AddedLines } from '@plumlet/core/records/addedLines';

import { OWN_SPACES, type Transaction } from '../database/transactions';
import { recordPages } from './records';

export interface ExportedLines {
  id: string;
  authorId: string | null;
  data: Omit<AddedLines, 'memoryId'> & { memoryId: string | null };
}

/** The lines on memories that this user can see, and their own on any other, which they don't name. */
export async function* addedLinesPages(transaction: Transaction, userId: string) {
  for await (const page of recordPages(transaction, 'addedLines')) {
    const { rows: memories } = await transaction.query<{ id: string }>(
      `SELECT id FROM records WHERE space_id = ANY(${OWN_SPACES}) AND id = ANY($1)
         AND kind = 'memory' AND data IS NOT NULL AND deleted_at IS NULL`,
      [page.map(({ data }) => data.memoryId)],
    );
    const visibleIds = new Set(memories.map(({ id }) => id));
    const exported = page.flatMap((lines): ExportedLines[] => {
      if (visibleIds.has(lines.data.memoryId)) return [lines];
      return lines.authorId === userId
        ? [{ ...lines, data: { ...lines.data, memoryId: null } }]
        : [];
    });
    if (exported.length > 0) yield exported;
  }
}

/** One at a time, since nothing limits how many a memory has. */
export async function* addedLinesWithIds(transaction: Transaction, ids: string[]) {
  for (const id of ids) {
    const { rows } = await transaction.query<ExportedLines>(
      `SELECT id, author_id AS "authorId", data FROM records
       WHERE space_id = ANY(${OWN_SPACES}) AND id = $1 AND data IS NOT NULL`,
      [id],
    );
    yield* rows;
  }
}
