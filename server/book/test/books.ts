import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { BOOK_KINDS, bookInputOf } from '@plumlet/core/book/bookInput';
import { buildRequestOf } from '@plumlet/core/book/buildRequest';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { aMemory } from '@plumlet/core/test/builders';

import { pressFileKey, userBooksFolder } from '../../files/keys';

export const PRINT_SHOP = { checkoutUrl: 'http://127.0.0.1/checkout', secret: 'a test secret' };

export async function writeVoiceNote(author, fields = {}) {
  const bytes = await readFile(path.join(__dirname, '../../../dev/seed/musicBox.m4a'));
  const { id } = await author.upload(bytes, { kind: 'audio' });
  const recording = { id, durationMs: 4000, waveform: [0.2, 0.8] };
  return author.write('memory', aMemory({ type: 'voice', mediaIds: [id], recording, ...fields }));
}

export async function writePhotoMemory(author, fields = {}) {
  const id = await author.uploadPhoto();
  const photos = [{ id, width: 120, height: 80 }];
  return author.write('memory', aMemory({ type: 'photo', mediaIds: [id], photos, ...fields }));
}

/** What a phone would ask for, after previewing the journal as it is now. */
export async function previewOf(parent) {
  const { changes } = await parent.pull();
  const records = changes.filter(({ kind, data }) => data && BOOK_KINDS.includes(kind));
  const input = bookInputOf(records, parent.id);
  return buildRequestOf(layoutBook(input).volumes[0], input);
}

export const askForBuild = async (parent) => parent.post('/book/builds', await previewOf(parent));

export async function untilBuild(parent, id, isThere = ({ status }) => status !== 'building') {
  for (;;) {
    const { body } = await parent.get(`/book/builds/${id}`);
    if (isThere(body)) return body;
    await setTimeout(50);
  }
}

export const aBuild = async (parent) => untilBuild(parent, (await askForBuild(parent)).body.id);

/** A finished build without the seconds that pressing takes. Each file holds only its name. */
export async function aQuickBuild({ dependencies: { pool, files } }, parent, title = 'Juno') {
  const { rows } = await pool.query(
    `INSERT INTO book_builds (user_id, family_id, fingerprint, title, volume, page_count, status)
     VALUES ($1, $2, '', $3, 1, 24, 'ready') RETURNING id, user_id AS "userId"`,
    [parent.id, parent.familyId, title],
  );
  for (const file of ['interior', 'cover']) {
    await files.put(pressFileKey(rows[0], file), Buffer.from(`%PDF-${file}`));
  }
  return rows[0];
}

export async function anOrder(server, parent, title) {
  const { id: buildId } = await aQuickBuild(server, parent, title);
  return (await parent.post('/book/orders', { buildId })).body;
}

/** The names of the files in a user's book folder, at any depth. */
export const bookFilesOf = ({ dependencies: { files } }, user) =>
  fileNamesIn(files, userBooksFolder(user.id));

async function fileNamesIn(files, folder) {
  const names = [];
  for (const name of await files.list(folder)) {
    const isFile = name.includes('.');
    names.push(...(isFile ? [name] : await fileNamesIn(files, `${folder}/${name}`)));
  }
  return names.sort();
}
