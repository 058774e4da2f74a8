import { photosOn } from '@plumlet/core/book/checkVolume';
import { layoutChapter } from '@plumlet/core/book/layoutChapter';
import { aBookMemory, aJournal, onDay, somePhotos } from '@plumlet/core/book/test/journals';
import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { Cancelled, MAX_PHOTO_CHARACTERS, printableHtml } from '../book/printableHtml';
import { offline, onlyFor, TestPhone } from '../test/TestPhone';
import { readChapterPages } from './chapterPdf';

const server = sharedServer();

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

  async function firstMonth() {
    const journal = await phone.journal();
    const chapter = journal.chapters.find(({ id }) => id === 'month-1');
    return readChapterPages(phone.account, journal, chapter, {});
  }

  it('has no empty frame for it', async () => {
    expect((await firstMonth()).pages.map(photosOn)).toEqual([[], []]);
  });

  it('says why it is left out', async () => {
    expect((await firstMonth()).missing.explanation).toMatch(/1 photo .* Another phone/);
  });

  it('names the connection when there is none', async () => {
    phone.network = offline;

    expect((await firstMonth()).missing.explanation).toMatch(/connection/);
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

  it('stops being made when it is cancelled', async () => {
    const controller = new AbortController();
    const observer = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(printableHtml(account, printer, pages, observer)).rejects.toThrow(Cancelled);
  });
});
