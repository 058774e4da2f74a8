import Fastify from 'fastify';

import { anOrder, PRINT_SHOP } from '../../server/book/test/books';
import { testServer } from '../../server/test/testServer';
import { DEV_SHOP, devShop } from './devShop';
import { handOffWith } from './handOff';

const server = testServer({ printShop: PRINT_SHOP });

async function atCheckout(title) {
  const plumlet = handOffWith(server.url, PRINT_SHOP.secret);
  const shop = Fastify();
  await shop.register(devShop, { plumlet });
  const { id, checkoutUrl } = await anOrder(server, await server.anOwner(), title);
  const status = async () => (await plumlet.order(id)).status;
  return { shop, status, url: DEV_SHOP.path + new URL(checkoutUrl).search };
}

it('shows the book’s title as typed', async () => {
  const { shop, url } = await atCheckout('<b>&"');

  expect((await shop.inject(url)).body).toContain('<h1>&lt;b&gt;&amp;&quot;</h1>');
});

it('shows no order for an address that was cut short', async () => {
  const { shop, url } = await atCheckout();

  expect((await shop.inject(url.slice(0, -1))).body).toContain('This link isn’t from Plumlet.');
});

it.each([
  ['paid', '1 Orchard Lane'],
  ['unpaid', ' '],
])('leaves the order %s given the address "%s"', async (expected, address) => {
  const { shop, url, status } = await atCheckout();

  await shop.inject({ method: 'POST', url, body: { copies: 2, name: 'Sam', address } });

  expect(await status()).toBe(expected);
});
