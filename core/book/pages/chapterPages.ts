import { ENDED_PREGNANCY, MONTHS, QUARTERS, RESTING } from '../../family/chapterOutlines';
import { segmentsOf } from '../arrangements/entrySegments';
import { openingSegments } from '../arrangements/prose';
import type { ArtName } from '../draw/art';
import {
  background,
  CONTENT,
  EMPTY_BLOCK,
  indented,
  inMiddleOfPage,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
} from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import type { BookChapter } from '../selection';
import { resized, STYLES } from '../text/styles';
import type { Theme } from '../themes';
import { memoryPages } from './memoryPages';
import { borderedPhoto, roundArt } from './ornaments';
import { unboundPage, type UnboundPage } from './unboundPage';

/** The tree is in fruit for three years, so those chapters take these drawings in turn. */
const DRAWINGS: ArtName[] = ['bough', 'flowerBed', 'night', 'kite', 'windfall', 'sunrise', 'fruit'];
const AFTER_BIRTH = [...MONTHS, ...QUARTERS].map(({ topic }) => topic);
const MAX_LINES_ON_OPENING = 6;

function drawingFor({ topic, garden }: BookChapter): ArtName {
  if (topic === ENDED_PREGNANCY.topic) return 'resting';
  if (topic === RESTING.topic) return 'night';
  return DRAWINGS[AFTER_BIRTH.indexOf(topic) % DRAWINGS.length] ?? garden;
}

/** A chapter's opening page, then its memories. */
export function chapterPages(
  chapter: BookChapter,
  firstPageNumber: number,
  theme: Theme,
): UnboundPage[] {
  const centred = { width: TEXT_WIDTH, align: 'center' } as const;
  const openingStyle = resized(STYLES.lead, 14);
  const openingWords = textBlock(chapter.opening, openingStyle, centred);
  const needsOwnPages = openingWords.height > MAX_LINES_ON_OPENING * openingStyle.leading;

  const words = stack(
    labelBlock([chapter.label, chapter.dates], theme, centred, resized(STYLES.label, 9)),
    8,
    textBlock(chapter.title, resized(STYLES.display, 34), { ...centred, maxHeight: 100 }),
    12,
    needsOwnPages ? EMPTY_BLOCK : openingWords,
  );
  const maxHeight = CONTENT.size - words.height - 30;
  const { coverPhoto } = chapter;
  const picture = coverPhoto
    ? borderedPhoto(coverPhoto, { width: TEXT_WIDTH, height: Math.min(maxHeight, 330) })
    : roundArt(drawingFor(chapter), Math.min(maxHeight, 240), theme.sky);
  const opening = unboundPage('opening', (left) => [
    ...(coverPhoto ? [background(theme.sky)] : []),
    ...inMiddleOfPage(stack(picture, 30, indented(TEXT_INSET, words)), left),
  ]);

  const segments = [
    ...(needsOwnPages ? openingSegments(chapter.opening) : []),
    ...segmentsOf(chapter.entries, theme),
  ];
  return [opening, ...memoryPages(segments, firstPageNumber + 1, theme)];
}
