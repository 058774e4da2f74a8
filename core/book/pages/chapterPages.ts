import { ENDED_PREGNANCY, MONTHS, QUARTERS } from '../../family/chapterOutlines';
import { chapterDates } from '../../family/chapters';
import type { ArtName } from '../draw/art';
import {
  indented,
  inMiddleOfPage,
  MEASURE,
  MEASURE_INSET,
  NOTHING,
  stack,
  FRAME,
  wash,
} from '../layout/blocks';
import type { Piece } from '../layout/options';
import { piecesOf } from '../layout/pieces';
import { runningText } from '../layout/prose';
import { labelBlock, textBlock } from '../layout/textBlocks';
import type { BookChapter } from '../selection';
import { resized, TYPE } from '../text/styles';
import type { Theme } from '../themes';
import { leafOf, type Leaf } from './leaf';
import { memoryLeaves } from './memoryPages';
import { medallion, mountedPhoto } from './ornaments';

/** The tree is in fruit for three years, so those chapters look round the garden in turn. */
const VIEWS: ArtName[] = ['bough', 'flowerBed', 'night', 'kite', 'windfall', 'sunrise', 'fruit'];
const AFTER_BIRTH = [...MONTHS, ...QUARTERS].map(({ topic }) => topic);
const MOST_LINES_ON_OPENING = 6;

function viewFor({ topic, garden }: BookChapter): ArtName {
  if (topic === ENDED_PREGNANCY.topic) return 'resting';
  return VIEWS[AFTER_BIRTH.indexOf(topic) % VIEWS.length] ?? garden;
}

/** A chapter's opening and its memories, when the opening is page number `firstPage`. */
export function chapterLeaves(chapter: BookChapter, firstPage: number, theme: Theme): Leaf[] {
  const centred = { width: MEASURE, align: 'center' } as const;
  const epigraphStyle = resized(TYPE.lead, 14);
  const epigraph = textBlock(chapter.opening, epigraphStyle, centred);
  const runsOn = epigraph.height > MOST_LINES_ON_OPENING * epigraphStyle.leading;

  const words = stack(
    labelBlock([chapter.label, chapterDates(chapter)], theme, centred, resized(TYPE.label, 9)),
    8,
    textBlock(chapter.title, resized(TYPE.display, 34), { ...centred, maxHeight: 100 }),
    12,
    runsOn ? NOTHING : epigraph,
  );
  const room = FRAME.size - words.height - 30;
  const { coverPhoto } = chapter;
  const picture = coverPhoto
    ? mountedPhoto(coverPhoto, { width: MEASURE, height: Math.min(room, 330) })
    : medallion(viewFor(chapter), Math.min(room, 240), theme.sky);
  const opening = leafOf('opening', (left) => [
    ...(coverPhoto ? [wash(theme.sky)] : []),
    ...inMiddleOfPage(stack(picture, 30, indented(MEASURE_INSET, words)), left),
  ]);

  const preface = runningText(runsOn ? chapter.opening : '').map((piece): Piece => ({
    ...piece,
    options: piece.options.map((option) => ({ ...option, memories: [] })),
  }));
  const pieces = [...preface, ...piecesOf(chapter.entries, theme)];
  return [opening, ...memoryLeaves(pieces, firstPage + 1, theme)];
}
