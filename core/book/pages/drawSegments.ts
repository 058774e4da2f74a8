import { inMeadow, onCard } from '../arrangements/meadow';
import type { Design } from '../design';
import {
  background,
  centredArt,
  indented,
  inMiddleOfPage,
  rule,
  sum,
  tagWithMemory,
  type Block,
} from '../layout/blocks';
import { isNearlyEmpty, isSparse, segmentsOn, type PageContents } from '../layout/pageContents';
import { MEMORY_GAP, type PlacedSegment } from '../layout/segments';
import type { Item } from '../types';

const MAX_EXTRA_GAP = 28;
const DIVIDER = { drawing: 18, rule: 48 };

const isProse = (placed?: PlacedSegment) => placed?.candidate.look === 'prose';

const isBetweenMemories = ({ gap }: PlacedSegment) => gap >= MEMORY_GAP;

/** Without one, running text would seem to go on from the words or the photos above it. */
const needsDivider = (placed: PlacedSegment, above?: PlacedSegment) =>
  isBetweenMemories(placed) && isProse(placed) && above?.candidate.look !== 'panel';

const dividerOf = ({ hasDrawings, contentSize, theme }: Design) =>
  hasDrawings
    ? centredArt('sprig', DIVIDER.drawing, contentSize)
    : indented((contentSize - DIVIDER.rule) / 2, rule(DIVIDER.rule, theme.rule));

/** Shares out the page's spare height: first to photos, then to panels, and then between memories. */
function stackSegments(page: PageContents, isOnRight: boolean, design: Design): Block {
  const segments = segmentsOn(page);
  let spare = Math.max(0, design.contentSize - page.height);
  const [ofPhotos = 0, ofPanels = 0] = ['photos', 'panel'].map((look) => {
    const most = sum(
      segments.map(({ candidate }) => (candidate.look === look ? candidate.stretch : 0)),
    );
    const used = Math.min(most, spare);
    spare -= used;
    return most > 0 ? used / most : 0;
  });
  const gapCount = segments.filter(isBetweenMemories).length;
  const extraGap = Math.min(MAX_EXTRA_GAP, spare / Math.max(1, gapCount));

  return {
    height: design.contentSize - spare + extraGap * gapCount,
    draw(left, top) {
      const items: Item[] = [];
      let y = top;
      segments.forEach((placed, index) => {
        const { segment, candidate } = placed;
        const gap = placed.gap + (isBetweenMemories(placed) ? extraGap : 0);
        if (needsDivider(placed, segments[index - 1])) {
          const divider = dividerOf(design);
          items.push(...divider.draw(left, y + (gap - divider.height) / 2));
        }
        const height =
          candidate.height +
          candidate.stretch * (candidate.look === 'photos' ? ofPhotos : ofPanels);
        const drawn = candidate.draw(left, y + gap, height, isOnRight);
        items.push(...(segment.entry ? tagWithMemory(segment.entry.id, drawn) : drawn));
        y += gap + height;
      });
      return items;
    },
  };
}

/** A heading or running text begins at the top of its page. Anything else sits near the middle. */
export function drawSegments(page: PageContents, left: number, isOnRight: boolean, design: Design) {
  const content = stackSegments(page, isOnRight, design);
  const [first] = segmentsOn(page);
  const goesOn = first?.segment.kind === 'text';
  if (design.hasDrawings && isSparse(page, design.contentSize) && !goesOn) {
    return inMeadow(onCard(content, design), left, design);
  }
  // With so few words, only a tint shows that the page was meant.
  if (isNearlyEmpty(page, design.contentSize)) {
    return [background(design), ...inMiddleOfPage(content, left, design)];
  }
  return isProse(first)
    ? content.draw(left, design.contentTop)
    : inMiddleOfPage(content, left, design);
}
