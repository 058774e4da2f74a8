import { aMemory } from '@plumlet/core/test/builders';
import Fastify from 'fastify';

import { orderSoftcover } from '../../server/book/orders/test/softcover';
import { anOrder, PRINT_SHOP } from '../../server/book/test/books';
import { aBookHolding } from '../../server/book/test/heldMemories';
import { anEdit } from '../../server/test/Caller';
import { testServer } from '../../server/test/testServer';
import { DEV_SHOP, devShop } from './devShop';
import { handOffWith } from './handOff';
import { PRICE_LIST } from './prices';

const DELIVERY = { copies: 2, name: 'Sam', address: '1 Orchard Lane' };

const printShop = { ...PRINT_SHOP, formats: ['hardcover', 'softcover'] };
// The server is told where the prices are before it has an address for the checkout to call.
const [prices, shop] = [Fastify(), Fastify()];
let plumlet, owner;

beforeAll(async () => {
  await prices.register(devShop, {});
  printShop.pricesUrl = (await prices.listen({ host: '127.0.0.1', port: 0 })) + DEV_SHOP.pricesPath;
});
afterAll(() => prices.close());

const server = testServer({ printShop });

beforeAll(async () => {
  plumlet = handOffWith(server.url, PRINT_SHOP.secret);
  await shop.register(devShop, { plumlet });
  owner = await server.anOwner();
});

const checkoutOf = ({ checkoutUrl }) => DEV_SHOP.path + new URL(checkoutUrl).search;
const pageAt = async (url) => (await shop.inject(url)).body;
const pay = (order, body) => shop.inject({ method: 'POST', url: checkoutOf(order), body });

it('has its prices passed on to a parent', async () => {
  expect((await owner.get('/book/shop')).body.prices).toEqual(PRICE_LIST);
});

it('shows the book’s title as typed', async () => {
  const order = await anOrder(server, owner, '<b>&"');

  expect(await pageAt(checkoutOf(order))).toContain('<h1>&lt;b&gt;&amp;&quot;</h1>');
});

it('knows the volume, the format and its size', async () => {
  const page = await pageAt(checkoutOf(await orderSoftcover(server, owner)));

  expect(page).toContain('Volume 1 of 2. Softcover, 7.5 in square, 80 pages, 0.24 in spine');
});

it('charges its listed price, and postage', async () => {
  const page = await pageAt(checkoutOf(await orderSoftcover(server, owner)));

  expect(page).toContain('1 for $23.87, with postage');
});

it('shows no order for an address that was cut short', async () => {
  const url = checkoutOf(await anOrder(server, owner));

  expect(await pageAt(url.slice(0, -1))).toContain('This link isn’t from Plumlet.');
});

it.each([
  ['paid', '1 Orchard Lane'],
  ['unpaid', ' '],
])('leaves the order %s given the address "%s"', async (expected, address) => {
  const order = await anOrder(server, owner);

  await pay(order, { ...DELIVERY, address });

  expect((await plumlet.order(order.id)).status).toBe(expected);
});

it('takes no payment once the other parent has made a memory in the book private', async () => {
  const { owner: maker, partner } = await server.aFamily();
  const memory = await partner.write('memory', aMemory());
  const { order } = await aBookHolding(server, maker, memory);
  await partner.push(anEdit(memory, { private: true }));

  const { body } = await pay(order, DELIVERY);

  expect(body).toContain('This order is cancelled.');
});
