import { randomUUID } from 'node:crypto';

import { PAGE_LIMITS, PAGES_VERSION, photosIn } from '@plumlet/core/api/bookPages';
import { buildRequestOf } from '@plumlet/core/book/buildRequest';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { aCrowdedJournal, aUsualJournal } from '@plumlet/core/book/test/families';
import {
  aBookMemory,
  aJournal,
  anyJournal,
  aRecording,
  onDay,
} from '@plumlet/core/book/test/journals';
import { SEEDED } from '@plumlet/core/test/builders';
import fc from 'fast-check';

import { sharedServer } from '../../test/testServer';

const server = sharedServer();

const requestFor = (input) => buildRequestOf(layoutBook(input).volumes[0], input);

const box = { x: 0, y: 0, width: 100, height: 100 };
const SHAPE = { kind: 'shape', box, color: '#000000', radius: 0 };
const ART = { kind: 'art', box, name: 'sun', round: false };
const CODE = { kind: 'code', box, memoryId: randomUUID(), fileId: randomUUID() };
const PHOTO = {
  kind: 'photo',
  box,
  memoryId: randomUUID(),
  photoId: randomUUID(),
  focus: { x: 0, y: 0 },
};
const LINE = requestFor(aJournal()).volume.pages[0].items.find(({ kind }) => kind === 'text');

let owner;
beforeAll(async () => {
  owner = await server.anOwner();
});

async function answerTo(change) {
  const request = requestFor(aJournal());
  change(request.volume, request);
  return (await owner.post('/book/builds', request)).body;
}

const onPage2 =
  (item, count = 1) =>
  (volume) =>
    (volume.pages[1].items = Array(count).fill(item));
const onEveryPage = (item, count) => (volume) =>
  volume.pages.forEach((page) => (page.items = Array(count).fill(item)));

/** Each bar of a waveform is a shape, so these make the largest request. */
function aDailyVoiceNote() {
  const note = { type: 'voice', title: '', text: '' };
  const notes = Array.from({ length: 1_100 }, (_, day) =>
    aBookMemory({ ...note, recording: aRecording(), occurredAt: onDay(1 + (day % 900)) }),
  );
  return aJournal(notes, { draft: { style: 'photographic' } });
}

// These journals' records aren't on the server, which is checked once the pages have been taken.
it.each([
  ['an illustrated softcover', () => aUsualJournal({ style: 'illustrated', format: 'softcover' })],
  ['a book with codes', () => aUsualJournal({ voicesInPrint: true })],
  ['a thick book of photos', aCrowdedJournal],
  ['three years of daily voice notes', aDailyVoiceNote],
])('takes the pages of %s', async (_, journal) => {
  const { body } = await owner.post('/book/builds', requestFor(journal()));

  expect(body.code).toBe('contents_gone');
});

it('takes the pages of any journal', async () => {
  const property = fc.asyncProperty(anyJournal, async ({ input }) => {
    const sender = await server.anOwner();
    const request = requestFor(input);
    for (const photo of photosIn(request.volume)) photo.photoId = PHOTO.photoId;
    request.records.push({ id: randomUUID(), isPrivate: false });

    const { body } = await sender.post('/book/builds', request);

    expect(body).toMatchObject({ code: 'contents_gone' });
  });

  await fc.assert(property, { ...SEEDED, numRuns: 5 });
});

it.each([
  ['a code with an address', onPage2({ ...CODE, url: 'https://example.com' })],
  ['a code on the cover', ({ cover }) => cover.items.push(CODE)],
  ['an unknown kind of item', onPage2({ ...SHAPE, kind: 'video' })],
  ['an unknown drawing', onPage2({ ...ART, name: 'constructor' })],
  ['a colour that is a name', onPage2({ ...SHAPE, color: 'red' })],
  ['a box far off the page', onPage2({ ...SHAPE, box: { ...box, x: 1e9 } })],
  ['a photo with no width', onPage2({ ...PHOTO, box: { ...box, width: 0 } })],
  ['a photo named by a path', onPage2({ ...PHOTO, photoId: '../store-id' })],
  ['an endless line', onPage2({ ...LINE, text: 'a'.repeat(PAGE_LIMITS.charactersInLine + 1) })],
  ['a page of another size', ({ pages }) => (pages[3].width = 540)],
  ['a spine of another width', ({ cover }) => (cover.width += 9)],
  ['an odd number of pages', ({ pages }) => pages.push(pages[1])],
  ['a volume past the last', (volume) => (volume.number = 2)],
  ['a title that can’t be stored', (volume) => (volume.title = 'a\0b')],
])('refuses %s', async (_, change) => {
  expect((await answerTo(change)).code).toBe('invalid');
});

it.each([
  ['items on a page', onPage2(SHAPE, PAGE_LIMITS.itemsOnPage + 1)],
  ['characters on a page', onPage2({ ...LINE, text: 'a'.repeat(1_000) }, 21)],
  ['pixels on a page', onPage2({ ...PHOTO, box: { ...box, width: 612, height: 612 } }, 3)],
  ['drawings', onEveryPage(ART, 100)],
  ['emoji', onEveryPage({ ...LINE, text: '🌸'.repeat(1_000) }, 1)],
  ['bytes', (volume) => (volume.title = 'a'.repeat(PAGE_LIMITS.bytes))],
])('refuses too many %s', async (_, change) => {
  expect((await answerTo(change)).code).toBe('too_large');
});

it('says which page has a character that no font has', async () => {
  const { message } = await answerTo(onPage2({ ...LINE, text: 'A rune ᚠ' }));

  expect(message).toContain('We can’t print ᚠ on page 2');
});

it('tells an app that is newer than the server to wait', async () => {
  const answer = await answerTo((_, request) => (request.version = PAGES_VERSION + 1));

  expect(answer.code).toBe('pages_too_new');
});
