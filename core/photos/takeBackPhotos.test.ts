import { FIRST_CHILD_ID } from '../records/ids';
import { aMemory } from '../test/builders';
import { repeatsPhotosOf, takeBackPhotos } from './takeBackPhotos';

let count = 0;
function memoryWith(fingerprints, { caption, ...fields } = {}) {
  const photos = fingerprints.map((fingerprint) => ({ id: `${++count}`, fingerprint, caption }));
  const mediaIds = photos.map(({ id }) => id);
  return aMemory({ type: 'photo', title: '', text: '', photos, mediaIds, ...fields });
}

it('keeps the words of both when a copy is folded in', () => {
  const memory = memoryWith(['a'], { title: 'The lake', text: 'Cold.', caption: 'Ducks' });
  const copy = memoryWith(['a'], { title: 'Sunday', text: 'You slept.', caption: 'Geese' });

  expect(takeBackPhotos(memory, copy)).toMatchObject({
    restored: {
      title: 'The lake',
      text: 'Cold.\n\nGeese\n\nSunday\n\nYou slept.',
      photos: [{ caption: 'Ducks' }],
    },
    copy: null,
  });
});

it('leaves a copy its words and its other photos', () => {
  const { copy } = takeBackPhotos(memoryWith(['a']), memoryWith(['a', 'b'], { text: 'Sunday' }));

  expect(copy).toMatchObject({ text: 'Sunday', photos: [{ fingerprint: 'b' }] });
});

it('brings a caption along with its photo', () => {
  const { restored } = takeBackPhotos(
    memoryWith(['a']),
    memoryWith(['a', 'b'], { caption: 'Ducks' }),
  );

  expect(restored.photos).toMatchObject([{ caption: 'Ducks' }]);
});

it('brings a focal point along with its photo', () => {
  const [memory, copy] = [memoryWith(['a']), memoryWith(['a'])];
  copy.focalPoints = [{ id: copy.mediaIds[0], x: 0.2, y: 0.8 }];

  expect(takeBackPhotos(memory, copy).restored.focalPoints).toEqual([
    { id: memory.mediaIds[0], x: 0.2, y: 0.8 },
  ]);
});

it.each([
  [true, false],
  [false, true],
])('shares nothing that was private in either (%s, %s)', (first, second) => {
  const [memory, copy] = [first, second].map((each) => memoryWith(['a'], { private: each }));

  expect(takeBackPhotos(memory, copy).restored.private).toBe(true);
});

it('stays in the journal of a sibling that the copy was about', () => {
  const { restored } = takeBackPhotos(memoryWith(['a']), memoryWith(['a'], { childIds: ['ben'] }));

  expect(restored.childIds).toEqual([FIRST_CHILD_ID, 'ben']);
});

it('takes no two photos of unknown origin for the same', () => {
  expect(repeatsPhotosOf(memoryWith([undefined]), memoryWith([undefined]))).toBe(false);
});
