import { journalOf } from '@plumlet/core/family/journals';
import { photosOf } from '@plumlet/core/records/memory';
import { FIRST_JOURNAL } from '@plumlet/core/test/builders';

import { readPhotos } from '../../src/services/journal/allPhotos';
import { readShelf } from '../../src/services/journal/chapterContents';
import { readAllFirsts } from '../../src/services/journal/firsts';
import { NO_FILTERS, searchStories } from '../../src/services/journal/search';
import { isStory } from '../../src/services/journal/stories';
import { readTimeline } from '../../src/services/journal/timeline';
import { onlyOnThisPhone } from '../../src/services/session/onlyOnThisPhone';
import { Draft } from '../../src/services/store/Draft';
import { readJournals } from '../../src/services/store/journals';
import { readMemoryDrafts } from '../../src/services/store/memoryDrafts';
import { selectRecords } from '../../src/services/store/storedRecord';
import { TestPhone } from '../../src/services/test/TestPhone';
import { openMemory } from '../../src/services/writing/openMemory';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../seed/demoPeople';
import { isAboutChild, seen } from './test/stored';
import { openStoredPhone } from './test/storedPhone';
import { startStoredServer } from './test/storedServer';

const apartFromChild = (records) => records.filter((record) => !isAboutChild(record));

it('folds again what the old app had indexed for search', async () => {
  const sql = `UPDATE stories SET search_text = 'only sam''s'`;
  const { account } = await openStoredPhone(new TestPhone(), { sql });

  const found = await searchStories(
    account.database,
    { ...NO_FILTERS, terms: ['sams'] },
    { limit: 20 },
  );

  expect(found).toMatchObject([{ data: { title: 'Only Sam’s' } }]);
});

describe('offline', () => {
  let account;
  beforeEach(async () => {
    ({ account } = await openStoredPhone(new TestPhone()));
  });

  it('holds the same records as before', async () => {
    const records = await selectRecords(account.database, 'WHERE data IS NOT NULL ORDER BY id');

    expect(apartFromChild(records)).toMatchObject(apartFromChild(seen.phone.records));
  });

  it('has the child’s name and birth date', async () => {
    expect(journalOf(await readJournals(account.database))).toMatchObject({
      babyName: 'Juno',
      dates: { birthDate: '2026-03-14' },
    });
  });

  it('shows the same chapters, with their titles, counts and covers', async () => {
    const [journal] = await readJournals(account.database);

    const shelf = await readShelf(account.database, journal);

    expect(shelf.map(({ chapter, ...rest }) => ({ ...chapter, ...rest }))).toMatchObject(
      seen.phone.shelf,
    );
  });

  it('has every photo in the grid', async () => {
    const journals = await readJournals(account.database);
    const scope = { journals, journal: journals[0], chapters: journals[0].chapters };
    const stories = seen.phone.records.filter(
      (record) => isStory(record) && !record.data.deletedAt,
    );

    const grid = await readPhotos(account.database, scope, { limit: 1000 });

    expect(grid.map(({ photo }) => photo.id).sort()).toEqual(
      stories.flatMap(({ data }) => photosOf(data).map(({ id }) => id)).sort(),
    );
  });

  it('lists a memory with a suggestion’s title among the firsts', async () => {
    const journals = await readJournals(account.database);

    const firsts = await readAllFirsts(account.database, journals, journals[0]);

    expect(firsts.map(({ data }) => data.title)).toContain('First bath');
  });

  it('shows the same timeline', async () => {
    const timeline = await readTimeline(account.database, FIRST_JOURNAL, { limit: 100 });

    expect(timeline.map(({ id }) => id)).toEqual(seen.phone.timeline);
  });

  it('finds a memory by its words', async () => {
    const search = { ...NO_FILTERS, terms: ['pond'] };

    const found = await searchStories(account.database, search, { limit: 20 });

    expect(found).toMatchObject([{ data: { title: 'The long walk' } }]);
  });

  it('knows what its draft of a saved letter began from', async () => {
    const { id } = (await readMemoryDrafts(account.database)).find((each) => each.isOfSavedMemory);

    const { draft, saved } = await openMemory(account, id);

    expect(draft.restored.base).toEqual(saved);
  });

  it('has its draft of a chapter’s opening, with what that began from', async () => {
    const { restored } = await Draft.open(account.database, 'chapter:month-2');

    expect(restored).toMatchObject({
      base: { opening: '' },
      values: { opening: 'The month of the first smile' },
    });
  });

  it('still has its unsent changes, files and drafts to send', async () => {
    expect(await onlyOnThisPhone(account)).toMatchObject({ entries: 5, files: 1, drafts: 4 });
  });
});

describe('after a sync', () => {
  let server, phone, partner;
  beforeEach(async () => {
    server = await startStoredServer();
    phone = await openStoredPhone(new TestPhone(server.url));
    await phone.sync();
    partner = new TestPhone(server.url);
    await partner.session.signIn({ email: DEMO_PEOPLE.robin.email, password: DEMO_PASSWORD });
    await partner.sync();
  });
  afterEach(() => server.stop());

  it('has given the partner its unsent words', async () => {
    const texts = (await partner.all('memory')).map(({ text }) => text);

    expect(texts).toEqual(
      expect.arrayContaining(['Saved with no signal.', 'Three times round the pond.']),
    );
  });

  it('has given the partner its unsent name for the child', async () => {
    expect((await partner.journal()).babyName).toBe('Juno');
  });

  it('has merged its note with the end that the partner gave the nap', async () => {
    expect(await partner.all('careEntry')).toMatchObject([
      { note: 'In the pram', end: '2026-06-04T13:00:00+02:00' },
    ]);
  });

  it('has uploaded its photo', async () => {
    const memories = await partner.all('memory');
    const [id] = memories.find(({ title }) => title === 'In the tunnel').mediaIds;

    expect(partner.mediaFiles()).toContain(`${id}.thumb.jpg`);
  });

  it('still has the photo of a draft', async () => {
    const drafts = await readMemoryDrafts(phone.account.database);
    const [{ id }] = drafts.flatMap(({ values }) => values.photos);

    expect(phone.mediaFiles()).toContain(`${id}.jpg`);
  });
});
