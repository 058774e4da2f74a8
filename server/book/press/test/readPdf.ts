import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PDFDocument, PDFName, PDFStream } from 'pdf-lib';

const PIXELS_PER_POINT = 150 / 72;
const BLEED = 9;

const pdfium = PDFiumLibrary.init();

export const openPdf = (bytes) => PDFDocument.load(new Uint8Array(bytes));

const objectsOf = async (bytes) =>
  (await openPdf(bytes)).context.enumerateIndirectObjects().map(([, object]) => object);

/** The PDF's dictionaries, as it spells them. */
export const dictionariesOf = async (bytes) =>
  (await objectsOf(bytes)).map((object) =>
    String(object instanceof PDFStream ? object.dict : object),
  );

export const imagesOf = async (bytes) =>
  (await objectsOf(bytes))
    .filter(({ dict }) => dict?.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .map(({ contents }) => Buffer.from(contents));

async function withPage(bytes, number, read) {
  const pdf = await (await pdfium).loadDocument(bytes);
  try {
    return await read(pdf.getPage(number - 1));
  } finally {
    pdf.destroy();
  }
}

export const textOfPage = (bytes, number) => withPage(bytes, number, (page) => page.getText());

/** RGBA, at 150 pixels to the inch. */
export const renderPage = (bytes, number) =>
  withPage(bytes, number, (page) => page.render({ scale: PIXELS_PER_POINT, render: 'bitmap' }));

/** The red, green and blue at a point of the trimmed page. */
export function colorAt({ data, width }, x, y) {
  const [column, row] = [x, y].map((points) => Math.round((points + BLEED) * PIXELS_PER_POINT));
  const start = 4 * (row * width + column);
  return [...data.subarray(start, start + 3)];
}
