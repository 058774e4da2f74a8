import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { handOffWith } from '../../dev/shop/handOff';
import { PRINT_SHOP } from '../book/test/books';
import { ACCESS_TABLE } from '../test/accessTable';
import { aChange, at } from '../test/Caller';
import { aScene, send } from '../test/scene';
import { sharedServer } from '../test/testServer';

const ODD_VALUES = [
  null,
  '',
  'abc\0defg',
  'abc\ud83ddefg',
  -1e300,
  true,
  [[]],
  {},
  { toString: 1 },
];
const ODD_PARAMETERS = ['%00', '%ff', '..%2F..', "'", 'constructor', '%F0%9F%8C%B8'];
const ODD_QUERIES = ['since=%00&size=%00', 'since=a&since=b&size=a&size=b', 'constructor=1'];

const server = sharedServer();
let scene;

beforeAll(async () => {
  scene = await aScene(server);
});

const rowsWhere = (isWanted) => [
  ...new Map(ACCESS_TABLE.filter(isWanted).map((row) => [row.route, row])),
];

const withEachFieldOdd = (fields) =>
  Object.keys(fields).flatMap((name) => ODD_VALUES.map((odd) => ({ ...fields, [name]: odd })));

const withEachParameterOdd = (params) =>
  params.flatMap((_, index) => ODD_PARAMETERS.map((odd) => params.with(index, odd)));

async function inputsThatBreak(inputs, call) {
  const broken = [];
  for (const input of inputs) if ((await call(input)).status >= 500) broken.push(input);
  return broken;
}

it.each(rowsWhere(({ body }) => body))('%s copes with an odd body', async (_, row) => {
  const bodies = [undefined, ...ODD_VALUES, ...withEachFieldOdd(await row.body(scene))];
  const call = (body) => send(scene, { ...row, changesPeople: false, body: () => body }, 'owner');

  expect(await inputsThatBreak(bodies, call)).toEqual([]);
});

it.each(rowsWhere(({ params }) => params))('%s copes with an odd parameter', async (_, row) => {
  const call = (params) => send(scene, { ...row, params: () => [...params] }, 'owner');

  expect(await inputsThatBreak(withEachParameterOdd(row.params(scene)), call)).toEqual([]);
});

it('copes with an odd query', async () => {
  const paths = ['/sync/pull', `/media/${scene.sharedPhoto}`];
  const addresses = paths.flatMap((path) => ODD_QUERIES.map((query) => `${path}?${query}`));

  expect(await inputsThatBreak(addresses, scene.owner.get)).toEqual([]);
});

it('copes with an odd parameter that the print shop has signed', async () => {
  const shop = handOffWith(server.url, PRINT_SHOP.secret);
  const calls = ODD_PARAMETERS.flatMap((odd) => [
    ['GET', `/shop/orders/${odd}`],
    ['GET', `/shop/orders/${scene.order.id}/${odd}`],
    ['PUT', `/shop/orders/${scene.order.id}/status/${odd}`],
  ]);

  expect(await inputsThatBreak(calls, (call) => shop.call(...call))).toEqual([]);
});

it.each([
  aChange('memory', aMemory({ photos: [], recording: null, deletedAt: null })),
  aChange('careEntry', aCareEntry({ start: at(0), end: at(20) })),
  aChange('cycleDay', aCycleDay(), { id: 'cycleDay:2025-05-01' }),
  aChange('birthStory', aBirthStory(), { baseUpdatedAt: null, editId: null, familyId: null }),
])('gives a verdict on a $kind with an odd field', async (change) => {
  const owner = await server.anOwner();
  const changes = [
    ...withEachFieldOdd(change),
    ...withEachFieldOdd(change.data).map((data) => ({ ...change, data })),
  ];

  expect(await owner.push(...changes)).toHaveLength(changes.length);
});
