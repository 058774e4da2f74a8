import { withLayout, withListed } from '@plumlet/core/book/draftEdits';

import { changedFields, withoutChange } from './draftChange';

const leavingOut = (draft, id) => withListed(draft, 'leftOutIds', id, true);

it('takes a choice back to having none', () => {
  const change = { before: {}, after: { length: 40 } };

  expect(withoutChange(change.after, change)).toEqual({});
});

it('keeps a choice that another phone has made over it', () => {
  const change = { before: { theme: 'garden' }, after: { theme: 'plum' } };

  expect(withoutChange({ theme: 'sunshine' }, change)).toEqual({ theme: 'sunshine' });
});

it('keeps what another phone has added to the same list', () => {
  const change = { before: {}, after: leavingOut({}, 'mine') };

  const undone = withoutChange(leavingOut(change.after, 'theirs'), change);

  expect(undone).toEqual({ leftOutIds: ['theirs'] });
});

it('brings back the layout that a memory had before', () => {
  const before = withLayout({}, 'bath', 2);
  const change = { before, after: withLayout(before, 'bath', 5) };

  expect(withoutChange(change.after, change)).toEqual(before);
});

it('sees no change in a list that stays empty', () => {
  expect(changedFields({ before: {}, after: withLayout({}, 'bath', null) })).toEqual([]);
});
