import { ENDED_PREGNANCY, MONTHS, QUARTERS, RESTING } from '../../family/chapterOutlines';
import { withClipCodes } from '../arrangements/codes';
import { edgeToEdge, photoAboveWords } from '../arrangements/bleeds';
import type { Words } from '../arrangements/notes';
import type { ChapterStart } from '../contents/parts';
import type { Design } from '../design';
import type { ArtName } from '../draw/art';
import { background, indented, roundArt, row, stack, type Block } from '../layout/blocks';
import type { DrawPage } from '../layout/segments';
import { datedCaption, labelBlock, textBlock, type TextBounds } from '../layout/textBlocks';
import { resized, STYLES } from '../text/styles';
import { PAPER } from '../themes';

/** The tree is in fruit for three years, so those chapters take these drawings in turn. */
const DRAWINGS: ArtName[] = ['bough', 'flowerBed', 'night', 'kite', 'windfall', 'sunrise', 'fruit'];
const AFTER_BIRTH = [...MONTHS, ...QUARTERS].map(({ topic }) => topic);
const DRAWING = { size: 62, gap: 16 };
/** Longer opening words follow the heading as running text. */
const MAX_SHORT_OPENING = { characters: 200, paragraphs: 2 };
const NARROW = 250;

function drawingFor({ topic, garden }: ChapterStart): ArtName {
  if (topic === ENDED_PREGNANCY.topic) return 'resting';
  if (topic === RESTING.topic) return 'night';
  return DRAWINGS[AFTER_BIRTH.indexOf(topic) % DRAWINGS.length] ?? garden;
}

export const hasShortOpening = ({ opening }: ChapterStart) =>
  opening.length <= MAX_SHORT_OPENING.characters &&
  opening.split('\n').length <= MAX_SHORT_OPENING.paragraphs;

function headingWords(start: ChapterStart, titleSize: number, sky: string, design: Design): Words {
  // Otherwise a line could end between a day and its month.
  const datesInColumn = start.dates.replace(' – ', ' –\n');
  const words = (bounds: TextBounds) =>
    stack(
      labelBlock(
        [start.label, bounds.width < NARROW ? datesInColumn : start.dates],
        design.theme,
        bounds,
      ),
      3,
      textBlock(start.title, resized(STYLES.title, bounds.width < NARROW ? 24 : titleSize), {
        ...bounds,
        maxHeight: bounds.width < NARROW ? 130 : 76,
      }),
      3,
      textBlock(hasShortOpening(start) ? start.opening : '', resized(STYLES.lead, 13), {
        ...bounds,
        maxHeight: bounds.width < NARROW ? 200 : 62,
      }),
    );
  if (!design.hasDrawings) return words;

  const drawing = roundArt(drawingFor(start), DRAWING.size, sky);
  return ({ width }) =>
    width < NARROW
      ? stack(drawing, DRAWING.gap, words({ width }))
      : row(
          words({ width: width - DRAWING.size - DRAWING.gap }),
          indented(width - DRAWING.size, drawing),
        );
}

/** A thin chapter's, above its first memory. */
export const headingBlock = (start: ChapterStart, design: Design): Block =>
  headingWords(start, 26, design.theme.sky, design)({ width: design.contentSize });

/** A full chapter's first page: its photo, its heading and, in small type, the photo's own date. */
export function drawOpening(start: ChapterStart, design: Design): DrawPage | null {
  const { photo } = start;
  if (!photo) return null;
  const heading = headingWords(start, 32, PAPER, design);
  const words: Words = (bounds) =>
    stack(
      heading(bounds),
      8,
      datedCaption([`Photo: ${photo.date}`], photo.caption, design.theme, {
        ...bounds,
        maxHeight: 70,
      }),
    );
  const draw =
    edgeToEdge({ ...photo, wholePage: false }, words, design) ??
    photoAboveWords(photo, words({ width: design.contentSize }), design);
  return (left, isOnRight) => [
    ...(design.hasDrawings ? [background(design)] : []),
    ...withClipCodes(draw(left, isOnRight), photo.hasCode ? [photo] : [], left, design),
  ];
}
