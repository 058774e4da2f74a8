import { layoutChapter } from './layoutChapter';
import { aBookMemory, aJournal, aRecording, onDay } from './test/journals';
import { itemsOf } from './test/reading';

const bath = aBookMemory({ id: 'bath', occurredAt: onDay(9) });

const idsIn = (memories, draft = {}) =>
  layoutChapter(aJournal(memories, { draft }), 'month-1').flatMap(({ memoryIds }) => memoryIds);

it('has only the chapter’s own memories', () => {
  expect(idsIn([bath, aBookMemory({ occurredAt: onDay(50) })])).toEqual(['bath']);
});

it('leaves out a private memory, even one that its author added to their book', () => {
  const secret = aBookMemory({ occurredAt: onDay(10), private: true });

  expect(idsIn([bath, secret], { addedPrivateIds: [secret.id] })).toEqual(['bath']);
});

it('leaves out what was left out of the book', () => {
  expect(idsIn([bath], { leftOutIds: ['bath'] })).toEqual([]);
});

it('lays out a chapter that is unticked in the book', () => {
  expect(idsIn([bath], { chapters: [{ id: 'month-1', included: false }] })).toEqual(['bath']);
});

it('prints no listening code', () => {
  const voice = aBookMemory({ type: 'voice', recording: aRecording(), occurredAt: onDay(9) });
  const journal = aJournal([voice], { draft: { voicesInPrint: true } });

  expect(itemsOf('code', layoutChapter(journal, 'month-1'))).toEqual([]);
});
