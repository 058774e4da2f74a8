import { aBookMemory, aJournal, aPhoto } from '@plumlet/core/book/test/journals';
import { volumeOf } from '@plumlet/core/book/test/reading';

import { CropRequests, LOOKED_AT_MS } from './CropRequests';

const photo = aPhoto();
const memory = aBookMemory({ photos: [photo] });
const aVolume = (draft = {}) => volumeOf(aJournal([memory], { draft }));

let post, requests;

beforeEach(() => {
  jest.useFakeTimers();
  post = jest.fn().mockResolvedValue({});
  requests = new CropRequests({ api: { post } });
});

afterEach(() => jest.useRealTimers());

async function lookAt(volume, milliseconds = LOOKED_AT_MS) {
  requests.show(volume);
  await jest.advanceTimersByTimeAsync(milliseconds);
}

it('asks for the crops of a volume that stays on the screen', async () => {
  await lookAt(aVolume());

  expect(post).toHaveBeenCalledWith('/book/crops', {
    crops: expect.arrayContaining([expect.objectContaining({ photoId: photo.id })]),
  });
});

it('asks for nothing after a glance', async () => {
  await lookAt(aVolume(), LOOKED_AT_MS / 2);

  await lookAt(undefined);

  expect(post).not.toHaveBeenCalled();
});

it('doesn’t start its wait again when a page is turned', async () => {
  const volume = aVolume();

  await lookAt(volume, LOOKED_AT_MS / 2);
  await lookAt(volume, LOOKED_AT_MS / 2);

  expect(post).toHaveBeenCalledTimes(1);
});

it('asks for nothing more after a change that moves no photo', async () => {
  await lookAt(aVolume());

  await lookAt(aVolume({ dedication: 'For you' }));

  expect(post).toHaveBeenCalledTimes(1);
});

it('asks again at the next change, if it was offline', async () => {
  post.mockRejectedValueOnce(new Error('offline'));
  await lookAt(aVolume());

  await lookAt(aVolume());

  expect(post).toHaveBeenCalledTimes(2);
});
