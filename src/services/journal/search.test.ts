import { randomUUID } from 'node:crypto';

import { termsOf } from '@plumlet/core/search/fold';
import { aBirthStory, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { NO_FILTERS, searchStories } from './search';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

const save = (fields) => phone.save('memory', aMemory({ title: '', text: '', ...fields }));

async function search(query, filters = {}, { account } = phone) {
  const wanted = { ...NO_FILTERS, ...filters, terms: termsOf(query) };
  const found = await searchStories(account.database, wanted, { limit: 500 });
  return found.map(({ id }) => id);
}

it.each([
  ['zoe', 'Zoë', 'Zorro'],
  ['100%', '100% yours', '1000 kisses'],
  ['宝宝', '亲爱的宝宝', '宝贝'],
  ['nanas', 'At Nana’s', 'Nana sang'],
  ['peekaboo', 'peek-a-boo', 'A peek at a book'],
  ['peek-a-boo', 'peek a boo', 'A peek at a book'],
  ['جميل', 'جمـــيل', 'جمل'],
  ['علی', 'علي', 'عمر'],
  ['みるく', 'ミルク', 'クルミ'],
  ['a_b', 'a_b', 'a-b'],
  ["didn't", 'You didn’t mind', 'You did not'],
  ['"\\', 'A "\\ sign', 'A sign'],
  ['🛁', 'Splash 🛁', 'Splash 🌊'],
  [' bath  FIRST ', 'First warm bath', 'First tooth'],
])('“%s” finds “%s” and not “%s”', async (query, wanted, other) => {
  const id = await save({ text: wanted });
  await save({ text: other });

  expect(await search(query)).toEqual([id]);
});

it.each(['title', 'text', 'greeting', 'signOff'])('looks in the %s', async (field) => {
  const id = await save({ type: 'letter', [field]: 'heron' });

  expect(await search('heron')).toEqual([id]);
});

it('looks in captions', async () => {
  const photo = { id: randomUUID(), width: 4, height: 3, caption: 'A heron' };
  const id = await save({ type: 'photo', photos: [photo], mediaIds: [photo.id] });

  expect(await search('heron')).toEqual([id]);
});

it('looks in the birth story', async () => {
  await phone.save('birthStory', aBirthStory(), 'birthStory');

  expect(await search('birds')).toEqual(['birthStory']);
});

it('reads past a NUL or half an emoji', async () => {
  const id = await save({ text: 'a \0 b \ud83d heron' });

  expect(await search('heron')).toEqual([id]);
});

describe('after an edit', () => {
  let id;

  beforeEach(async () => {
    id = await save({ text: 'heron' });
    await search('heron');
    await phone.account.records.update('memory', id, { text: 'stork' });
  });

  it('forgets the words that it took out', async () => {
    expect(await search('heron')).toEqual([]);
  });

  it('finds the words that it put in', async () => {
    expect(await search('stork')).toEqual([id]);
  });
});

it('leaves out a deleted memory', async () => {
  await save({ text: 'heron', deletedAt: '2026-04-01T10:00:00Z' });

  expect(await search('heron')).toEqual([]);
});

it('filters by type', async () => {
  const letter = await save({ type: 'letter' });
  await save({ type: 'moment' });

  expect(await search('', { type: 'letter' })).toEqual([letter]);
});

it('filters by special', async () => {
  const special = await save({ special: true });
  await save({ special: false });

  expect(await search('', { specialOnly: true })).toEqual([special]);
});

describe('on the partner’s phone', () => {
  let partner, id;
  beforeEach(async () => {
    id = await save({ text: 'heron' });
    await phone.sync();
    partner = await phone.addPartner();
  });

  it('filters by author', async () => {
    await partner.save('memory', aMemory({ text: 'heron' }));

    expect(await search('heron', { authorId: phone.account.userId }, partner)).toEqual([id]);
  });

  it('stops finding a memory that turned private', async () => {
    await search('heron', {}, partner);

    await phone.account.records.update('memory', id, { private: true });
    await phone.sync();
    await partner.sync();

    expect(await search('heron', {}, partner)).toEqual([]);
  });
});
