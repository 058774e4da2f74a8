import type { PressCanvas, PressCode, PressPhoto } from '@plumlet/core/api/bookPages';
import { drawingOf } from '@plumlet/core/book/draw/art';
import { CODE_COLOR, qrOutline } from '@plumlet/core/book/draw/qrCode';

import { drawVectors } from './drawing';
import { drawLine } from './drawLine';

type CropOf = (photo: PressPhoto) => Promise<Buffer>;

const KANA = /[\u3041-\u30FA]/;

function addPage(pdf: PDFKit.PDFDocument, { width, height, bleed }: PressCanvas) {
  const size = [width + 2 * bleed, height + 2 * bleed];
  pdf.addPage({ size, margin: 0 }).translate(bleed, bleed);
  Object.assign(pdf.page.dictionary.data, {
    BleedBox: [0, 0, ...size],
    TrimBox: [bleed, bleed, bleed + width, bleed + height],
  });
}

function drawCode(pdf: PDFKit.PDFDocument, { url, box }: PressCode) {
  if (!url) throw new Error('A code has no link');
  const { size, path } = qrOutline(url);
  pdf
    .save()
    .translate(box.x, box.y)
    .scale(box.width / size);
  pdf.fillColor(CODE_COLOR).path(path).fill().restore();
}

export async function drawCanvas(pdf: PDFKit.PDFDocument, canvas: PressCanvas, cropOf: CropOf) {
  const japanese = canvas.items.some((item) => item.kind === 'text' && KANA.test(item.text));
  addPage(pdf, canvas);

  for (const item of canvas.items) {
    const { x, y, width, height } = item.box;
    switch (item.kind) {
      case 'text':
        drawLine(pdf, item, japanese);
        break;
      case 'shape':
        pdf.fillColor(item.color).roundedRect(x, y, width, height, item.radius).fill();
        break;
      case 'photo':
        pdf.image(await cropOf(item), x, y, { width, height });
        break;
      case 'code':
        drawCode(pdf, item);
        break;
      case 'art':
        pdf.save();
        if (item.round) pdf.circle(x + width / 2, y + height / 2, width / 2).clip();
        drawVectors(pdf, drawingOf(item), item.box);
        pdf.restore();
        break;
    }
  }
}
