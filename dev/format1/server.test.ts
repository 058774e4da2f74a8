import { readFileSync } from 'node:fs';

import { aBuild } from '../../server/book/test/books';
import { unzip } from '../../server/export/test/unzip';
import { checkFilesAfter } from '../../server/media/lostFiles';
import { startStoredServer } from './test/storedServer';
import { isAboutChild, seen, storedPath } from './test/stored';

let server, sam, robin;
beforeAll(async () => {
  server = await startStoredServer();
  [sam, robin] = [await server.signIn('sam'), await server.signIn('robin')];
});
afterAll(() => server.stop());

const storedFile = (id) =>
  readFileSync(storedPath('server/media/files', id.slice(0, 2), id, 'full'));
const titled = (title) => seen.pulls.sam.find(({ data }) => data?.title === title).data;
const apartFromChild = (changes) =>
  changes.filter((change) => !isAboutChild(change)).sort((a, b) => a.id.localeCompare(b.id));

it.each(['sam', 'robin'])('gives %s the same records as before', async (name) => {
  const { changes } = await { sam, robin }[name].pull();

  expect(apartFromChild(changes)).toEqual(apartFromChild(seen.pulls[name]));
});

it('counts a stored account’s address as confirmed', async () => {
  expect((await sam.pull()).user.isUnconfirmed).toBe(false);
});

it('serves every photo and recording as it was stored', async () => {
  const ids = seen.pulls.sam.flatMap(({ data }) => data?.mediaIds ?? []);

  const replies = await Promise.all(ids.map((id) => sam.get(`/media/${id}`)));

  expect(replies.map(({ body }) => body)).toEqual(ids.map(storedFile));
});

it('takes none of them for lost', async () => {
  expect(await checkFilesAfter(server.dependencies)).toMatchObject({ lostCount: 0 });
});

it('still hides a private photo from the partner', async () => {
  const [id] = titled('Only Sam’s').mediaIds;

  expect((await robin.get(`/media/${id}`)).status).toBe(404);
});

it('lists the order', async () => {
  expect((await sam.get('/book/orders')).body.orders).toMatchObject(seen.orders);
});

it('serves the ordered book’s pages', async () => {
  const { rows } = await server.dependencies.pool.query('SELECT build_id FROM book_orders');
  const [{ build_id: id }] = rows;

  const { body } = await sam.get(`/book/builds/${id}/interior.pdf`);

  const stored = storedPath('server/media/books', sam.id, id, 'finished/interior.pdf');
  expect(body.equals(readFileSync(stored))).toBe(true);
});

it('presses the journal again with its stored choices', async () => {
  expect((await aBuild(sam)).status).toBe('ready');
}, 120_000);

it('plays the voice note behind a printed code', async () => {
  const { body } = await sam.get(`/listen/${seen.listeningToken}/audio`);

  expect(body.equals(storedFile(titled('The music box').recording.id))).toBe(true);
});

it('exports the journal under the child’s name', async () => {
  const files = await unzip((await sam.get('/export')).body);

  expect(String(files['index.html'])).toContain('Bean');
});

it.each(['Pip', '2026-03-13'])(
  'exports “%s” from the garden that the partner closed',
  async (fact) => {
    const files = await unzip((await robin.get('/export')).body);

    const data = Object.entries(files).filter(([name]) => name.startsWith('data/'));
    expect(data.join()).toContain(`"${fact}"`);
  },
);
