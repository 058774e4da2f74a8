import { timeOf } from '@plumlet/core/calendar/days';
import { slugOf } from '@plumlet/core/export/names';
import { chapterOfMemory } from '@plumlet/core/family/chapters';
import type { FamilyChapter } from '@plumlet/core/family/familyFacts';
import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import { photosOf } from '@plumlet/core/records/memory';
import type { Measure } from '@plumlet/core/units/measures';
import { measurementText } from '@plumlet/core/units/wording';

import type { Transaction } from '../../database/transactions';
import type { ExportFolder } from '../ExportFolder';
import { recordPages } from '../records';
import { memoryHtml, type JournalMemory } from './memoryHtml';
import { chapterEnd, chapterStart, contentsPage, type WrittenChapter } from './pages';
import { readJournal, type JournalSources } from './readJournal';

/** Writes `index.html`, and a page for each chapter that has a memory. */
export async function writeJournal(
  transaction: Transaction,
  folder: ExportFolder,
  sources: JournalSources,
) {
  const journal = await readJournal(transaction, sources);
  const started = new Map<FamilyChapter, WrittenChapter>();

  async function startPage(chapter: FamilyChapter): Promise<WrittenChapter> {
    const number = String(journal.chapters.indexOf(chapter) + 1).padStart(2, '0');
    const page = {
      chapter,
      path: `chapters/${number}-${slugOf(chapter.label)}.html`,
      count: 0,
      photoIds: [],
    };
    started.set(chapter, page);
    await folder.append(page.path, chapterStart(chapter, journal));
    return page;
  }

  for await (const memory of journalMemories(transaction)) {
    const chapter = chapterOfMemory(journal.chapters, memory);
    const page = started.get(chapter) ?? (await startPage(chapter));
    page.count += 1;
    page.photoIds.push(...photosOf(memory).map(({ id }) => id));
    await folder.append(page.path, memoryHtml(memory, journal));
  }

  const pages = journal.chapters.flatMap((chapter) => started.get(chapter) ?? []);
  for (const [index, { path }] of pages.entries()) {
    await folder.append(path, chapterEnd(pages[index - 1], pages[index + 1]));
  }
  await folder.append('index.html', contentsPage(pages, journal));
}

async function* journalMemories(transaction: Transaction): AsyncGenerator<JournalMemory> {
  for await (const page of recordPages(transaction, 'memory', 'birthStory')) {
    for (const { kind, authorId, data } of page) {
      if (kind === 'birthStory') yield birthStoryWithFacts(data);
      else if (!data.deletedAt) yield { ...data, authorId, facts: [] };
    }
  }
}

const inBothUnits = (measure: Measure, value: number | null | undefined) =>
  value
    ? [
        `${measurementText(measure, value, 'metric')} (${measurementText(measure, value, 'imperial')})`,
      ]
    : [];

const birthStoryWithFacts = (story: BirthStory): JournalMemory => ({
  ...birthStoryAsMemory(story),
  special: true,
  authorId: null,
  facts: [
    `Born at ${timeOf(story.bornAt)}`,
    ...inBothUnits('babyWeightG', story.weightG),
    ...inBothUnits('lengthCm', story.lengthCm),
    ...(story.placeType ? [`Place: ${story.placeType}`] : []),
  ],
});
