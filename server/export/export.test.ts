import { randomUUID } from 'node:crypto';

import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { mediaFolder } from '../files/keys';
import { aChange } from '../test/Caller';
import { sharedServer } from '../test/testServer';
import { jsonIn, namesIn, unzip } from './test/unzip';

const server = sharedServer();

const exportOf = async (user) => unzip((await user.get('/export')).body);
const everythingIn = (files) => Object.entries(files).flat().join('\n');
const chaptersIn = (files) =>
  namesIn(files, 'chapters')
    .map((name) => files[name])
    .join('\n');

describe('the data', () => {
  it('holds each kind of record in a file of its own', async () => {
    const owner = await server.anOwner();
    await owner.write('memory', aMemory({ private: true }));
    await owner.write('cycleDay', aCycleDay(), { id: 'cycleDay:2025-05-01' });

    const files = await exportOf(owner);

    expect(jsonIn(files, 'memory')).toMatchObject([{ data: aMemory({ private: true }) }]);
    expect(jsonIn(files, 'cycleDay')).toMatchObject([{ data: aCycleDay() }]);
  });

  it('holds every record of a kind that fills several pages', async () => {
    const owner = await server.anOwner();
    await owner.push(...Array.from({ length: 450 }, () => aChange('careEntry', aCareEntry())));

    expect(jsonIn(await exportOf(owner), 'careEntry')).toHaveLength(450);
  });

  it('holds the account without its password', async () => {
    const user = await server.aUser();

    const account = jsonIn(await exportOf(user), 'user');

    expect(Object.keys(account)).toEqual(['id', 'email', 'displayName', 'timeZone', 'createdAt']);
  });

  it('has no trace of the other parent’s private items or cycle', async () => {
    const { owner, partner } = await server.aFamily();
    const photoId = await owner.uploadPhoto();
    await owner.write('memory', aMemory({ title: 'unshared', private: true, mediaIds: [photoId] }));
    await owner.write('careEntry', aCareEntry({ note: 'unshared', private: true }));
    await owner.write('cycleDay', aCycleDay({ note: 'unshared' }), { id: 'cycleDay:2025-05-01' });

    const files = await exportOf(partner);

    expect(everythingIn(files)).not.toMatch(new RegExp(`unshared|${photoId}|${owner.email}`));
  });

  it('leaves out a stranger’s photo, even when a memory lists its id', async () => {
    const [owner, stranger] = await Promise.all([server.anOwner(), server.anOwner()]);
    await owner.write(
      'memory',
      aMemory({ private: true, mediaIds: [await stranger.uploadPhoto()] }),
    );

    expect(namesIn(await exportOf(owner), 'media')).toEqual([]);
  });
});

describe('the media', () => {
  it('holds a shared photo in full, named after its memory', async () => {
    const { owner, partner } = await server.aFamily();
    const id = await owner.uploadPhoto();
    await owner.write('memory', aMemory({ title: '../First bath', mediaIds: [id] }));

    const files = await exportOf(partner);

    expect(files[`media/2026-03-23-first-bath-${id}.jpg`]).toEqual(
      (await owner.get(`/media/${id}`)).body,
    );
  });

  it('holds the birth story’s photos', async () => {
    const { owner, partner } = await server.aFamily();
    const id = await owner.uploadPhoto();
    await owner.write('birthStory', aBirthStory({ mediaIds: [id] }));

    expect(namesIn(await exportOf(partner), 'media')).toEqual([
      `media/2026-03-14-the-birth-story-${id}.jpg`,
    ]);
  });

  it('names a file that was never uploaded', async () => {
    const owner = await server.anOwner();
    const id = randomUUID();
    await owner.write('memory', aMemory({ mediaIds: [id] }));

    const files = await exportOf(owner);

    expect(String(files['index.html'])).toContain(`23 March 2026 · First bath · ${id}`);
  });

  it('names a file that has gone from the server’s disk', async () => {
    const owner = await server.anOwner();
    const id = await owner.uploadPhoto();
    await owner.write('memory', aMemory({ mediaIds: [id] }));
    await server.dependencies.files.removeFolder(mediaFolder(id));

    const files = await exportOf(owner);

    expect(jsonIn(files, 'media')).toEqual([
      { id, day: '2026-03-23', title: 'First bath', path: null },
    ]);
  });
});

describe('the journal', () => {
  it('has a page for each chapter with a memory in it', async () => {
    const owner = await server.anOwner();
    await owner.write('child', { birthDate: '2026-03-14' }, { id: 'child' });
    await owner.write('birthStory', aBirthStory());
    await owner.write('memory', aMemory());

    const files = await exportOf(owner);

    expect(namesIn(files, 'chapters')).toEqual([
      'chapters/05-birth.html',
      'chapters/06-month-1.html',
    ]);
  });

  it('tells where the birth took place', async () => {
    const owner = await server.anOwner();
    await owner.write('child', { birthDate: '2026-03-14' }, { id: 'child' });
    await owner.write('birthStory', aBirthStory({ placeType: 'on the way' }));

    const files = await exportOf(owner);

    expect(chaptersIn(files)).toContain('Place: on the way');
  });

  it('keeps markup as text wherever a parent typed it', async () => {
    const typed = '<b>&"';
    const owner = await server.anOwner();
    const photo = { id: await owner.uploadPhoto(), width: 120, height: 80, caption: typed };
    const words = { type: 'letter', title: typed, text: typed, greeting: typed, signOff: typed };
    await owner.post('/account/name', { displayName: typed });
    await owner.write('child', { name: typed }, { id: 'child' });
    await owner.write('chapterDetails', { title: typed, opening: typed }, { id: 'chapter:trying' });
    await owner.write('memory', aMemory({ ...words, photos: [photo], mediaIds: [photo.id] }));

    const files = await exportOf(owner);

    const pages = files['index.html'] + chaptersIn(files);
    expect(pages).toContain('&lt;b&gt;&amp;&quot;');
    expect(pages).not.toContain('<b>');
  });

  it('leaves out a recently deleted memory', async () => {
    const owner = await server.anOwner();
    await owner.write('memory', aMemory({ deletedAt: new Date().toISOString() }));

    const files = await exportOf(owner);

    expect(namesIn(files, 'chapters')).toEqual([]);
  });

  it('leaves a recently deleted memory to the data', async () => {
    const owner = await server.anOwner();
    await owner.write('memory', aMemory({ deletedAt: new Date().toISOString() }));

    const files = await exportOf(owner);

    expect(jsonIn(files, 'memory')).toHaveLength(1);
  });

  it('holds the memories of someone who has no family', async () => {
    const user = await server.aUser();
    await user.write('memory', aMemory({ private: true }));

    expect(chaptersIn(await exportOf(user))).toContain('Outraged for a minute');
  });
});
