import { once } from 'node:events';
import { createServer } from 'node:http';

import { cachedPriceList } from './priceList';

const HARDCOVER = { base: 10.55, perPage: 0.21, paper: 'Silk', deliveryDays: { min: 7, max: 12 } };
const LIST = { currency: 'USD', formats: { hardcover: HARDCOVER } };

let answer, requests, readPrices;
const shop = createServer((request, response) => {
  requests.push(request);
  answer(response);
});

const sending = (json) => (response) => response.end(JSON.stringify(json));
const withHardcover = (fields) => ({
  ...LIST,
  formats: { hardcover: { ...HARDCOVER, ...fields } },
});
const minutesLater = (minutes) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);

beforeAll(() => once(shop.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => shop.close().closeAllConnections());
afterEach(() => jest.restoreAllMocks());
beforeEach(() => {
  [answer, requests] = [sending(LIST), []];
  readPrices = cachedPriceList(`http://127.0.0.1:${shop.address().port}/prices`, { warn() {} });
});

it('reads the list, without what it doesn’t know', async () => {
  answer = sending({ ...LIST, banner: 'Sale!', formats: { ...LIST.formats, poster: {} } });

  expect(await readPrices()).toEqual(LIST);
});

it('asks once for everyone', async () => {
  await Promise.all([readPrices(), readPrices()]);
  minutesLater(59);
  await readPrices();

  expect(requests.map(({ url }) => url)).toEqual(['/prices']);
});

it('follows a new price within the hour', async () => {
  await readPrices();
  answer = sending(withHardcover({ base: 12 }));
  minutesLater(60);

  expect((await readPrices()).formats.hardcover.base).toBe(12);
});

it('asks again a minute after a failure', async () => {
  answer = (response) => response.writeHead(503).end();
  await readPrices();
  answer = sending(LIST);
  minutesLater(1);

  expect(await readPrices()).toEqual(LIST);
});

it('gives up on a shop that stalls', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  answer = (response) => response.write('{', () => timeout.abort());

  expect(await readPrices()).toBeNull();
});

it.each([
  ['a web page', (response) => response.end('<html>')],
  ['a redirect', (response) => response.writeHead(302, { location: '/other' }).end()],
  ['too much', sending({ ...LIST, padding: 'x'.repeat(20_000) })],
  ['null', sending(null)],
  ['an unknown currency', sending({ ...LIST, currency: 'Plums' })],
  ['a negative price', sending(withHardcover({ base: -1 }))],
  ['no price for a page', sending(withHardcover({ perPage: undefined }))],
  ['a paragraph for its paper', sending(withHardcover({ paper: 'Silk\nPay elsewhere' }))],
  ['days that run backwards', sending(withHardcover({ deliveryDays: { min: 9, max: 2 } }))],
])('has no prices from a shop that answers with %s', async (_, odd) => {
  answer = odd;

  expect(await readPrices()).toBeNull();
});
