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
import { dedicationBlock, titleBlock, type Titles } from './titles';
import { unboundPage } from './unboundPage';

const PHOTO_SIDE = 200;
const RULE_WIDTH = 48;

export const titlePage = (
  titles: Titles,
  dedication: string,
  photo: BookPhoto | null,
  design: Design,
) =>
  unboundPage(
    'title',
    (left) => {
      const { contentSize, hasDrawings, theme } = design;
      const heading = stack(
        titleBlock(titles, 40, design),
        18,
        dedication
          ? indented((contentSize - RULE_WIDTH) / 2, rule(RULE_WIDTH, theme.rule))
          : EMPTY_BLOCK,
      );
      const room = contentSize - PHOTO_SIDE - 24 - heading.height - 18;
      const words = stack(heading, 18, dedicationBlock(dedication, room, design));
      const drawing = hasDrawings ? centredArt('plumlet', 76, contentSize) : EMPTY_BLOCK;
      const picture = photo
        ? centredPhoto(photo, smallFrame(photo, PHOTO_SIDE), contentSize)
        : drawing;
      return inMiddleOfPage(stack(picture, 24, words), left, design);
    },
    photo !== null,
  );

export const dedicationPage = (dedication: string, design: Design) =>
  unboundPage('dedication', (left) => {
    const { contentSize, hasDrawings } = design;
    const drawing = hasDrawings ? centredArt('posy', 64, contentSize) : EMPTY_BLOCK;
    const words = dedicationBlock(dedication, contentSize - drawing.height - 20, design);
    return [background(design), ...inMiddleOfPage(stack(drawing, 20, words), left, design)];
  });
