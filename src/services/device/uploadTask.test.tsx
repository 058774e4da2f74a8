import { REPLY_HEADER } from '@plumlet/core/api/replies';
import { File, Paths, UploadTask } from 'expo-file-system';

import { createApi } from '../api/client';
import { uploadTask } from './uploadTask';

const FORM = { fields: { id: 'a', kind: 'video' }, name: 'a.mp4', contentType: 'video/mp4' };
const FROM_SERVER = { [REPLY_HEADER.toUpperCase()]: '1' };

const nextReply = () => jest.spyOn(UploadTask.prototype, 'uploadAsync');

function upload(file = new File(Paths.cache, FORM.name)) {
  const api = createApi({ apiUrl: 'https://plumlet.example' }, { token: 'token' });
  return api.post('/media', undefined, { adapter: (request) => uploadTask(file, request, FORM) });
}

afterEach(() => jest.restoreAllMocks());

it('hands the system a signed request with the form’s fields', async () => {
  const file = new File(Paths.cache, FORM.name);
  const create = jest.spyOn(file, 'createUploadTask');
  nextReply().mockResolvedValue({ status: 201, headers: FROM_SERVER, body: '{}' });

  await upload(file);

  expect(create.mock.calls[0]).toMatchObject([
    'https://plumlet.example/media',
    { headers: { Authorization: 'Bearer token' }, parameters: FORM.fields },
  ]);
});

it('fails with the server’s reason, though the task resolves', async () => {
  const body = JSON.stringify({ code: 'unreadable', message: 'Cut off' });
  nextReply().mockResolvedValue({ status: 415, headers: FROM_SERVER, body });

  await expect(upload()).rejects.toMatchObject({ kind: 'refused', message: 'Cut off' });
});

it('doesn’t take a sign-in page for the server', async () => {
  nextReply().mockResolvedValue({ status: 200, headers: {}, body: '<html>' });

  await expect(upload()).rejects.toMatchObject({ kind: 'intercepted' });
});

it('reports a broken connection as any other call does', async () => {
  nextReply().mockRejectedValue(new Error('Connection reset'));

  await expect(upload()).rejects.toMatchObject({ kind: 'unreachable' });
});
