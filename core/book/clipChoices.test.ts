import { withClipIds, withStillIds } from './clipChoices';
import { aBookMemory, aPhoto } from './test/journals';

const clipWithStill = (id) => [
  aBookMemory({ photos: [aPhoto({ id, clip: { id: 'clip', durationMs: 9000 } })] }),
];

it.each([
  ['its place out of the book', (id) => ({ leftOutIds: [id] })],
  ['its place in a shorter book', (id) => ({ keptPhotoIds: [id] })],
  ['its whole page', (id) => ({ fullPagePhotoIds: [id] })],
  ['its place on the cover', (id) => ({ coverPhotoId: id })],
])('lets a clip with another still keep %s', (_, choice) => {
  const stored = withClipIds(choice('old still'), clipWithStill('old still'));

  expect(withStillIds(stored, clipWithStill('new still'))).toEqual(choice('new still'));
});

it('stores the choices about a photo or a memory as they are', () => {
  const draft = { leftOutIds: ['photo', 'memory'], coverPhotoId: null };

  expect(withClipIds(draft, clipWithStill('still'))).toEqual(draft);
});
