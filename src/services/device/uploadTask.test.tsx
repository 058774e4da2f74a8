import { REPLY_HEADER } from '@plumlet/core/api/replies';
import { File, Paths, UploadTask } from 'expo-file-system';
import { AppState } from 'react-native';

import { createApi } from '../api/client';
import { LeftTheApp } from '../api/LeftTheApp';
import { uploadTask } from './uploadTask';

const FROM_SERVER = { [REPLY_HEADER.toUpperCase()]: '1' };

const nextReply = () => jest.spyOn(UploadTask.prototype, 'uploadAsync');

function upload(file = new File(Paths.cache, 'a.mp4')) {
  const api = createApi({ apiUrl: 'https://plumlet.example' }, { token: 'token' });
  return api.post('/media', undefined, {
    params: { id: 'a' },
    adapter: (request) => uploadTask(file, request),
  });
}

afterEach(() => nextReply().mockRestore());

it('hands the system a signed request', async () => {
  const file = new File(Paths.cache, 'a.mp4');
  const create = jest.spyOn(file, 'createUploadTask');
  nextReply().mockResolvedValue({ status: 201, headers: FROM_SERVER, body: '{}' });

  await upload(file);

  expect(create.mock.calls[0]).toMatchObject([
    'https://plumlet.example/media?id=a',
    { headers: { Authorization: 'Bearer token' } },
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

it('says so when it broke off while the app was put away', async () => {
  nextReply().mockImplementation(async () => {
    const [, hear] = AppState.addEventListener.mock.lastCall;
    ['background', 'active'].forEach((appState) => hear(appState));
    throw new Error('Connection reset');
  });

  await expect(upload()).rejects.toThrow(LeftTheApp);
});
