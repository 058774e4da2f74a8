import { aBirthStory, aMemory, someLines } from '@plumlet/core/test/builders';

import { handOffWith } from '../../dev/shop/handOff';
import { buildFolder } from '../files/keys';
import { anEdit, at } from '../test/Caller';
import { PASSWORD, testServer } from '../test/testServer';
import { clearBookFiles } from './clearBookFiles';
import { askForBuild, PRINT_SHOP, writePhotoMemory } from './test/books';
import { aBookHolding, untilFilesAreGone } from './test/heldMemories';

const server = testServer({ printShop: PRINT_SHOP }, { log: { level: 'silent' } });

const DELETED = { deletedAt: '2026-03-24T10:00:00+01:00' };

let shop, owner, partner;

beforeEach(async () => {
  shop = handOffWith(server.url, PRINT_SHOP.secret);
  ({ owner, partner } = await server.aFamily());
});

const download = ({ id }) => owner.get(`/book/builds/${id}/interior.pdf`);
const follow = async ({ id }) => (await owner.get(`/book/builds/${id}`)).body;
const ordersOf = async (parent) => (await parent.get('/book/orders')).body.orders;

describe('an ordered book with a memory of the partner’s', () => {
  let memory, build, order;

  const turnPrivate = () => partner.push(anEdit(memory, { private: true }));

  beforeEach(async () => {
    memory = await partner.write('memory', aMemory());
    ({ build, order } = await aBookHolding(server, owner, memory));
  });

  it.each([
    ['turns private', turnPrivate],
    ['is deleted', () => partner.push(anEdit(memory, DELETED))],
    ['is deleted for good', () => partner.push(anEdit(memory, null))],
    ['leaves with its author', () => partner.delete('/family/partner')],
    ['goes with its author’s account', () => partner.delete('/account', { password: PASSWORD })],
  ])('lapses when the memory %s', async (_, withdraw) => {
    await withdraw();

    expect(await ordersOf(owner)).toMatchObject([
      { status: 'cancelled', lapse: 'memory_gone', checkoutUrl: null },
    ]);
  });

  it('stands when another memory turns private', async () => {
    await partner.push(anEdit(await partner.write('memory', aMemory()), { private: true }));

    expect(await ordersOf(owner)).toMatchObject([{ status: 'unpaid' }]);
  });

  it('says why its PDF is refused', async () => {
    await turnPrivate();

    expect((await download(build)).body.message).toContain('has since been made private');
  });

  it('tells a shop that reports payment afterwards to refund it', async () => {
    await turnPrivate();

    expect(await shop.report(order.id, 'paid')).toMatchObject({ status: 'cancelled', files: null });
  });

  it('cannot be ordered again', async () => {
    await turnPrivate();

    expect((await owner.post('/book/orders', { buildId: build.id })).body.code).toBe('lapsed');
  });

  it('has its files removed without anyone asking for it', async () => {
    await turnPrivate();

    expect(await untilFilesAreGone(server, owner)).toBe(true);
  });

  it('lapses when its files are lost', async () => {
    await server.dependencies.files.removeFolder(buildFolder(build));

    expect(await shop.order(order.id)).toMatchObject({ status: 'cancelled', files: null });
  });

  describe('that was paid for first', () => {
    beforeEach(async () => {
      await shop.report(order.id, 'paid');
      await turnPrivate();
      await clearBookFiles.run(undefined, server.dependencies);
    });

    it('goes on to the shop', async () => {
      const { files } = await shop.order(order.id);

      expect(String(await shop.file(files.interior))).toBe('%PDF-interior');
    });

    it('is no longer its maker’s to download', async () => {
      expect((await download(build)).body.code).toBe('lapsed');
    });
  });
});

describe('a book with a private memory of its maker’s', () => {
  let memory, build;

  beforeEach(async () => {
    memory = await writePhotoMemory(owner, { private: true });
    ({ build } = await aBookHolding(server, owner, memory));
  });

  it('stands when the memory is shared', async () => {
    await owner.push(anEdit(memory, { private: false }));

    expect((await download(build)).status).toBe(200);
  });

  it('lapses when the memory is shared and made private again', async () => {
    const shared = anEdit(memory, { private: false });
    await owner.push(shared);

    await owner.push(anEdit(shared, { private: true }, at(2)));

    expect((await download(build)).body.code).toBe('lapsed');
  });

  it('lapses when the memory is deleted', async () => {
    await owner.push(anEdit(memory, DELETED));

    expect((await download(build)).body.code).toBe('lapsed');
  });
});

it('says that an order lapsed because its maker left', async () => {
  await aBookHolding(server, partner, await owner.write('memory', aMemory()));

  await owner.delete('/family/partner');

  expect(await ordersOf(partner)).toMatchObject([{ status: 'cancelled', lapse: 'left_family' }]);
});

it('stops a build that is under way when a memory on its pages turns private', async () => {
  const memory = await partner.write('memory', aMemory());
  const { body: build } = await askForBuild(owner);

  await partner.push(anEdit(memory, { private: true }));

  expect((await follow(build)).code).toBe('lapsed');
});

it('lapses when a photo that only the birth story prints turns private with its memory', async () => {
  const memory = await writePhotoMemory(partner);
  const { mediaIds, photos } = memory.data;
  await owner.write('birthStory', aBirthStory({ mediaIds, photos }));
  await owner.write('bookDraft', { leftOutIds: [memory.id] }, { id: 'bookDraft' });
  const { body: build } = await askForBuild(owner);

  await partner.push(anEdit(memory, { private: true }));

  expect((await follow(build)).code).toBe('lapsed');
});

describe('a book with a photo', () => {
  let memory, build;
  beforeEach(async () => {
    memory = await writePhotoMemory(partner);
    ({ body: build } = await askForBuild(owner));
  });

  it('lapses when the photo is removed from its memory', async () => {
    await partner.push(anEdit(memory, { mediaIds: [], photos: [] }));

    expect((await follow(build)).code).toBe('lapsed');
  });

  it('stands when another photo is added and removed again', async () => {
    const { mediaIds } = memory.data;
    const added = anEdit(memory, { mediaIds: [...mediaIds, await partner.uploadPhoto()] });
    await partner.push(added);

    await partner.push(anEdit(added, { mediaIds }, at(2)));

    expect(await follow(build)).toMatchObject({ id: build.id });
  });
});

it.each([
  ['turns private', { private: true }],
  ['is deleted', null],
])('lapses when a measurement on the growth page %s', async (_, change) => {
  const entry = await partner.write('growthEntry', { date: '2026-04-01', weightG: 4200 });
  await aBookHolding(server, owner, entry);

  await partner.push(anEdit(entry, change));

  expect(await ordersOf(owner)).toMatchObject([{ lapse: 'memory_gone' }]);
});

describe('a book with lines that the partner added', () => {
  let lines;
  beforeEach(async () => {
    const memory = await owner.write('memory', aMemory());
    lines = await partner.write('addedLines', someLines(memory.id));
  });

  it.each([
    ['are removed', () => partner.push(anEdit(lines, null))],
    ['leave with their writer', () => partner.delete('/family/partner')],
  ])('lapses when they %s', async (_, withdraw) => {
    await aBookHolding(server, owner, lines);

    await withdraw();

    expect(await ordersOf(owner)).toMatchObject([{ lapse: 'memory_gone' }]);
  });
});
