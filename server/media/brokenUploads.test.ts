import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { BARE_FILE } from '@plumlet/core/api/media';
import { aMemory } from '@plumlet/core/test/builders';
import sharp from 'sharp';

import { mediaKey } from '../files/keys';
import { aJpeg } from '../test/pictures';
import {
  isReceivingFile,
  openRequest,
  scratchFiles,
  scratchRoot,
  slowUpload,
} from '../test/slowUpload';
import { testServer } from '../test/testServer';
import { until } from '../test/until';

const MEGABYTE = 1024 * 1024;

let errors;
const log = { level: 'error', stream: { write: (line) => errors.push(JSON.parse(line).err) } };
const server = testServer({}, { log });
let owner;
let settings;

beforeEach(async () => {
  errors = [];
  owner = await server.anOwner();
  settings = server.dependencies.settings;
});

it('refuses an oversize file before its sender has finished', async () => {
  const upload = slowUpload(owner);

  await upload.begin(Buffer.alloc(31 * MEGABYTE));

  expect(await upload.reply.finally(upload.hangUp)).toMatchObject({ status: 413 });
});

it('hangs up on a refused sender that never finishes', async () => {
  const upload = slowUpload(owner);
  await upload.begin('');

  let megabytes = 0;
  while (megabytes < 500 && (await upload.send(Buffer.alloc(MEGABYTE)))) megabytes++;

  expect(megabytes).toBeLessThan(200);
});

it('takes a phone that leaves halfway for no fault of its own', async () => {
  const upload = slowUpload(owner);
  await upload.begin('the first bytes');
  await until(() => isReceivingFile(settings));

  upload.hangUp();
  await until(async () => (await scratchFiles(settings)).length === 0);
  await owner.get('/health');

  expect(errors).toEqual([]);
});

it('keeps nothing of a bare file whose phone leaves halfway', async () => {
  const { request, send } = openRequest(owner, '/media?kind=photo', { 'content-type': BARE_FILE });
  await send('the first bytes');
  await until(() => isReceivingFile(settings));

  request.destroy();
  await until(async () => (await scratchFiles(settings)).length === 0);
  await owner.get('/health');

  expect(errors).toEqual([]);
});

it.each([
  ['has no boundary', 'multipart/form-data', ''],
  ['isn’t a form', 'application/json', '{}'],
  [
    'ends inside its file',
    'multipart/form-data; boundary=edge',
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nthe first bytes',
  ],
])('refuses an upload that %s', async (_, type, body) => {
  const { request, reply } = openRequest(owner, '/media', { 'content-type': type });

  request.end(body);

  expect(await reply).toMatchObject({ status: 400, body: { code: 'invalid' } });
});

it('tells the phone to try again when the disk refuses the file', async () => {
  const upload = slowUpload(owner);
  const scratch = await until(async () => (await scratchFiles(settings))[0]);
  await mkdir(path.join(scratchRoot(settings), scratch, 'upload'));

  await upload.begin(Buffer.alloc(20 * MEGABYTE));

  expect(await upload.finish('')).toMatchObject({ status: 500, body: { code: 'server_error' } });
});

describe('a file that a killed server put in place but never recorded', () => {
  let id;

  beforeEach(async () => {
    id = randomUUID();
    await owner.write('memory', aMemory({ mediaIds: [id] }));
    await server.dependencies.files.put(mediaKey(id, 'full'), Buffer.from('left behind'));
  });

  it('is not served', async () => {
    expect((await owner.get(`/media/${id}`)).status).toBe(404);
  });

  it('gives way to the repeated upload', async () => {
    await owner.upload(await aJpeg(), { id });

    const { body } = await owner.get(`/media/${id}`);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg' });
  });
});
