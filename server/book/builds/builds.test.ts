import { randomUUID } from 'node:crypto';

import { asFormat1 } from '@plumlet/core/book/format1';
import { aMemory, someLines } from '@plumlet/core/test/builders';
import { PDFDocument } from 'pdf-lib';

import { cropsFolder } from '../../files/keys';
import { testServer } from '../../test/testServer';
import {
  aBuild,
  aQuickBuild,
  askForBuild,
  bookFilesOf,
  previewOf,
  writePhotoMemory,
} from '../test/books';

const server = testServer({}, { log: { level: 'silent' } });

const aMemoryAwaiting = (id) => aMemory({ type: 'photo', mediaIds: [id] });

describe('a book with the partner’s photo in it', () => {
  let owner, partner, photoId, build;

  beforeAll(async () => {
    ({ owner, partner } = await server.aFamily());
    [photoId] = (await writePhotoMemory(partner)).data.mediaIds;
    build = await aBuild(owner);
  });

  it.each([
    ['interior', 24],
    ['cover', 1],
  ])('gives its maker the %s as a PDF', async (file, pageCount) => {
    const { body } = await owner.get(`/book/builds/${build.id}/${file}.pdf`);

    expect((await PDFDocument.load(new Uint8Array(body))).getPageCount()).toBe(pageCount);
  });

  it('is not built again for the same pages', async () => {
    expect((await askForBuild(owner)).body).toEqual({ id: build.id, status: 'ready', progress: 1 });
  });

  it('is not the partner’s to download', async () => {
    expect((await partner.get(`/book/builds/${build.id}/interior.pdf`)).status).toBe(404);
  });

  it('leaves nothing but its two files in its maker’s folder', async () => {
    const files = await bookFilesOf(server, owner);

    expect(files).toEqual(['cover.pdf', 'interior.pdf']);
  });

  it('caches the crop in the photo’s own folder', async () => {
    expect(await server.dependencies.files.list(cropsFolder(photoId))).toHaveLength(1);
  });
});

it('refuses to freeze pages that changed after the preview', async () => {
  const { owner, partner } = await server.aFamily();
  const previewed = await previewOf(owner);
  await partner.write('memory', aMemory());

  const reply = await owner.post('/book/builds', previewed);

  expect(reply).toMatchObject({ status: 409, body: { code: 'pages_differ' } });
});

it('refuses a book whose photo has not been uploaded', async () => {
  const owner = await server.anOwner();
  await owner.write('memory', aMemoryAwaiting(randomUUID()));

  expect(await askForBuild(owner)).toMatchObject({ status: 409, body: { code: 'files_missing' } });
});

it('lists the files awaited for shared memories, and not for the partner’s private ones', async () => {
  const { owner, partner } = await server.aFamily();
  const id = randomUUID();
  await writePhotoMemory(partner);
  await partner.write('memory', aMemoryAwaiting(id));
  await partner.write('memory', { ...aMemoryAwaiting(randomUUID()), private: true });

  expect((await owner.get('/book/awaited-files')).body.ids).toEqual([id]);
});

it('refuses a fourth build while three are under way', async () => {
  const owner = await server.anOwner();
  for (let count = 0; count < 3; count++) await aQuickBuild(server, owner);
  await server.dependencies.pool.query(
    `UPDATE book_builds SET status = 'building' WHERE user_id = $1`,
    [owner.id],
  );

  expect(await askForBuild(owner)).toMatchObject({
    status: 429,
    body: { code: 'too_many_builds' },
  });
});

it('stops giving a PDF to someone who has left the family', async () => {
  const { owner, partner } = await server.aFamily();
  const { id } = await aQuickBuild(server, partner);

  await owner.delete('/family/partner');

  expect((await partner.get(`/book/builds/${id}/interior.pdf`)).status).toBe(404);
});

it.each([{}, { volume: 0, fingerprint: 'f'.repeat(64) }, { volume: 1, fingerprint: 'f' }])(
  'refuses the request %j',
  async (request) => {
    const owner = await server.anOwner();

    expect((await owner.post('/book/builds', request)).status).toBe(400);
  },
);

it('takes the pages that a format 1 app previewed, which has no focal points', async () => {
  const owner = await server.anOwner();
  await writePhotoMemory(owner);
  const previewed = await previewOf(owner, asFormat1);
  owner.format = null;

  expect((await owner.post('/book/builds', previewed)).status).toBe(200);
});

it('takes a format 1 app’s pages, which lack the lines that the partner added', async () => {
  const { owner, partner } = await server.aFamily();
  const memory = await owner.write('memory', aMemory());
  const previewed = await previewOf(owner);
  await partner.write('addedLines', someLines(memory.id));
  owner.format = null;

  expect((await owner.post('/book/builds', previewed)).status).toBe(200);
});
