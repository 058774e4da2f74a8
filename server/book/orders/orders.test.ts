import { randomUUID } from 'node:crypto';

import { handOffWith } from '../../../dev/shop/handOff';
import { sharedServer, testServer } from '../../test/testServer';
import { anOrder, aQuickBuild, PRINT_SHOP } from '../test/books';
import { orderSoftcover } from './test/softcover';

const server = sharedServer();

let shop, owner;

beforeEach(async () => {
  shop = handOffWith(server.url, PRINT_SHOP.secret);
  owner = await server.anOwner();
});

const ordersOf = async (parent) => (await parent.get('/book/orders')).body.orders;

it('puts nothing but the order and its signature in the checkout address', async () => {
  const { id, checkoutUrl } = await anOrder(server, owner);

  const reference = Object.fromEntries(new URL(checkoutUrl).searchParams);

  expect(reference).toEqual({ order: id, signature: expect.any(String) });
});

it('signs the checkout address so that the shop accepts it', async () => {
  const { id, checkoutUrl } = await anOrder(server, owner);

  const reference = Object.fromEntries(new URL(checkoutUrl).searchParams);

  expect(shop.isGenuine(id, reference.signature)).toBe(true);
});

it('makes one order of a request that is sent twice', async () => {
  const { id: buildId } = await aQuickBuild(server, owner);

  await Promise.all([1, 2].map(() => owner.post('/book/orders', { buildId })));

  expect(await ordersOf(owner)).toHaveLength(1);
});

it('lets nobody order another parent’s build', async () => {
  const { id: buildId } = await aQuickBuild(server, await server.anOwner());

  expect((await owner.post('/book/orders', { buildId })).status).toBe(404);
});

it('refuses more than 25 unpaid orders', async () => {
  for (let count = 0; count < 25; count++) await anOrder(server, owner);

  expect((await anOrder(server, owner)).code).toBe('too_many_orders');
  expect(await ordersOf(owner)).toHaveLength(25);
});

it('tells the shop about the book and nothing about the parent', async () => {
  const { id } = await anOrder(server, owner);

  expect(await shop.order(id)).toEqual({
    id,
    status: 'unpaid',
    title: 'Juno',
    volume: 1,
    volumeCount: null,
    format: 'hardcover',
    pageCount: 24,
    trimInches: 8.5,
    spineInches: 0.25,
    files: { interior: `/shop/orders/${id}/interior.pdf`, cover: `/shop/orders/${id}/cover.pdf` },
  });
});

it('gives the shop the frozen files', async () => {
  const { files } = await shop.order((await anOrder(server, owner)).id);

  expect(String(await shop.file(files.cover))).toBe('%PDF-cover');
});

it.each([
  ['the parent’s session', (path) => owner.get(path)],
  ['another secret', (path) => handOffWith(server.url, 'another').call('GET', path)],
  ['an hour-old signature', (path) => shop.call('GET', path, Math.floor(Date.now() / 1000) - 3600)],
])('refuses a call for the files with %s', async (_, call) => {
  const { id } = await anOrder(server, owner);

  expect((await call(`/shop/orders/${id}/interior.pdf`)).status).toBe(401);
});

it.each([
  [['paid', 'paid'], 'paid'],
  [['shipped', 'paid', 'printing'], 'shipped'],
  [['cancelled', 'paid'], 'cancelled'],
])('takes the reports %j to mean %s', async (reports, status) => {
  const { id } = await anOrder(server, owner);

  for (const report of reports) await shop.report(id, report);

  expect(await ordersOf(owner)).toMatchObject([{ status, checkoutUrl: null }]);
});

it('refuses a status that is not the shop’s to report', async () => {
  const { id } = await anOrder(server, owner);

  expect((await shop.call('PUT', `/shop/orders/${id}/status/abandoned`)).status).toBe(400);
});

it('cancels an unpaid order when its maker leaves the family, even if payment follows', async () => {
  const { partner } = await server.aFamily();
  const { id } = await anOrder(server, partner);

  await partner.delete('/family/partner');

  expect(await shop.report(id, 'paid')).toMatchObject({ status: 'cancelled', files: null });
});

it('still prints a book that was paid for before its maker left', async () => {
  const { partner } = await server.aFamily();
  const { files } = await shop.report((await anOrder(server, partner)).id, 'paid');

  await partner.delete('/family/partner');

  expect(String(await shop.file(files.interior))).toBe('%PDF-interior');
});

it('takes no softcover order for a shop that isn’t known to print one', async () => {
  expect((await orderSoftcover(server, owner)).code).toBe('not_on_sale');
});

it('offers such a shop’s hardcover with no price', async () => {
  expect((await owner.get('/book/shop')).body).toEqual({ formats: ['hardcover'], prices: null });
});

it('remembers whose book an order is', async () => {
  const [{ id: buildId }, journalId] = [await aQuickBuild(server, owner), randomUUID()];

  await owner.post('/book/orders', { buildId, journalId });

  expect(await ordersOf(owner)).toMatchObject([{ journalId }]);
});

it('names no journal once its maker is in another family', async () => {
  const { partner } = await server.aFamily();
  await anOrder(server, partner);

  await partner.delete('/family/partner');
  await partner.post('/family');

  expect(await ordersOf(partner)).toMatchObject([{ journalId: null }]);
});

describe('an unpaid order', () => {
  let id;
  beforeEach(async () => ({ id } = await anOrder(server, owner)));

  const pages = () => owner.get(`/book/orders/${id}/interior.pdf`);
  const discard = () => owner.delete(`/book/orders/${id}`);

  it('shows its pages days later', async () => {
    await server.dependencies.pool.query(
      `UPDATE book_builds SET wanted_at = now() - interval '3 days' WHERE user_id = $1`,
      [owner.id],
    );

    expect(String((await pages()).body)).toBe('%PDF-interior');
  });

  it('stops showing them once it is paid for', async () => {
    await shop.report(id, 'paid');

    expect((await pages()).status).toBe(404);
  });

  it('leaves the list when it is discarded', async () => {
    await discard();

    expect(await ordersOf(owner)).toEqual([]);
  });

  it('can’t then be paid for at a checkout that was left open', async () => {
    await discard();

    expect(await shop.report(id, 'paid')).toMatchObject({ status: 'cancelled', files: null });
  });

  it('can be discarded twice', async () => {
    await discard();

    expect((await discard()).status).toBe(204);
  });

  it('stays if the payment came first', async () => {
    await shop.report(id, 'paid');

    expect((await discard()).body.code).toBe('with_shop');
    expect(await ordersOf(owner)).toMatchObject([{ status: 'paid' }]);
  });
});

describe('with no shop', () => {
  const shopless = testServer();

  it('says so', async () => {
    const parent = await shopless.anOwner();

    expect((await parent.get('/book/orders')).body).toEqual({
      hasShop: false,
      formats: [],
      orders: [],
    });
  });

  it('takes no order', async () => {
    expect((await anOrder(shopless, await shopless.anOwner())).code).toBe('no_shop');
  });
});
