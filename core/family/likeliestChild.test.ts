import { FIRST_CHILD_ID } from '../records/ids';
import { childOf, journalsOf } from './journals';
import { likeliestChild } from './likeliestChild';

const birthDate = '2027-01-01';

function likeliestFor(id, siblings) {
  const children = { [FIRST_CHILD_ID]: { name: 'Ada', birthDate: '2025-05-01' }, ...siblings };
  const journals = journalsOf(
    Object.entries(children).map(([id, data]) => ({ kind: 'child', id, data, space: 'shared' })),
  );
  return likeliestChild(childOf(journals, id), journals)?.id;
}

it('is the other parent’s copy, and not the toddler', () => {
  const siblings = { ben: { name: 'Ben', birthDate }, copy: { name: 'Benjamin', birthDate } };

  expect(likeliestFor('copy', siblings)).toBe('ben');
});

it('is the twin of the same name, in whichever order they were added', () => {
  const siblings = {
    ben: { name: 'Ben', birthDate },
    cleo: { name: 'Cleo', birthDate, journalId: 'ben', position: 1 },
    copy: { name: 'cleo', birthDate },
  };

  expect(likeliestFor('copy', siblings)).toBe('cleo');
});

it('is the twin in the same place, where they have no names', () => {
  const siblings = {
    first: { birthDate },
    second: { birthDate, journalId: 'first', position: 1 },
    firstCopy: { birthDate },
    secondCopy: { birthDate, journalId: 'firstCopy', position: 1 },
  };

  expect(likeliestFor('secondCopy', siblings)).toBe('second');
});

it('is their own twin, for one who was added by mistake', () => {
  const siblings = { mistake: { journalId: FIRST_CHILD_ID, position: 1 }, ben: { birthDate } };

  expect(likeliestFor('mistake', siblings)).toBe(FIRST_CHILD_ID);
});

it('is nobody for an only child', () => {
  expect(likeliestFor(FIRST_CHILD_ID, {})).toBeUndefined();
});
