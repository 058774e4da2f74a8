import { shareRecords } from './shareRecords';

const listOf = (...records) => ({ pages: [records], pageParams: [null] });
const bath = (title = 'Bath') => ({ id: 'bath', data: { title } });

it('keeps a record’s object when another arrives ahead of it', () => {
  const before = listOf(bath());

  const after = shareRecords(before, listOf({ id: 'walk', data: {} }, bath()));

  expect(after.pages[0][1]).toBe(before.pages[0][0]);
});

it('takes the new words of a record that changed', () => {
  expect(shareRecords(listOf(bath()), listOf(bath('Splash')))).toEqual(listOf(bath('Splash')));
});

it('keeps the whole list when nothing changed', () => {
  const before = listOf(bath());

  expect(shareRecords(before, listOf(bath()))).toBe(before);
});
