import { dayOf } from '@plumlet/core/calendar/days';
import { headingOfLines } from '@plumlet/core/records/addedLines';

import type { Transaction } from '../../database/transactions';
import { addedLinesPages, type ExportedLines } from '../addedLines';
import type { ExportFolder } from '../ExportFolder';
import { words } from './memoryHtml';
import { LOOSE_LINES_PATH, looseLinesStart, PAGE_END } from './pages';
import type { ExportedJournal, JournalSources } from './readJournals';

const card = (heading: string, text: string) =>
  `<aside class="added">${words('p', 'eyebrow', heading)}${words('p', 'prose', text)}</aside>\n`;

export const addedLinesHtml = ({ authorId, data }: ExportedLines, { parents }: ExportedJournal) =>
  card(headingOfLines(authorId, parents) + (data.private ? ' · Private' : ''), data.text);

/** Gives the lines whose memory has gone a page of their own, and returns the others' ids by memory. */
export async function writeLooseLines(
  transaction: Transaction,
  folder: ExportFolder,
  { userId, dateWords }: JournalSources,
) {
  const linesIdsByMemory = new Map<string, string[]>();
  let hasLooseLines = false;
  for await (const page of addedLinesPages(transaction, userId)) {
    for (const { id, data } of page) {
      if (data.memoryId) {
        const ids = linesIdsByMemory.get(data.memoryId) ?? [];
        ids.push(id);
        linesIdsByMemory.set(data.memoryId, ids);
        continue;
      }
      if (!hasLooseLines) await folder.append(LOOSE_LINES_PATH, looseLinesStart());
      hasLooseLines = true;
      const date = dateWords.fullDate(dayOf(data.writtenAt));
      await folder.append(LOOSE_LINES_PATH, card(date, data.text));
    }
  }
  if (hasLooseLines) await folder.append(LOOSE_LINES_PATH, PAGE_END);
  return { linesIdsByMemory, hasLooseLines };
}
