import { MONTHS } from '../../family/chapterOutlines';
import type { BookChapter } from '../contents/BookChapter';
import { isWordless, type BookPhoto, type Entry } from '../contents/entries';
import type { Design } from '../design';
import { box } from '../layout/blocks';
import { fractionKept, isSharpIn, largestFrame, photoItem } from '../layout/photos';
import { labelBlock } from '../layout/textBlocks';
import { STYLES } from '../text/styles';
import { closingHeading, HEADING_HEIGHT } from './listPages';
import { unboundPage, type UnboundPage } from './unboundPage';

const MIN_MONTHS = 8;
const GRID = { rows: 3, gap: 7, labelHeight: 24 };
const MIN_KEPT = 0.5;
const SQUARE = { width: 120, height: 120 };

const suitsSquare = (photo: BookPhoto) =>
  isSharpIn(photo, SQUARE) && fractionKept(photo, SQUARE) > MIN_KEPT;

/** Its chosen cover, or else the photo that the parents gave the most thought. */
function photoOfMonth({ coverPhoto, entries }: BookChapter): BookPhoto | undefined {
  const firstOf = (isWanted: (entry: Entry) => boolean) =>
    entries
      .find((entry) => isWanted(entry) && entry.photos.some(suitsSquare))
      ?.photos.find(suitsSquare);
  if (coverPhoto && suitsSquare(coverPhoto)) return coverPhoto;
  return (
    firstOf(({ isProminent }) => isProminent) ??
    firstOf((entry) => !isWordless(entry)) ??
    firstOf(() => true)
  );
}

/** The first year in a photo for each month. A month without one leaves no gap. */
export function monthsPages(chapters: BookChapter[], design: Design): UnboundPage[] {
  const months = chapters.flatMap((chapter) => {
    const photo = MONTHS.some(({ topic }) => topic === chapter.topic) && photoOfMonth(chapter);
    return photo ? { label: chapter.label, photo } : [];
  });
  if (months.length < MIN_MONTHS) return [];

  const { contentSize, contentTop, theme } = design;
  const title = months.length === MONTHS.length ? 'Twelve months of you' : 'Month by month';
  const columns = Math.ceil(months.length / GRID.rows);
  const width = (contentSize - (columns - 1) * GRID.gap) / columns;
  const rowHeight = (contentSize - HEADING_HEIGHT) / GRID.rows;
  const height = Math.min(width, rowHeight - GRID.labelHeight);
  const page = unboundPage('months', (left) => [
    ...closingHeading(title, design).draw(left, contentTop),
    ...months.flatMap(({ label, photo }, index) => {
      const x = left + (index % columns) * (width + GRID.gap);
      const y = contentTop + HEADING_HEIGHT + Math.floor(index / columns) * rowHeight;
      const name = labelBlock([label], theme, { width }, STYLES.smallLabel);
      const frame = largestFrame(photo, { width, height }, MIN_KEPT);
      return [
        photoItem(photo, box(x, y, frame.width, frame.height)),
        ...name.draw(x, y + height + 4),
      ];
    }),
  ]);
  return [{ ...page, hasPhoto: true }];
}
