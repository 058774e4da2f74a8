import { codesIn, photosIn } from '../api/bookPages';
import { buildRequestOf } from './buildRequest';
import { layoutBook } from './layoutBook';
import { closingPageId } from './pages/closingPages';
import { aUsualJournal } from './test/families';
import { aBookMemory, aJournal, aJournalOfPages } from './test/journals';

const requestFor = (input) => buildRequestOf(layoutBook(input).volumes[0], input);
const idsIn = ({ records }) => records.map(({ id }) => id);

it('names every memory, birth story, added lines and measurement that is printed', () => {
  const input = aUsualJournal();
  const printed = [...input.memories, ...input.birthStories, ...input.growth.flat()];

  expect(idsIn(requestFor(input)).sort()).toEqual([...printed.map(({ id }) => id), 'lines'].sort());
});

it('names no measurement once the growth page is unticked', () => {
  const request = requestFor(aUsualJournal({ leftOutIds: [closingPageId('growth')] }));

  expect(idsIn(request).filter((id) => id.startsWith('growth'))).toEqual([]);
});

it('names the memory of a cover photo from another volume', () => {
  const request = requestFor(aJournalOfPages(320, 300));

  const [front] = photosIn({ ...request.volume, pages: [] });
  expect(idsIn(request)).toContain(front.memoryId);
});

it('names only the private memory that was added, as private', () => {
  const memories = [aBookMemory({ private: true }), aBookMemory({ private: true })];
  const [{ id }] = memories;

  const { records } = requestFor(aJournal(memories, { draft: { addedPrivateIds: [id] } }));

  expect(records).toEqual([{ id, isPrivate: true }]);
});

it('sends no address with a code', () => {
  const [code] = codesIn(requestFor(aUsualJournal({ voicesInPrint: true })).volume);

  expect(Object.keys(code)).toEqual(['kind', 'box', 'memoryId', 'fileId']);
});
