import { FIRST_CHILD_ID } from '../records/ids';
import { aMemory } from '../test/builders';
import { isCopyOf, takeBackPhotos } from './takeBackPhotos';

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

it('leaves a copy its other photos', () => {
  const { copy } = takeBackPhotos(memoryWith(['a']), memoryWith(['a', 'b']));

  expect(copy.photos).toMatchObject([{ fingerprint: 'b' }]);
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
  expect(isCopyOf(memoryWith([undefined]), memoryWith([undefined]))).toBe(false);
});

const ANOTHER_DAY = { occurredAt: '2026-12-24T18:00:00+01:00' };

it.each([
  ['the same photos, with a line', ['a', 'b'], { text: 'At the lake.' }],
  ['the same photos, with another guess at their date', ['a', 'b'], ANOTHER_DAY],
  ['more of that day', ['b', 'c'], {}],
])('takes for a copy: %s', (_, fingerprints, fields) => {
  expect(isCopyOf(memoryWith(['a', 'b']), memoryWith(fingerprints, fields))).toBe(true);
});

it.each([
  ['one of the photos, under a title', ['a'], { title: 'Nana’s favourite' }],
  ['the same photos, in another day’s story', ['a', 'b'], { text: 'Our card.', ...ANOTHER_DAY }],
  ['one of the photos, among another day’s', ['a', 'c'], ANOTHER_DAY],
  ['a letter', ['a', 'b'], { type: 'letter' }],
])('leaves alone: %s', (_, fingerprints, fields) => {
  expect(isCopyOf(memoryWith(['a', 'b']), memoryWith(fingerprints, fields))).toBe(false);
});
