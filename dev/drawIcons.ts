import { disc, plumlet, svgDocument } from '@plumlet/core/garden/shapes';
import sharp from 'sharp';

import { lightColors } from '../src/styles/colors';

// Redraws assets/ from the garden's own sleeping plum: `npx tsx dev/drawIcons.ts`.

const MARK = disc(0, 0, 21, lightColors.tealFill) + plumlet({ x: -0.5, y: 4 });

function markInSquare(side: number) {
  const svg = svgDocument(`${-side / 2} ${-side / 2} ${side} ${side}`, MARK);
  return sharp(Buffer.from(svg)).resize(1024, 1024);
}

void markInSquare(52).flatten({ background: lightColors.bar }).toFile('assets/icon.png');
// Android masks the outer third of an adaptive icon.
void markInSquare(78).toFile('assets/mark.png');
