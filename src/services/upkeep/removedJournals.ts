import { changesBetween } from '@plumlet/core/merge/fields';
import { wordsIn } from '@plumlet/core/merge/losses';
import { idFor, partsOfId } from '@plumlet/core/records/ids';
import { rulesOf } from '@plumlet/core/records/kinds';
import { privateMemory } from '@plumlet/core/records/memory';

import type { Transaction } from '../store/Database';
import { selectRecords } from '../store/storedRecord';
import type { Writer } from './endedDrafts';

/**
 * Moves the chapter titles and book choices of a journal whose children were all removed. Where the
 * other journal has its own, those stand, and the words that had no room become a private memory.
 */
export async function moveRemovedJournals(transaction: Transaction, { records, newId }: Writer) {
  const moves = await transaction.query<{ from: string; to: string }>(
    `SELECT named_id AS "from", journal_id AS "to" FROM children
     WHERE named_id <> child_id AND named_id NOT IN (SELECT journal_id FROM children)`,
  );
  if (moves.length === 0) return;
  const all = await selectRecords<'chapterDetails' | 'bookDraft'>(
    transaction,
    `WHERE kind IN ('chapterDetails', 'bookDraft') AND data IS NOT NULL`,
  );

  for (const { kind, id, data } of all) {
    const { name, childId } = partsOfId(id);
    const move = moves.find(({ from }) => from === childId);
    if (!move) continue;
    const targetId = idFor(name, move.to);
    const target = all.find((record) => record.id === targetId)?.data ?? {};
    const merged = { ...data, ...changesBetween({}, target) };
    await records.saveIn(transaction, { kind, id: targetId, data: merged, isAutomatic: true });
    await records.saveIn(transaction, { kind, id, data: null, isAutomatic: true });

    const keptWords = [...wordsIn(kind, merged).values()];
    const text = [...wordsIn(kind, data).values()]
      .filter((words) => !keptWords.includes(words))
      .join('\n\n');
    if (!text) continue;
    const memory = privateMemory({ title: rulesOf(kind).keptAs, text, childIds: [childId] });
    await records.saveIn(transaction, { kind: 'memory', id: newId(), data: memory });
  }
}
