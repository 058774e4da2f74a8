import { aBirthStory, aPregnancy, familyDates } from '../../test/builders';
import { aBookMemory, aJournal, aPhoto, aRecording, onDay } from '../test/journals';
import {
  chapterPhotosOn,
  itemsOf,
  memoryIdsOn,
  outsideSafeArea,
  pagesOf,
  textOn,
  volumeOf,
} from '../test/reading';

const printedIds = (journal) => memoryIdsOn(pagesOf(journal));

describe('what goes into the book', () => {
  it('leaves a private memory out', () => {
    expect(printedIds(aJournal([aBookMemory({ private: true })]))).toEqual([]);
  });

  it('prints a private memory that its author added', () => {
    const memory = aBookMemory({ private: true });
    const journal = aJournal([memory], { draft: { addedPrivateIds: [memory.id] } });

    expect(printedIds(journal)).toEqual([memory.id]);
  });

  it('never prints the other parent’s private memory', () => {
    const memory = aBookMemory({ private: true, authorId: 'partner' });
    const journal = aJournal([memory], { draft: { addedPrivateIds: [memory.id] } });

    expect(printedIds(journal)).toEqual([]);
  });

  it('leaves out an unticked chapter', () => {
    const [first, second] = [5, 40].map((day) => aBookMemory({ occurredAt: onDay(day) }));
    const draft = { chapters: [{ id: 'month-1', included: false }] };

    expect(printedIds(aJournal([first, second], { draft }))).toEqual([second.id]);
  });

  it('prints a photo once when two memories list it', () => {
    const photos = [aPhoto()];

    const pages = pagesOf(aJournal([aBookMemory({ photos }), aBookMemory({ photos })]));

    expect(chapterPhotosOn(pages)).toHaveLength(1);
  });
});

describe('an ended pregnancy', () => {
  const memory = aBookMemory({ occurredAt: '2025-02-01T10:00:00Z' });
  const dates = familyDates({ pregnancies: [aPregnancy('2025-09-01', { endedOn: '2025-03-01' })] });

  it('is left out of a new book', () => {
    expect(printedIds(aJournal([memory], { dates }))).toEqual([]);
  });

  it('is printed once its chapter is ticked', () => {
    const draft = { chapters: [{ id: 'pregnancy', included: true }] };

    expect(printedIds(aJournal([memory], { dates, draft }))).toEqual([memory.id]);
  });
});

describe('the birth story', () => {
  const birthStory = aBirthStory();

  it('opens the Birth chapter, ahead of earlier memories of that day', () => {
    const earlier = aBookMemory({ occurredAt: '2026-03-14T00:30:00+01:00' });

    expect(printedIds(aJournal([earlier], { birthStory }))).toEqual(['birthStory', earlier.id]);
  });

  it('gives the weight in both systems', () => {
    const journal = aJournal([], { birthStory: aBirthStory({ weightG: 3620 }) });

    expect(textOn(pagesOf(journal))).toContain('3.62 kg 8 lb 0 oz');
  });

  it('can be left out', () => {
    const journal = aJournal([], { birthStory, draft: { leftOutIds: ['birthStory'] } });

    expect(printedIds(journal)).toEqual([]);
  });
});

describe('a span', () => {
  const days = { bump: -20, birth: 0, month: 40, birthday: 365, after: 366 };
  const memories = Object.entries(days).map(([id, day]) =>
    aBookMemory({ id, occurredAt: onDay(day) }),
  );

  it.each([
    ['pregnancy', ['bump', 'birth']],
    ['firstYear', ['birth', 'month', 'birthday']],
    ['secondYear', ['birthday', 'after']],
    ['everything', Object.keys(days)],
  ])('of %s prints %j', (span, ids) => {
    expect(printedIds(aJournal(memories, { draft: { span } }))).toEqual(ids);
  });

  it('names the book', () => {
    expect(volumeOf(aJournal(memories, { draft: { span: 'firstYear' } })).title).toBe(
      'The first year',
    );
  });
});

describe('codes in print', () => {
  const recording = aRecording();
  const voice = { type: 'voice', recording };
  const clip = { photos: [aPhoto({ clip: { id: 'clip', durationMs: 9000 } })] };
  const codesOf = (fields, draft) =>
    itemsOf('code', pagesOf(aJournal([aBookMemory({ id: 'memory', ...fields })], { draft })));

  it.each([voice, clip])('are off unless chosen', (fields) => {
    expect(codesOf(fields, {})).toEqual([]);
  });

  it.each([
    ['a voice note', voice, recording.id],
    ['a clip', clip, 'clip'],
  ])('give one to %s', (_, fields, fileId) => {
    expect(codesOf(fields, { voicesInPrint: true })).toMatchObject([
      { memoryId: 'memory', fileId },
    ]);
  });

  it.each([voice, clip])('give none to a private memory', (fields) => {
    const draft = { voicesInPrint: true, addedPrivateIds: ['memory'] };

    expect(codesOf({ ...fields, private: true }, draft)).toEqual([]);
  });

  it('stay inside the safe area on a still that runs off the page', () => {
    const memories = [
      aBookMemory(),
      aBookMemory({ ...clip, special: true, occurredAt: onDay(20) }),
    ];

    expect(
      outsideSafeArea(pagesOf(aJournal(memories, { draft: { voicesInPrint: true } }))),
    ).toEqual([]);
  });
});
