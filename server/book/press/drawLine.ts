import type { PressText } from '@plumlet/core/api/bookPages';
import { sum } from '@plumlet/core/book/layout/blocks';
import { SPARE_ON_LEFT } from '@plumlet/core/book/layout/textBlocks';
import { EMOJI_ADVANCE } from '@plumlet/core/book/text/characters';

import { drawVectors } from './drawing';
import { emojiDrawing } from './emoji';
import { faceFont, openFont } from './fonts';
import { runsOf, type Run } from './runs';
import { featuresFor } from './shaping';

/** As multiples of the type size. */
const EMOJI = { size: 1.1, aboveBaseline: 0.9 };

function withFont(pdf: PDFKit.PDFDocument, font: string, size: number) {
  // pdfkit takes an opened font, which saves reading it twice, but its types don't say so.
  return pdf.font(openFont(font) as unknown as Buffer, size);
}

/** Spacing would pull apart the letters and marks of a script such as Arabic or Bengali. */
const trackingOf = (font: string, { face, tracking }: PressText) =>
  font === faceFont(face) ? tracking : 0;

function advanceOf(pdf: PDFKit.PDFDocument, run: Run, line: PressText): number {
  const { size } = line;
  if (run.kind === 'emoji') return size * EMOJI_ADVANCE;
  const features = featuresFor(run.text);
  const width = withFont(pdf, run.font, size).widthOfString(run.text, { features });
  return width + trackingOf(run.font, line) * run.text.length;
}

function drawRun(pdf: PDFKit.PDFDocument, run: Run, x: number, line: PressText) {
  const { size, baseline } = line;
  if (run.kind === 'letters') {
    withFont(pdf, run.font, size).text(run.text, x, baseline, {
      baseline: 'alphabetic',
      characterSpacing: trackingOf(run.font, line),
      features: featuresFor(run.text),
      lineBreak: false,
    });
  } else {
    drawVectors(pdf, emojiDrawing(run.text), {
      x: x + (size * (EMOJI_ADVANCE - EMOJI.size)) / 2,
      y: baseline - size * EMOJI.aboveBaseline,
      width: size * EMOJI.size,
      height: size * EMOJI.size,
    });
  }
}

export function drawLine(pdf: PDFKit.PDFDocument, line: PressText, japanese: boolean) {
  const { box } = line;
  const runs = runsOf(line, japanese).map((run) => ({ run, advance: advanceOf(pdf, run, line) }));
  const width = sum(runs.map(({ advance }) => advance));

  pdf.save().fillColor(line.color);
  if (line.turned) pdf.rotate(90, { origin: [box.x + box.width / 2, box.y + box.height / 2] });
  pdf.translate(box.x + Math.max(0, box.width - width) * SPARE_ON_LEFT[line.align], 0);
  // Kerning or joining can make a line slightly wider than it measured.
  if (width > box.width) pdf.scale(box.width / width, 1);

  let x = 0;
  for (const { run, advance } of runs) {
    drawRun(pdf, run, x, line);
    x += advance;
  }
  pdf.restore();
}
