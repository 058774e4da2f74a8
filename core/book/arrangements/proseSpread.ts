import type { BookPhoto } from '../contents/entries';
import type { Design } from '../design';
import { inMiddleOf, stack, type Block } from '../layout/blocks';
import { wholePhotoPage, type Candidate } from '../layout/segments';
import { photoPage } from './bleeds';
import type { SpacedBlock } from './prose';

/** A photo on the left page, facing `head` and as much of the `rest` of its words as fits. */
export function proseSpread(
  photo: BookPhoto,
  head: Block,
  rest: SpacedBlock[],
  design: Design,
): Candidate {
  const { contentSize, contentTop } = design;
  let words = head;
  let taken = 0;
  for (const block of rest) {
    const longer = stack(words, block.gapAbove, block);
    if (longer.height > contentSize) break;
    words = longer;
    taken++;
  }
  const page = taken === rest.length ? inMiddleOf(contentSize, words) : words;
  return {
    ...wholePhotoPage(photoPage(photo, [], design), contentSize),
    pageOfWords: 'right',
    needsLeftPage: true,
    span: 1 + taken,
    opposite: (left) => page.draw(left, contentTop),
  };
}
