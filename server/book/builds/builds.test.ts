import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';
import { PDFDocument } from 'pdf-lib';

import { cropsFolder } from '../../files/keys';
import { testServer } from '../../test/testServer';
import { textOfPage } from '../press/test/readPdf';
import {
  aBuild,
  aQuickBuild,
  askForBuild,
  bookFilesOf,
  previewOf,
  untilBuild,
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

it('keeps a build’s format and how many volumes it is one of', async () => {
  const owner = await server.anOwner();
  await owner.write('bookDraft', { format: 'softcover' }, { id: 'bookDraft' });
  const request = await previewOf(owner);
  request.volume.volumeCount = 2;

  const { body } = await owner.post('/book/builds', request);

  const { rows } = await server.dependencies.pool.query(
    'SELECT format, volume_count FROM book_builds WHERE id = $1',
    [body.id],
  );
  expect(rows).toEqual([{ format: 'softcover', volume_count: 2 }]);
});

it('prints wording that this server’s own layout doesn’t have', async () => {
  const owner = await server.anOwner();
  const request = await previewOf(owner);
  request.volume.pages[0].items.find(({ kind }) => kind === 'text').text = 'Reworded';

  const { id } = await untilBuild(owner, (await owner.post('/book/builds', request)).body.id);

  const { body } = await owner.get(`/book/builds/${id}/interior.pdf`);
  expect(await textOfPage(body, 1)).toContain('Reworded');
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
