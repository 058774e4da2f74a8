import PDFDocument from 'pdfkit';

import { drawLine } from './drawLine';

const LABEL = {
  kind: 'text',
  box: { x: 0, y: 0, width: 200, height: 12 },
  face: 'label',
  size: 8,
  tracking: 1,
  color: '#000000',
  baseline: 9,
  align: 'left',
  rightToLeft: false,
};

it.each([
  ['ROBIN', 1],
  ['سلمى', 0],
  ['সোনামণি', 0],
])('spaces the letters of a label that says %s by %i', (text, characterSpacing) => {
  const pdf = new PDFDocument({ font: '' });
  const draw = jest.spyOn(pdf, 'text');

  drawLine(pdf, { ...LABEL, text }, false);

  expect(draw.mock.lastCall.at(-1)).toMatchObject({ characterSpacing });
});
