import { aBirthStory } from '../../test/builders';
import { layoutBook } from '../layoutBook';
import { aBookMemory, aJournal, aPhoto, onDay } from '../test/journals';
import { itemsOf, linesOn, volumeOf } from '../test/reading';

const withPhoto = (id, day, fields = {}) =>
  aBookMemory({ title: 'The park', photos: [aPhoto({ id })], occurredAt: onDay(day), ...fields });

function onFront(memories, draft = {}) {
  const { cover } = volumeOf(aJournal(memories, { draft }));
  return itemsOf('photo', cover).find(({ box }) => box.x >= cover.front.x);
}

describe('the cover’s photo', () => {
  it('is the newest special one', () => {
    const memories = [withPhoto('special', 5, { special: true }), withPhoto('newer', 9)];

    expect(onFront(memories).photoId).toBe('special');
  });

  it('passes over one that would print soft', () => {
    const small = aBookMemory({
      photos: [aPhoto({ width: 640, height: 480 })],
      occurredAt: onDay(9),
    });

    expect(onFront([withPhoto('sharp', 5), small]).photoId).toBe('sharp');
  });

  it('is not a private one that the parent only added to the pages', () => {
    const memories = [withPhoto('shared', 5), withPhoto('own', 9, { id: 'secret', private: true })];

    expect(onFront(memories, { addedPrivateIds: ['secret'] }).photoId).toBe('shared');
  });

  it('is not a private one that the birth story borrows', () => {
    const memories = [withPhoto('own', 0, { id: 'secret', private: true })];
    const draft = { addedPrivateIds: ['secret'] };

    const { cover } = volumeOf(aJournal(memories, { draft, birthStory: aBirthStory() }));

    expect(itemsOf('photo', cover)).toEqual([]);
  });

  it('is the one that the parent chose', () => {
    expect(onFront([withPhoto('a', 5), withPhoto('b', 9)], { coverPhotoId: 'a' }).photoId).toBe(
      'a',
    );
  });

  it.each([
    ['its memory is private', { private: true }, {}],
    ['it is left out', {}, { leftOutIds: ['a'] }],
  ])('is no longer the chosen one once %s', (_, fields, draft) => {
    const memories = [withPhoto('a', 5, fields), withPhoto('b', 9)];

    expect(onFront(memories, { coverPhotoId: 'a', ...draft }).photoId).toBe('b');
  });

  it.each([
    ['now', { gardenOnCover: true }],
    ['in format 1', { coverPhotoId: null }],
  ])('gives way to the garden for a parent who chose that %s', (_, choice) => {
    expect(onFront([withPhoto('a', 5)], { theme: 'plum', ...choice })).toBeUndefined();
  });

  it.each(['photographic', 'illustrated'])('takes half of a %s front', (style) => {
    const { box } = onFront([withPhoto('a', 5)], { style });

    expect(box.width * box.height).toBeGreaterThan(0.5 * 621 * 630);
  });
});

describe('the child’s name', () => {
  const linesFor = (title) =>
    linesOn(volumeOf(aJournal([], { babyName: 'Eve', draft: { title } })).cover);

  it('stays when a word of the title only begins with it', () => {
    expect(linesFor('Every little day')).toEqual(['Eve', 'Every little day']);
  });

  it('isn’t repeated when the title has it', () => {
    expect(linesFor('Eve’s first year')).toEqual(['Eve’s first year']);
  });
});

describe('the style', () => {
  const styleOf = (memories, draft = {}) => layoutBook(aJournal(memories, { draft })).style;

  it('is illustrated until the journal has a photo', () => {
    expect(styleOf([aBookMemory()])).toBe('illustrated');
  });

  it('is photographic from then on', () => {
    expect(styleOf([withPhoto('a', 5)])).toBe('photographic');
  });

  it.each([
    ['one of its colours', { theme: 'garden' }],
    ['its garden', { coverPhotoId: null }],
  ])('stays illustrated for a parent who chose %s', (_, draft) => {
    expect(styleOf([withPhoto('a', 5)], draft)).toBe('illustrated');
  });
});
