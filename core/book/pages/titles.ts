import { monthAndYear } from '../../calendar/wording';
import { ENDED_PREGNANCY } from '../../family/chapterOutlines';
import { restingPregnancy } from '../../family/stage';
import type { GardenStage } from '../../garden/gardenOn';
import type { BookDraft } from '../../records/bookDraft';
import type { BookChapter } from '../contents/BookChapter';
import { spanOf } from '../contents/spans';
import type { Design } from '../design';
import { indented, stack, type Block } from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { oneLine, tidyText } from '../text/lines';
import { resized, STYLES } from '../text/styles';
import type { BookInput } from '../types';

export const DEFAULT_DEDICATION = 'For you: these days, the way we saw them.';

export const dedicationOf = (draft: BookDraft) =>
  tidyText(draft.dedication ?? '') || DEFAULT_DEDICATION;

export const defaultTitleOf = (draft: BookDraft) => spanOf(draft).title;

/** "Volume 1 of 2", or "" for a book in one volume. */
export const volumeName = ({ number, volumeCount }: { number: number; volumeCount: number }) =>
  volumeCount > 1 ? `Volume ${number} of ${volumeCount}` : '';

/** What a volume's cover and title page say. */
export interface Titles {
  title: string;
  /** Empty when the title already has it. */
  name: string;
  /** Empty unless the parent wrote one. */
  dedication: string;
  volume: string;
  /** "March 2026 – March 2027". */
  dates: string;
  garden: GardenStage;
}

export const isEndedPregnancy = ({ topic }: BookChapter) => topic === ENDED_PREGNANCY.topic;

const spacedWords = (text: string) => ` ${text.split(/[^\p{L}\p{M}\p{N}]+/u).join(' ')} `;

function datesOf(chapters: BookChapter[]): string {
  const ends = chapters.flatMap(({ entries }) => [...entries.slice(0, 1), ...entries.slice(-1)]);
  const days = ends.map(({ day }) => day).sort();
  return [...new Set([...days.slice(0, 1), ...days.slice(-1)].map(monthAndYear))].join(' – ');
}

export function titlesOf(input: BookInput, chapters: BookChapter[], volume: string): Titles {
  const { draft, babyName, dates } = input;
  const title = oneLine(draft.title ?? '') || defaultTitleOf(draft);
  // The name from a pregnancy that ended comes into the book with its chapter.
  const isNamed = !restingPregnancy(dates) || chapters.some(isEndedPregnancy);
  const name = isNamed ? oneLine(babyName) : '';
  return {
    title,
    name: spacedWords(title).includes(spacedWords(name)) && title.includes(name) ? '' : name,
    dedication: tidyText(draft.dedication ?? ''),
    volume,
    dates: datesOf(chapters),
    garden: chapters.at(-1)?.garden ?? 'shoots',
  };
}

/** The child's name in large type above the title, or the title alone. */
export function titleBlock(titles: Titles, size: number, design: Design): Block {
  const { name, title, volume } = titles;
  const centred = { width: design.contentSize, align: 'center' } as const;
  const large = resized(STYLES.display, name ? size : 0.75 * size);
  return stack(
    textBlock(name || title, large, { ...centred, maxHeight: 1.5 * size }),
    textBlock(name ? title : '', STYLES.lead, { ...centred, maxHeight: 30 }),
    4,
    labelBlock([volume], design.theme, centred),
  );
}

export const dedicationBlock = (text: string, maxHeight: number, { contentSize }: Design) => {
  const width = 0.8 * contentSize;
  const words = textBlock(text, resized(STYLES.lead, 13), { width, align: 'center', maxHeight });
  return indented((contentSize - width) / 2, words);
};
