import { PRINT_SHOP } from '../book/test/books';
import { ACCESS_TABLE } from '../test/accessTable';
import { aScene, send } from '../test/scene';
import { testServer } from '../test/testServer';

const server = testServer({ printShop: PRINT_SHOP });

// A route that waited for a second connection while it held one would jam a busy server.
describe('with one connection left in the pool', () => {
  let scene;
  let held;

  beforeAll(async () => {
    scene = await aScene(server);
    const { pool } = server.dependencies;
    // Each of the two job runners keeps another to listen on.
    held = await Promise.all(Array.from({ length: pool.options.max - 3 }, () => pool.connect()));
  });
  afterAll(() => held.forEach((client) => client.release()));

  it.each(ACCESS_TABLE)('$route answers as usual', async (row) => {
    const [ownersStatus] = row.statuses;

    expect((await send(scene, row, 'owner')).status).toBe(ownersStatus);
  });
});
