import { drawingOf } from './draw/art';
import { layoutBook } from './layoutBook';
import { aBookMemory, aJournal } from './test/journals';

const PLUMLET_FILL = /#887CBC/g;

const plumletsOn = ({ items }) =>
  items
    .filter(({ kind }) => kind === 'art')
    .flatMap((item) => drawingOf(item).markup.match(PLUMLET_FILL) ?? []);

describe.each([1, 2, 3])('a book of %i', (plumlets) => {
  const [{ cover, pages }] = layoutBook(aJournal([aBookMemory()], { plumlets })).volumes;

  it('has a plumlet for each child on both boards of its cover', () => {
    expect(plumletsOn(cover)).toHaveLength(2 * plumlets);
  });

  it('has a plumlet for each child on its title page', () => {
    expect(plumletsOn(pages[0])).toHaveLength(plumlets);
  });
});
