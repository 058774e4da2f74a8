import fc from 'fast-check';

import { plusDays } from '../../calendar/days';
import { chaptersOf } from '../../family/chapters';
import { withDetails } from '../../family/chapterDetails';
import { BOOK_FORMATS, BOOK_STYLES } from '../../records/bookDraft';
import { FIRST_CHILD_ID } from '../../records/ids';
import { MEMORY_TYPES } from '../../records/memory';
import { aMemory, bornOn } from '../../test/builders';

export const BIRTH_DATE = '2026-03-14';
export const MAKER = 'maker';
export const PARTNER = 'partner';

/** Each style with each format. */
export const LOOKS = BOOK_STYLES.flatMap((style) => BOOK_FORMATS.map((format) => [style, format]));

let idCount = 0;

/** Counted rather than random, because the layout varies with the hash of an id. */
const nextId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

export const aPhoto = (fields = {}) => ({ id: nextId(), width: 4032, height: 3024, ...fields });

export const somePhotos = (count, fields = {}) =>
  Array.from({ length: count }, () => aPhoto(fields));

export const aRecording = () => ({ id: nextId(), durationMs: 42_000, waveform: [0.2, 0.9, 0.4] });

export const onDay = (daysOld) => `${plusDays(BIRTH_DATE, daysOld)}T12:00:00+01:00`;

export function aBookMemory({ id = nextId(), authorId = MAKER, photos = [], ...fields } = {}) {
  const mediaIds = [...photos, ...(fields.recording ? [fields.recording] : [])].map(
    (file) => file.id,
  );
  return { id, authorId, data: aMemory({ photos, mediaIds, ...fields }) };
}

/** `chapterDetails` are by chapter id. */
export const aJournal = (
  memories = [],
  { dates = bornOn(BIRTH_DATE), chapterDetails = {}, birthStory, ...fields } = {},
) => ({
  makerId: MAKER,
  dates,
  babyName: 'Zoë',
  plumlets: 1,
  chapters: chaptersOf(dates).map((chapter) => withDetails(chapter, chapterDetails[chapter.id])),
  memories,
  journalId: FIRST_CHILD_ID,
  birthStories: birthStory ? [{ id: 'birthStory', name: '', data: birthStory }] : [],
  draft: {},
  parents: [
    { id: MAKER, displayName: 'Sam' },
    { id: PARTNER, displayName: 'Robin' },
  ],
  growth: [],
  ...fields,
});

/** A page for each memory, spread over `days`. */
export function aJournalOfPages(count, days) {
  const memories = Array.from({ length: count }, (_, index) =>
    aBookMemory({ title: '', text: '', photos: [aPhoto()], occurredAt: onDay(1 + (index % days)) }),
  );
  const fullPagePhotoIds = memories.flatMap(({ data }) => data.mediaIds);
  return aJournal(memories, { draft: { fullPagePhotoIds } });
}

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const sometimes = (oneIn) => fc.integer({ min: 1, max: oneIn }).map((roll) => roll === oneIn);
const wordCount = (most) => weighted([1, fc.constant(0)], [2, fc.integer({ min: 1, max: most })]);
const pixels = fc.integer({ min: 40, max: 9000 });

const anyPhoto = fc.record({
  size: weighted(
    [8, fc.constantFrom([4032, 3024], [3024, 4032])],
    [3, fc.constantFrom([1600, 1200], [1080, 1920], [3000, 3000], [6000, 4000])],
    [1, fc.constantFrom([640, 480], [100, 68], [4608, 1976])],
    [1, fc.tuple(pixels, pixels)],
  ),
  caption: weighted([12, fc.constant(0)], [3, wordCount(6)], [1, wordCount(45)]),
  leftOut: sometimes(15),
  wholePage: sometimes(30),
});

const anyMemory = fc.record({
  type: fc.constantFrom(...MEMORY_TYPES),
  day: fc.integer({ min: -60, max: 90 }),
  title: weighted([9, wordCount(4)], [1, wordCount(18)]),
  text: weighted([5, wordCount(20)], [2, wordCount(90)], [1, wordCount(900)]),
  greeting: wordCount(3),
  signOff: wordCount(4),
  photos: weighted(
    [3, fc.array(anyPhoto, { maxLength: 1 })],
    [2, fc.array(anyPhoto, { maxLength: 10 })],
  ),
  special: sometimes(8),
  status: weighted(
    [10, fc.constant('in')],
    [3, fc.constantFrom('private', 'added', 'deleted', 'leftOut')],
  ),
  variant: weighted([12, fc.constant(null)], [1, fc.nat(9)]),
});

/** Matches each word of a random journal. No two are alike, so each can be counted in the book. */
export const WORD = /qz[a-y]*\d+x/g;

function journalFrom({ specs, look }) {
  const draft = {
    ...look,
    voicesInPrint: true,
    leftOutIds: [],
    addedPrivateIds: [],
    fullPagePhotoIds: [],
    arrangements: [],
  };
  const chosen = { words: [], photoIds: [], memoryIds: [] };
  let count = 0;
  const write = (length, breaks = []) =>
    Array.from(
      { length },
      () => `qz${'mile'.slice(++count % 5)}${count}x${breaks[count % 61] ?? ' '}`,
    ).join('');

  const memories = specs.map(({ type, day, special, status, variant, ...spec }, index) => {
    const id = `memory-${index}`;
    const texts = {
      title: write(spec.title),
      text: write(spec.text, ['\n\n', ' ', ' ', '\n']),
      ...(type === 'letter' && { greeting: write(spec.greeting), signOff: write(spec.signOff) }),
    };
    const photos = spec.photos.map(({ size: [width, height], caption, leftOut, wholePage }) => {
      const photo = { id: `photo-${++count}`, width, height, caption: write(caption) };
      if (leftOut) draft.leftOutIds.push(photo.id);
      if (wholePage) draft.fullPagePhotoIds.push(photo.id);
      return photo;
    });
    const recording = type === 'voice' ? aRecording() : null;
    if (status === 'added') draft.addedPrivateIds.push(id);
    if (status === 'leftOut') draft.leftOutIds.push(id);
    if (variant !== null) draft.arrangements.push({ id, variant });

    if (status === 'in' || status === 'added') {
      const kept = photos.filter((photo) => !draft.leftOutIds.includes(photo.id));
      const words =
        [...Object.values(texts), ...kept.map(({ caption }) => caption)].join(' ').match(WORD) ??
        [];
      chosen.words.push(...words);
      chosen.photoIds.push(...kept.map((photo) => photo.id));
      if (recording || words.length + kept.length > 0) chosen.memoryIds.push(id);
    }
    return aBookMemory({
      ...{ id, type, special, photos, recording, ...texts },
      occurredAt: onDay(day),
      private: status === 'private' || status === 'added',
      deletedAt: status === 'deleted' ? onDay(100) : null,
    });
  });
  return { input: aJournal(memories, { draft }), chosen };
}

/** A random journal with its draft, and what of it belongs in the book. */
export const anyJournal = fc
  .record({
    specs: fc.array(anyMemory, { maxLength: 70, size: 'max' }),
    look: fc.record({
      style: fc.constantFrom(...BOOK_STYLES),
      format: fc.constantFrom(...BOOK_FORMATS),
    }),
  })
  .map(journalFrom);
