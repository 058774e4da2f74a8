import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import {
  background,
  centredArt,
  EMPTY_BLOCK,
  indented,
  inMiddleOfPage,
  rule,
  stack,
} from '../layout/blocks';
import { centredPhoto, smallFrame } from '../layout/photos';
import { dedicationBlock, DEFAULT_DEDICATION, titleBlock, type Titles } from './titles';
import { unboundPage } from './unboundPage';

const PHOTO_SIDE = 200;
const RULE_WIDTH = 48;

export const titlePage = (titles: Titles, photo: BookPhoto | null, design: Design) =>
  unboundPage(
    'title',
    (left) => {
      const { contentSize, hasDrawings, theme } = design;
      const heading = stack(
        titleBlock(titles, 40, design),
        18,
        indented((contentSize - RULE_WIDTH) / 2, rule(RULE_WIDTH, theme.rule)),
      );
      const room = contentSize - PHOTO_SIDE - 24 - heading.height - 18;
      const words = stack(
        heading,
        18,
        dedicationBlock(titles.dedication || DEFAULT_DEDICATION, room, design),
      );
      const drawing = hasDrawings ? centredArt('plumlet', 76, contentSize) : EMPTY_BLOCK;
      const picture = photo
        ? centredPhoto(photo, smallFrame(photo, PHOTO_SIDE), contentSize)
        : drawing;
      return inMiddleOfPage(stack(picture, 24, words), left, design);
    },
    photo !== null,
  );

/** Moves the next page to the other side of its spread. */
export const blankPage = (design: Design) =>
  unboundPage('blank', (left) => {
    const drawing = design.hasDrawings ? centredArt('posy', 64, design.contentSize) : EMPTY_BLOCK;
    return [background(design), ...inMiddleOfPage(drawing, left, design)];
  });
