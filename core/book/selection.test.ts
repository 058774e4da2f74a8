import { aBirthStory, aPregnancy, familyDates } from '../test/builders';
import { aBookMemory, aJournal, aPhoto, aRecording, onDay } from './test/journals';
import { itemsOf, memoryIdsOn, pagesOf, textOn, volumeOf } from './test/reading';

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

    expect(itemsOf('photo', pages)).toHaveLength(1);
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

describe('a cover photo', () => {
  const photo = aPhoto();
  function photosOnCovers(memoryFields, draft = {}) {
    const { cover, pages } = volumeOf(
      aJournal([aBookMemory({ photos: [photo], ...memoryFields }), aBookMemory()], {
        draft: { coverPhotoId: photo.id, ...draft },
        chapterDetails: { 'month-1': { coverPhotoId: photo.id } },
      }),
    );
    const opening = pages.find(({ kind }) => kind === 'opening');
    return itemsOf('photo', [cover, opening]).map(({ photoId }) => photoId);
  }

  it('is on the book and on its chapter’s opening', () => {
    expect(photosOnCovers({})).toEqual([photo.id, photo.id]);
  });

  it('is not used once its memory is private', () => {
    expect(photosOnCovers({ private: true })).toEqual([]);
  });

  it('is not used once it is left out', () => {
    expect(photosOnCovers({}, { leftOutIds: [photo.id] })).toEqual([]);
  });
});

describe('voices in print', () => {
  const memory = aBookMemory({ type: 'voice', recording: aRecording() });
  const listeningLinks = { [memory.id]: 'https://plumlet.example/listen/abc' };
  const codesWith = (draft) =>
    itemsOf('code', pagesOf(aJournal([memory], { listeningLinks, draft })));

  it('are off unless chosen', () => {
    expect(codesWith({})).toEqual([]);
  });

  it('put a code on the voice note’s card', () => {
    expect(codesWith({ voicesInPrint: true })).toMatchObject([{ url: listeningLinks[memory.id] }]);
  });
});
