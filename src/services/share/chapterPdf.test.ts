import { photosOn } from '@plumlet/core/book/checkVolume';
import { layoutChapter } from '@plumlet/core/book/layoutChapter';
import { aBookMemory, aJournal, onDay, somePhotos } from '@plumlet/core/book/test/journals';
import { textOn } from '@plumlet/core/book/test/reading';
import { aMemory, someLines } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { Cancelled, MAX_PHOTO_CHARACTERS, printableHtml } from '../book/printableHtml';
import { PdfTooLarge } from '../device/pdfSize';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';
import { readChapterPages } from './chapterPdf';
import { sharePdf } from './sharePdf';

const server = sharedServer();

async function firstMonthOn(phone) {
  const journal = await phone.journal();
  const chapter = journal.chapters.find(({ id }) => id === 'month-1');
  return readChapterPages(phone.account, journal, chapter, {});
}

it('has the lines that the other parent added', async () => {
  const phone = await new TestPhone(server.url).startGarden();
  const memoryId = await phone.save('memory', aMemory());
  await phone.sync();
  const partner = await phone.addPartner();
  await partner.save('addedLines', someLines(memoryId));

  const { pages } = await firstMonthOn(partner);

  expect(pages.map(textOn).join()).toContain('I held the towel.');
});

describe('a chapter with a photo that is still on the other parent’s phone', () => {
  let phone;
  beforeEach(async () => {
    phone = await new TestPhone(server.url).startGarden();
    const partner = await phone.addPartner();
    const photo = await partner.addPhoto();
    await partner.save('memory', aMemory({ photos: [photo], mediaIds: [photo.id] }));
    await partner.trySync(onlyFor('/media', offline));
    await phone.sync();
  });

  it('has no empty frame for it', async () => {
    expect((await firstMonthOn(phone)).pages.map(photosOn)).toEqual([[]]);
  });

  it('says why it is left out', async () => {
    expect((await firstMonthOn(phone)).missing.explanation).toMatch(/1 photo .* Another phone/);
  });

  it('names the connection when there is none', async () => {
    phone.network = offline;

    expect((await firstMonthOn(phone)).missing.explanation).toMatch(/connection/);
  });
});

describe('a chapter of 150 photos that compress badly', () => {
  const memories = Array.from({ length: 25 }, (_, day) =>
    aBookMemory({ photos: somePhotos(6), occurredAt: onDay(day + 1) }),
  );
  const pages = layoutChapter(aJournal(memories), 'month-1');
  const account = { media: { uriOf: async (id) => id } };
  const printer = {
    inlinePhoto: async (_uri, width) => `data:${'A'.repeat(width * width)}`,
    inlineFont: async (name) => name,
  };

  it('holds them all within its size', async () => {
    const addresses = (await printableHtml(account, printer, pages)).match(/data:A+/g);

    expect(addresses).toHaveLength(150);
    expect(addresses.join('').length).toBeLessThanOrEqual(MAX_PHOTO_CHARACTERS);
  });

  it('is made again with smaller photos when the file comes out too large', async () => {
    const share = jest.fn().mockRejectedValueOnce(new PdfTooLarge());

    await sharePdf(account, { ...printer, share }, { pages, name: 'Month 1.pdf' });

    const [first, second] = share.mock.calls.map(([html]) => html.length);
    expect(second).toBeLessThan(0.6 * first);
  });

  it('says so when no try is small enough', async () => {
    const share = () => Promise.reject(new PdfTooLarge());

    await expect(
      sharePdf(account, { ...printer, share }, { pages, name: 'Month 1.pdf' }),
    ).rejects.toThrow('10 MB');
  });

  it('stops being made when it is cancelled', async () => {
    const controller = new AbortController();
    const observer = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(printableHtml(account, printer, pages, observer)).rejects.toThrow(Cancelled);
  });
});
