import { testServer } from '../test/testServer';
import { clearBookFiles } from './clearBookFiles';
import { anOrder, aQuickBuild, bookFilesOf, PRINT_SHOP } from './test/books';

const server = testServer({ printShop: PRINT_SHOP });

const query = (sql, values) => server.dependencies.pool.query(sql, values);

async function filesAfter(time, parent) {
  const values = [parent.id, time];
  await query('UPDATE book_builds SET wanted_at = now() - $2::interval WHERE user_id = $1', values);
  await query('UPDATE book_orders SET status_at = now() - $2::interval WHERE user_id = $1', values);
  await clearBookFiles.run(undefined, server.dependencies);
  const files = await bookFilesOf(server, parent);
  return files.length > 0 ? 'kept' : 'deleted';
}

it.each([
  ['kept', '50 minutes'],
  ['deleted', '70 minutes'],
])('has a free PDF %s after %s', async (fate, time) => {
  const owner = await server.anOwner();
  await aQuickBuild(server, owner);

  expect(await filesAfter(time, owner)).toBe(fate);
});

it.each([
  ['unpaid', 'kept', '36 days'],
  ['unpaid', 'deleted', '38 days'],
  ['printing', 'kept', '60 days'],
  ['printing', 'deleted', '181 days'],
  ['shipped', 'kept', '29 days'],
  ['shipped', 'deleted', '31 days'],
  ['cancelled', 'deleted', '31 days'],
])('has the files of an order that is %s %s after %s', async (status, fate, time) => {
  const owner = await server.anOwner();
  const { id } = await anOrder(server, owner);
  await query('UPDATE book_orders SET status = $2 WHERE id = $1', [id, status]);

  expect(await filesAfter(time, owner)).toBe(fate);
});

it('takes an order that was unpaid for a week to be abandoned', async () => {
  const owner = await server.anOwner();
  await anOrder(server, owner);

  await filesAfter('8 days', owner);

  const { orders } = (await owner.get('/book/orders')).body;
  expect(orders).toMatchObject([{ status: 'abandoned', checkoutUrl: null }]);
});

it('deletes the free PDF of someone who has left the family', async () => {
  const { partner } = await server.aFamily();
  await aQuickBuild(server, partner);

  await partner.delete('/family/partner');

  expect(await filesAfter('1 minute', partner)).toBe('deleted');
});

it('deletes the files of a user who is gone', async () => {
  const owner = await server.anOwner();
  await anOrder(server, owner);

  await query('DELETE FROM users WHERE id = $1', [owner.id]);

  expect(await filesAfter('1 minute', owner)).toBe('deleted');
});
