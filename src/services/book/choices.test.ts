import { bookInputOf } from '@plumlet/core/book/bookInput';
import { aBookMemory, aJournal, aRecording } from '@plumlet/core/book/test/journals';
import { chaptersOf } from '@plumlet/core/family/chapters';
import { aBirthStory } from '@plumlet/core/test/builders';

import { chapterChoices, isMemoryChosen, withMemory } from './choices';

const choicesIn = (journal) => chapterChoices(journal, chaptersOf(journal.dates));

it('offers the birth story in the Birth chapter', () => {
  const choices = choicesIn(aJournal([], { birthStory: aBirthStory() }));

  expect(choices).toMatchObject([{ chapter: { id: 'birth' }, memories: [{ id: 'birthStory' }] }]);
});

it('does not offer a deleted memory', () => {
  const deleted = aBookMemory({ deletedAt: '2026-03-24T10:00:00+01:00' });

  expect(choicesIn(aJournal([deleted]))).toEqual([]);
});

it('drops a memory that was ticked while shared once it turns private', () => {
  const shared = aBookMemory();

  const draft = withMemory({}, shared, true);

  expect(isMemoryChosen(draft, aBookMemory({ id: shared.id, private: true }))).toBe(false);
});

it('gives a code to a shared voice note and none to a private one', () => {
  const [shared, personal] = ['shared', 'personal'].map((space) => ({
    ...aBookMemory({ type: 'voice', recording: aRecording(), private: space === 'personal' }),
    kind: 'memory',
    space,
  }));

  const { listeningLinks } = bookInputOf([shared, personal], personal.authorId);

  expect(Object.keys(listeningLinks)).toEqual([shared.id]);
});
