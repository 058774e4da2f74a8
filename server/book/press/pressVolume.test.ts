import { aPhoto, aRecording } from '@plumlet/core/book/test/journals';
import { itemsOf } from '@plumlet/core/book/test/reading';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { mediaKey } from '../../files/keys';
import { openFiles } from '../../files/openFiles';
import { aTemporaryFolder } from '../../files/test/temporaryFolder';
import { pressVolume } from './pressVolume';
import { aPicture, aPressRun, MEMORY_PAGE } from './test/pressing';
import { colorAt, dictionariesOf, imagesOf, openPdf, renderPage, textOfPage } from './test/readPdf';

const LINK = 'https://plumlet.example/listen/Qm9va3MgYXJlIGZvciBrZWVwaW5nIGZvcmV2ZXI';
const MEDIUM_SKIN_TONE = [0xd5, 0xab, 0x88];

let files;
beforeAll(async () => {
  ({ files } = await openFiles({ mediaDir: aTemporaryFolder() }));
});

async function pdfsOf(run) {
  await pressVolume(files, run);
  return {
    interior: await files.readBytes(run.interiorKey),
    cover: await files.readBytes(run.coverKey),
  };
}

describe('the press files', () => {
  const lines = [
    'Zoë Таня 👶🏽 🫧',
    'Καλημέρα',
    'Kɔfi ნინო',
    '亲爱的宝宝',
    '아가야',
    'שלום',
    'سمر',
    'कमल',
  ];
  const run = aPressRun(
    { type: 'voice', title: '<b>&"', text: lines.join('\n'), recording: aRecording() },
    { draft: { title: 'The year you came', voicesInPrint: true } },
  );

  let interior, cover;

  beforeAll(async () => {
    itemsOf('code', run.volume.pages)[0].url = LINK;
    ({ interior, cover } = await pdfsOf(run));
  });

  it.each([
    ['8.75 in square', 'getMediaBox', { x: 0, y: 0, width: 630, height: 630 }],
    ['bled to the edge', 'getBleedBox', { x: 0, y: 0, width: 630, height: 630 }],
    ['trimmed to 8.5 in', 'getTrimBox', { x: 9, y: 9, width: 612, height: 612 }],
  ])('have every page %s', async (_, getBox, box) => {
    const pages = (await openPdf(interior)).getPages();

    expect(pages.map((page) => page[getBox]())).toEqual(Array(24).fill(box));
  });

  it('have a cover of one sheet, 19 by 10.25 in', async () => {
    const pages = (await openPdf(cover)).getPages();

    expect(pages.map((page) => page.getSize())).toEqual([{ width: 19 * 72, height: 10.25 * 72 }]);
  });

  it('have the title on the cover', async () => {
    expect(await textOfPage(cover, 1)).toContain('The year you came');
  });

  it('embed every font that they use', async () => {
    const all = await dictionariesOf(interior);
    const named = (key, dictionaries) =>
      new Set(dictionaries.join().match(new RegExp(`(?<=/${key} )\\S+`, 'g')));

    const embedded = named(
      'FontName',
      all.filter((entries) => entries.includes('/FontFile')),
    );

    expect(embedded.size).toBeGreaterThan(lines.length);
    expect(named('BaseFont', all)).toEqual(embedded);
  });

  it('hold no transparency', async () => {
    const all = [...(await dictionariesOf(interior)), ...(await dictionariesOf(cover))];

    expect(all.filter((entries) => /\/SMask|\/Transparency|\/ca 0/i.test(entries))).toEqual([]);
  });

  it.each(['<b>&"', 'Zoë Таня', ...lines.slice(1)])('print %s as typed', async (words) => {
    expect(await textOfPage(interior, MEMORY_PAGE)).toContain(words);
  });

  it('print an emoji in its skin tone', async () => {
    const { data } = await renderPage(interior, MEMORY_PAGE);

    expect(Buffer.from(data).includes(Buffer.from(MEDIUM_SKIN_TONE))).toBe(true);
  });

  it('print a code that scans at 150 dpi', async () => {
    const { data, width, height } = await renderPage(interior, MEMORY_PAGE);

    expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(LINK);
  });

  it('credit the emoji on the last page', async () => {
    expect(await textOfPage(interior, 24)).toMatch(/Twemoji.*CC BY 4\.0/);
  });
});

describe('a photo in the press files', () => {
  /** In a frame of its own shape, unless `changes` has another. */
  async function pressed(size, picture = aPicture(size).jpeg(), changes = {}) {
    const { id: photoId } = aPhoto();
    const box = { x: 20, y: 20, width: 400, height: (400 * size.height) / size.width };
    const item = { kind: 'photo', photoId, box, focus: { x: 0.5, y: 0.5 }, ...changes };
    const page = { width: 612, height: 612, bleed: 9, items: [item] };
    const volume = { title: 'A photo', pages: [page], cover: { ...page, items: [] } };
    const run = {
      volume,
      interiorKey: `${photoId}/interior.pdf`,
      coverKey: `${photoId}/cover.pdf`,
    };
    await files.put(mediaKey(photoId, 'full'), await picture.toBuffer());
    const { interior } = await pdfsOf(run);
    const [image] = await imagesOf(interior);
    return { run, photoId, interior, image: sharp(image), box };
  }
  const SMALL = { width: 640, height: 480 };
  const strongestOf = (color) => ['red', 'green', 'blue'][color.indexOf(Math.max(...color))];

  it('is scaled to 300 ppi', async () => {
    const { image, box } = await pressed({ width: 3200, height: 2400 });

    expect(((await image.metadata()).width / box.width) * 72).toBeCloseTo(300, 0);
  });

  it('is never enlarged', async () => {
    const { image } = await pressed(SMALL);

    expect(await image.metadata()).toMatchObject(SMALL);
  });

  it('loses its location and other metadata', async () => {
    const geotagged = aPicture(SMALL)
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg();

    const { image } = await pressed(SMALL, geotagged);

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it('is converted from Display P3 to sRGB', async () => {
    const { image } = await pressed(SMALL, aPicture(SMALL).withIccProfile('p3').jpeg());

    const [red, green] = await image.raw().toBuffer();

    expect(red - green).toBeGreaterThan(240);
  });

  it('stands upright when its file is stored on its side', async () => {
    const onItsSide = aPicture(SMALL).withMetadata({ orientation: 6 }).jpeg();

    const { interior, box } = await pressed({ width: 480, height: 640 }, onItsSide);

    const page = await renderPage(interior, 1);
    const topAndBottom = [10, box.height - 10].map((down) =>
      colorAt(page, box.x + 10, box.y + down),
    );
    expect(topAndBottom.map(strongestOf)).toEqual(['red', 'blue']);
  });

  it('is cropped where the parent chose', async () => {
    const leftSquare = { box: { x: 0, y: 0, width: 600, height: 600 }, focus: { x: 0, y: 0.5 } };

    const { image } = await pressed(SMALL, undefined, leftSquare);

    const [red] = (await image.stats()).channels;
    expect(red.mean / 255).toBeCloseTo(320 / 480, 1);
  });

  it('keeps its proportions when its record has the wrong size', async () => {
    const { image, box } = await pressed(SMALL, aPicture({ width: 600, height: 900 }).jpeg());

    const { width, height } = await image.metadata();

    expect(width / height).toBeCloseTo(box.width / box.height, 1);
  });

  it('comes from its cached crop in a rebuild', async () => {
    const { run, photoId } = await pressed(SMALL);
    await files.put(mediaKey(photoId, 'full'), Buffer.from('no longer a photo'));

    const { interior } = await pdfsOf(run);

    expect(await imagesOf(interior)).toHaveLength(1);
  });
});
