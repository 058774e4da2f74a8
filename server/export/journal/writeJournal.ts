import { slugOf } from '@plumlet/core/export/names';
import { chapterOfMemory } from '@plumlet/core/family/chapters';
import {
  chaptersWithWords,
  journalOf,
  journalsOfMemory,
  type JournalChapter,
} from '@plumlet/core/family/journals';
import { twinLabel } from '@plumlet/core/family/labels';
import { birthStoryAsMemory, hasBirthTime, type BirthStory } from '@plumlet/core/records/family';
import { photosOf } from '@plumlet/core/records/memory';
import type { Measure } from '@plumlet/core/units/measures';
import { measurementText } from '@plumlet/core/units/wording';

import type { Transaction } from '../../database/transactions';
import { addedLinesWithIds } from '../addedLines';
import type { ExportFolder } from '../ExportFolder';
import { recordPages } from '../records';
import { memoryHtml, type JournalMemory } from './memoryHtml';
import { chapterEnd, chapterStart, contentsPage, type WrittenChapter } from './pages';
import { readExportedJournals, type ExportedJournal, type JournalSources } from './readJournals';
import { addedLinesHtml, writeLooseLines } from './writeAddedLines';

/** Writes `index.html`, and a page for each chapter that has a memory or words. */
export async function writeJournal(
  transaction: Transaction,
  folder: ExportFolder,
  sources: JournalSources,
) {
  const journals = await readExportedJournals(transaction, sources);
  const { linesIdsByMemory, hasLooseLines } = await writeLooseLines(transaction, folder, sources);
  const started = new Map<JournalChapter, WrittenChapter>();

  async function startPage(
    chapter: JournalChapter,
    journal: ExportedJournal,
  ): Promise<WrittenChapter> {
    const whose =
      journals.length > 1 ? [journals.indexOf(journal) + 1, slugOf(journal.babyName)] : [];
    const number = String(journal.chapters.indexOf(chapter) + 1).padStart(2, '0');
    const name = [...whose, number, slugOf(chapter.label)].filter(Boolean).join('-');
    const page = { chapter, path: `chapters/${name}.html`, count: 0, photos: [] };
    started.set(chapter, page);
    await folder.append(page.path, chapterStart(chapter, journal));
    return page;
  }

  for await (const { id, journal, memory } of memoriesByJournal(transaction, journals)) {
    const chapter = chapterOfMemory(journal.chapters, memory);
    const page = started.get(chapter) ?? (await startPage(chapter, journal));
    page.count += 1;
    page.photos.push(...photosOf(memory));
    await folder.append(page.path, memoryHtml(memory, journal));
    for await (const lines of addedLinesWithIds(transaction, linesIdsByMemory.get(id) ?? [])) {
      await folder.append(page.path, addedLinesHtml(lines, journal));
    }
  }

  for (const journal of journals) {
    for (const chapter of chaptersWithWords(journal)) {
      if (!started.has(chapter)) await startPage(chapter, journal);
    }
  }

  const shelves = journals.map((journal) => ({
    journal,
    pages: journal.chapters.flatMap((chapter) => started.get(chapter) ?? []),
  }));
  for (const { pages } of shelves) {
    for (const [index, { path }] of pages.entries()) {
      await folder.append(path, chapterEnd(pages[index - 1], pages[index + 1]));
    }
  }
  await folder.append('index.html', contentsPage(shelves, sources, hasLooseLines));
}

/** A memory about several children comes once for each of their journals. */
async function* memoriesByJournal(transaction: Transaction, journals: ExportedJournal[]) {
  for await (const page of recordPages(transaction, 'memory', 'birthStory')) {
    for (const { id, kind, authorId, data } of page) {
      if (kind === 'birthStory') {
        const journal = journalOf(journals, data.childId);
        yield { id, journal, memory: birthStoryWithFacts(data, journal) };
      } else if (!data.deletedAt) {
        const memory = { ...data, authorId, facts: [] };
        for (const journal of journalsOfMemory(journals, data)) yield { id, journal, memory };
      }
    }
  }
}

const inBothUnits = (measure: Measure, value: number | null | undefined) =>
  value &&
  `${measurementText(measure, value, 'metric')} (${measurementText(measure, value, 'imperial')})`;

function birthStoryWithFacts(story: BirthStory, journal: ExportedJournal): JournalMemory {
  const memory = birthStoryAsMemory(story, journal.id);
  const twin = twinLabel(journal, story.childId);
  return {
    ...memory,
    title: twin ? `${twin}’s birth story` : memory.title,
    special: true,
    authorId: null,
    facts: [
      hasBirthTime(story) && `Born at ${journal.dateWords.time(story.bornAt)}`,
      inBothUnits('babyWeightG', story.weightG),
      inBothUnits('lengthCm', story.lengthCm),
      story.placeType && `Place: ${story.placeType}`,
    ].flatMap((fact) => fact || []),
  };
}
