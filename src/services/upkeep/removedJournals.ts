import { chapterFieldsFor } from '@plumlet/core/family/entryChildren';
import { changesBetween } from '@plumlet/core/merge/fields';
import { wordsIn } from '@plumlet/core/merge/losses';
import type { ChapterDetails } from '@plumlet/core/records/family';
import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import { idFor, partsOfId } from '@plumlet/core/records/ids';
import { rulesOf } from '@plumlet/core/records/kinds';
import { privateMemory } from '@plumlet/core/records/memory';

import type { Transaction } from '../store/Database';
import { membership } from '../store/membership';
import { selectRecords } from '../store/storedRecord';
import type { Writer } from './endedDrafts';

type Move = { from: string; to: string };

/** Once a journal's children are all removed, what was chosen in it follows their entries. */
export async function moveRemovedJournals(transaction: Transaction, writer: Writer) {
  const moves = await transaction.query<Move>(
    `SELECT named_id AS "from", journal_id AS "to" FROM children
     WHERE named_id <> child_id AND named_id NOT IN (SELECT journal_id FROM children)`,
  );
  if (moves.length === 0) return;
  await moveChosenChapters(transaction, writer, moves);
  await moveTitlesAndBook(transaction, writer, moves);
}

/** Only its author edits a memory, so each parent's phone moves their own. */
async function moveChosenChapters(transaction: Transaction, { records }: Writer, moves: Move[]) {
  const memories = await selectRecords<'memory'>(
    transaction,
    `INDEXED BY placed_by_hand WHERE kind = 'memory' AND author_id = ?
       AND coalesce(data ->> 'chapterId', data ->> '$.otherChapterIds[0]') IS NOT NULL`,
    [(await membership.read(transaction))?.user.id ?? null],
  );
  for (const { kind, id, data: memory } of memories) {
    const data = chapterFieldsFor(
      memory,
      (journalId) => moves.find(({ from }) => from === journalId)?.to ?? journalId,
    );
    if (data) await records.saveIn(transaction, { kind, id, data, isAutomatic: true });
  }
}

/**
 * Where the other journal has its own, those stand. The words left over may be the other parent's,
 * so they stay as shared as they were: in the chapter's opening, or else in a memory.
 */
async function moveTitlesAndBook(
  transaction: Transaction,
  { records, newId }: Writer,
  moves: Move[],
) {
  const all = await selectRecords<'chapterDetails' | 'bookDraft'>(
    transaction,
    `WHERE kind IN ('chapterDetails', 'bookDraft') AND data IS NOT NULL`,
  );

  for (const { kind, id, space, data } of all) {
    const { name, childId } = partsOfId(id);
    const move = moves.find(({ from }) => from === childId);
    if (!move) continue;
    const targetId = idFor(name, move.to);
    const target = all.find((record) => record.id === targetId)?.data ?? {};
    const merged = { ...data, ...changesBetween({}, target) };
    const keptWords = [...wordsIn(kind, merged).values()];
    const text = [...wordsIn(kind, data).values()]
      .filter((words) => !keptWords.includes(words))
      .join('\n\n');
    const withText = text && kind === 'chapterDetails' && addToOpening(merged, text);
    const moved = withText || merged;
    await records.saveIn(transaction, { kind, id: targetId, data: moved, isAutomatic: true });
    await records.saveIn(transaction, { kind, id, data: null, isAutomatic: true });

    if (!text || withText) continue;
    const memory = privateMemory({ title: rulesOf(kind).keptAs, text, childIds: [childId] });
    const kept = { ...memory, private: space === 'personal' };
    await records.saveIn(transaction, { kind: 'memory', id: newId(), data: kept });
  }
}

/** Null if the opening has no room for it. */
function addToOpening(details: ChapterDetails, text: string): ChapterDetails | null {
  const opening = [details.opening, text].filter(Boolean).join('\n\n');
  return opening.length <= TEXT_LIMITS.note ? { ...details, opening } : null;
}
