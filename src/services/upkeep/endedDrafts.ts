import { instantAt, now, type Instant } from '@plumlet/core/calendar/days';
import { wordsIn } from '@plumlet/core/merge/losses';
import { sentencesAddedTo } from '@plumlet/core/merge/sentences';
import { UNKNOWN_BIRTH_TIME } from '@plumlet/core/records/family';
import { chapterIdIn, partsOfId } from '@plumlet/core/records/ids';
import type { AnyData } from '@plumlet/core/records/KindRules';
import { privateMemory, type Photo } from '@plumlet/core/records/memory';

import type { Transaction } from '../store/Database';
import { DRAFT_PREFIX, type DraftContents } from '../store/Draft';
import { readDraftScope } from '../store/draftScope';
import {
  isOutOfReach,
  keepAsPrivateMemory,
  LINES_DRAFT_PREFIX,
  type LinesValues,
} from '../store/linesDrafts';
import { PhoneValue } from '../store/PhoneValue';
import { readRecord, type RecordStore } from '../store/RecordStore';

type AnyDraft = DraftContents<AnyData, AnyData>;

export interface Writer {
  records: RecordStore;
  newId: () => string;
}

/** When what a draft was for has ended or gone, only what its writer added survives, privately. */
export async function retireEndedDrafts(transaction: Transaction, writer: Writer) {
  const drafts = await transaction.query<{ name: string; value: string }>(
    `SELECT name, value FROM phone_values WHERE name GLOB '${DRAFT_PREFIX}*'`,
  );
  if (drafts.length === 0) return;
  const scope = await readDraftScope(transaction);

  for (const { name, value } of drafts) {
    const [stored, draft] = [new PhoneValue<AnyDraft>(name), JSON.parse(value) as AnyDraft];
    if (name.startsWith(LINES_DRAFT_PREFIX)) {
      const lines = draft.values as AnyData & LinesValues;
      if (scope.hasFamilyEnded(draft.scope) || (await isOutOfReach(transaction, lines))) {
        await keepAsPrivateMemory(transaction, writer.records, lines);
        await stored.clear(transaction);
        transaction.announce('drafts');
      }
      continue;
    }

    const kind = kindOfDraft(name);
    const recordId = name.slice(DRAFT_PREFIX.length);
    const hasEnded =
      scope.hasFamilyEnded(draft.scope) ||
      (kind === 'chapterDetails' && scope.isOfRemovedJournal(name)) ||
      (kind === 'birthStory' && scope.hasPregnancyEnded(draft.scope)) ||
      // A story that was saved moves with the child's entries, and can still be edited there.
      (kind === 'birthStory' &&
        scope.isOfRemovedChild(name) &&
        !(await readRecord(transaction, kind, recordId)));
    if (!hasEnded) continue;

    if (kind === 'memory') {
      const values = { ...draft.values, private: true };
      await stored.write(transaction, { ...draft, values, scope: scope.presentFor(name) });
    } else {
      // Dated so, it lies in that pregnancy's chapter, and not among the next baby's days.
      const lastDay = kind === 'birthStory' && scope.lastDayOfPregnancy(draft.scope);
      await keepOwnPart(transaction, writer, {
        ...draft,
        values: lastDay
          ? { ...draft.values, bornAt: instantAt(lastDay, UNKNOWN_BIRTH_TIME) }
          : draft.values,
        kind,
        recordId,
      });
      await stored.clear(transaction);
    }
    transaction.announce('drafts');
  }
}

function kindOfDraft(name: string) {
  if (name.startsWith(`${DRAFT_PREFIX}birthStory`)) return 'birthStory';
  return name.startsWith(`${DRAFT_PREFIX}memory:`) ? 'memory' : 'chapterDetails';
}

async function keepOwnPart(
  transaction: Transaction,
  { records, newId }: Writer,
  {
    kind,
    recordId,
    base,
    values,
  }: AnyDraft & { kind: 'birthStory' | 'chapterDetails'; recordId: string },
) {
  const earlierWords = wordsIn(kind, base);
  const text = [...wordsIn(kind, values)]
    .map(([key, words]) => sentencesAddedTo(earlierWords.get(key) ?? '', words))
    .filter(Boolean)
    .join('\n\n');
  // A photo that was added to a draft has never left this phone.
  const onlyHere = await transaction.query<{ id: string }>('SELECT id FROM uploads');
  const photos = ((values.photos ?? []) as Photo[]).filter(({ id }) =>
    onlyHere.some((file) => file.id === id),
  );
  if (!text && photos.length === 0) return;

  await records.saveIn(transaction, {
    kind: 'memory',
    id: newId(),
    data: privateMemory({
      title: 'From a draft',
      text,
      photos,
      occurredAt: (values.bornAt as Instant | undefined) || now(),
      childIds: [partsOfId(recordId).childId],
      chapterId: kind === 'chapterDetails' ? chapterIdIn(recordId) : null,
    }),
  });
}
