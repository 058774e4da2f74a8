import { aQuickBuild } from '../../test/books';

/** The reply to ordering the first of two softcover volumes, of 80 pages. */
export async function orderSoftcover(server, parent, fields = {}) {
  const { id: buildId } = await aQuickBuild(server, parent);
  await server.dependencies.pool.query(
    `UPDATE book_builds SET format = 'softcover', volume_count = 2, page_count = 80 WHERE id = $1`,
    [buildId],
  );
  return (await parent.post('/book/orders', { buildId, ...fields })).body;
}
