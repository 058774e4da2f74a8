import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { babyAge } from '../../family/ageLabel';
import type { GrowthEntry } from '../../records/logs';
import type { Measure } from '../../units/measures';
import { measurementFact } from '../contents/birth';
import type { BookChapter } from '../contents/BookChapter';
import type { Entry } from '../contents/entries';
import { chaptersInBook } from '../contents/spans';
import type { Design } from '../design';
import { joinWithDots } from '../layout/textBlocks';
import { oneLine } from '../text/lines';
import type { BookInput, ChildRecord, ClosingPage } from '../types';
import { listPages, ROWS_ON_PAGE, type ListRow } from './listPages';
import { isEndedPregnancy } from './titles';
import type { UnboundPage } from './unboundPage';

/** What the draft's `leftOutIds` holds for a closing page that is unticked. */
export const closingPageId = (page: ClosingPage) => `closing:${page}`;

const MIN_ROWS = 3;
/** Of the page after the title page. */
const FIRST_NUMBER = 2;
/** A thinner volume is leafed through sooner than looked up. */
const MIN_PAGES_FOR_CONTENTS = 90;
const MAX_NAME_LENGTH = 60;

const withoutOld = (age: string) => age.replace(/ old$/, '');

/** "Bath" for "First bath", since the page's heading says the rest. */
function nameOfFirst({ title, text, date }: Entry): string {
  const name = (title || oneLine(text) || date).replace(/^first (\w)/i, (_, initial: string) =>
    initial.toUpperCase(),
  );
  if (name.length <= MAX_NAME_LENGTH) return name;
  return `${[...splitGraphemes(name)].slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`;
}

/** `pages` are those after a volume's title page. */
export function firstsPages(chapters: BookChapter[], pages: UnboundPage[], design: Design) {
  // Those of a pregnancy that ended aren't this child's.
  const firsts = chapters
    .filter((chapter) => !isEndedPregnancy(chapter))
    .flatMap(({ entries }) => entries.filter(({ isFirst }) => isFirst));
  if (firsts.length < MIN_ROWS) return [];
  const unplaced = new Set(firsts.map(({ id }) => id));
  const numbers = new Map<string, number>();
  pages.forEach(({ kind, memoryIds }, index) => {
    if (kind === 'opening') return;
    for (const id of memoryIds) if (unplaced.delete(id)) numbers.set(id, FIRST_NUMBER + index);
  });
  const rows = firsts
    .filter(({ id }) => numbers.has(id))
    .map((entry) => ({
      title: nameOfFirst(entry),
      detail: withoutOld(entry.age) || entry.date,
      mark: `Page ${numbers.get(entry.id)}`,
      // Month by month, which is often opposite, shows its first photo.
      photo: entry.photos.at(-1),
    }));
  return rows.length < MIN_ROWS ? [] : listPages('firsts', 'Your firsts', rows, design);
}

/** At most a page of them, evenly spaced from the first to the last. */
function evenSample<Item>(items: Item[]): Item[] {
  const step = Math.max(1, (items.length - 1) / (ROWS_ON_PAGE - 1));
  const picked = new Set(Array.from({ length: ROWS_ON_PAGE }, (_, row) => Math.round(row * step)));
  return items.filter((_, index) => picked.has(index));
}

function inBothSystems(measure: Measure, stored?: number | null): string {
  if (!stored) return '';
  const { value, detail } = measurementFact(measure, stored);
  return joinWithDots([value, detail]);
}

const byDate = (a: ChildRecord<GrowthEntry>, b: ChildRecord<GrowthEntry>) =>
  `${a.data.date} ${a.id}` < `${b.data.date} ${b.id}` ? -1 : 1;

/** For each child, the measurements that their growth page prints. */
export function printedGrowth({ growth, chapters, draft }: BookInput) {
  const inBook = chaptersInBook(chapters, draft);
  const isPrinted = ({ data: { date, weightG, lengthCm } }: ChildRecord<GrowthEntry>) =>
    (weightG || lengthCm) && inBook.some(({ from, to }) => from <= date && date <= to);
  return growth
    .map((entries) => evenSample(entries.filter(isPrinted).sort(byDate)))
    .filter(({ length }) => length >= MIN_ROWS);
}

/** Each child's own figures. A bar's only scale is that child's greatest weight. */
export function growthPages(input: BookInput, design: Design): UnboundPage[] {
  const { birthDate } = input.dates;
  if (!birthDate) return [];
  return printedGrowth(input).flatMap((entries) => {
    const heaviest = Math.max(1, ...entries.map(({ data }) => data.weightG ?? 0));
    const rows = entries.map(({ data }): ListRow => ({
      title: inBothSystems('babyWeightG', data.weightG),
      detail: inBothSystems('lengthCm', data.lengthCm),
      mark: withoutOld(babyAge(birthDate, data.date)),
      share: (data.weightG ?? 0) / heaviest,
    }));
    return listPages(
      'growth',
      `How ${oneLine(entries[0]?.name ?? '') || 'you'} grew`,
      rows,
      design,
    );
  });
}

export function contentsPages(chapters: BookChapter[], pages: UnboundPage[], design: Design) {
  if (pages.length < MIN_PAGES_FOR_CONTENTS || chapters.length < MIN_ROWS) return [];
  const rows = chapters.map(({ id, title, label }) => ({
    title,
    detail: label,
    mark: `Page ${FIRST_NUMBER + pages.findIndex(({ chapterIds }) => chapterIds.includes(id))}`,
  }));
  return listPages('contents', 'The chapters', rows, design);
}
