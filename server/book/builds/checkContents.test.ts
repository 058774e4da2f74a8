import { codesIn, photosIn } from '@plumlet/core/api/bookPages';
import { aMemory, someLines } from '@plumlet/core/test/builders';

import { anEdit } from '../../test/Caller';
import { sharedServer } from '../../test/testServer';
import { writeClip } from '../listening/test/links';
import { previewOf, writePhotoMemory, writeVoiceNote } from '../test/books';

const server = sharedServer();

let owner, partner, memory, previewed;

beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  memory = await writePhotoMemory(partner);
  previewed = await previewOf(owner);
});

const refusalOf = async (request) => (await owner.post('/book/builds', request)).body.code;

it.each([
  ['turned private', { private: true }],
  ['been deleted', { deletedAt: '2026-03-24T10:00:00+01:00' }],
  ['been deleted for good', null],
  ['lost its photo', { mediaIds: [], photos: [] }],
])('refuses pages whose memory has since %s', async (_, change) => {
  await partner.push(anEdit(memory, change));

  expect(await refusalOf(previewed)).toBe('contents_gone');
});

it('refuses pages whose added lines have since been removed', async () => {
  const own = await owner.write('memory', aMemory());
  const lines = await partner.write('addedLines', someLines(own.id));
  const withLines = await previewOf(owner);

  await partner.push(anEdit(lines, null));

  expect(await refusalOf(withLines)).toBe('contents_gone');
});

it('refuses the maker’s own memory if it was previewed as shared and is now private', async () => {
  const own = await owner.write('memory', aMemory());
  const withOwn = await previewOf(owner);

  await owner.push(anEdit(own, { private: true }));

  expect(await refusalOf(withOwn)).toBe('contents_gone');
});

it('takes a private memory that the maker added', async () => {
  const own = await owner.write('memory', aMemory({ private: true }));
  await owner.write('bookDraft', { addedPrivateIds: [own.id] }, { id: 'bookDraft' });

  expect((await owner.post('/book/builds', await previewOf(owner))).status).toBe(200);
});

it.each([
  ['called private', (id) => [{ id, isPrivate: true }]],
  ['not named', () => []],
])('refuses a photo of the partner’s private memory, which is %s', async (_, recordsFor) => {
  await partner.push(anEdit(memory, { private: true }));

  expect(await refusalOf({ ...previewed, records: recordsFor(memory.id) })).toBe('contents_gone');
});

it('refuses another family’s photo in place of a memory’s own', async () => {
  const stranger = await writePhotoMemory(await server.anOwner());

  photosIn(previewed.volume)[0].photoId = stranger.data.mediaIds[0];

  expect(await refusalOf(previewed)).toBe('contents_gone');
});

it('refuses a code that would lead to a photo', async () => {
  await writeVoiceNote(owner);
  await owner.write('bookDraft', { voicesInPrint: true }, { id: 'bookDraft' });
  const withCode = await previewOf(owner);

  Object.assign(codesIn(withCode.volume)[0], {
    memoryId: memory.id,
    fileId: memory.data.mediaIds[0],
  });

  expect(await refusalOf(withCode)).toBe('invalid');
});

it('refuses a clip’s video in place of its still', async () => {
  const { id, data } = await writeClip(owner, 'memory', aMemory);

  Object.assign(photosIn(previewed.volume)[0], { memoryId: id, photoId: data.photos[0].clip.id });

  expect(await refusalOf(previewed)).toBe('invalid');
});
