import type { Drawing } from '@plumlet/core/book/draw/art';
import type { Box } from '@plumlet/core/book/geometry';
import { svgDocument } from '@plumlet/core/garden/shapes';
import svgToPdf from 'svg-to-pdfkit';

export function drawVectors(pdf: PDFKit.PDFDocument, { view, markup }: Drawing, at: Box) {
  const svg = svgDocument(`${view.x} ${view.y} ${view.width} ${view.height}`, markup);
  svgToPdf(pdf, svg, at.x, at.y, { width: at.width, height: at.height, assumePt: true });
}
