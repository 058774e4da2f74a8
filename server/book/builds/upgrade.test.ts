import { escapeLiteral } from 'pg';

import { startStoredServer } from '../../../dev/format1/test/storedServer';
import { textOfPage } from '../press/test/readPdf';
import { untilBuild } from '../test/books';

const STORED = {
  buildId: 'b73744a8-19be-443f-a23f-95c800165172',
  photoId: '0854f939-7a9c-47bf-807b-81a1a7b4a183',
};

const DRAWINGS = `plumlet sun sprig posy soil shoots leaves bloom fruit resting bough night flowerBed
  sunrise windfall kite soilCover shootsCover leavesCover bloomCover fruitCover meadowCover meadow`;

const box = { x: 50, y: 50, width: 200, height: 200 };
const type = { face: 'text', size: 12, tracking: 0, color: '#24323F', baseline: 60, align: 'left' };

/** Every kind of item and every drawing, as format 1 froze them. */
const SHEET = {
  width: 612,
  height: 612,
  bleed: 9,
  items: [
    { kind: 'shape', box, color: '#E9FAF8', radius: 0 },
    { kind: 'photo', box, photoId: STORED.photoId, focus: { x: 0.5, y: 0.4 } },
    { kind: 'code', box, url: 'http://127.0.0.1/listen/a-token' },
    { kind: 'text', box, text: 'All about Bean', rightToLeft: false, ...type },
    ...DRAWINGS.split(/\s+/).map((name) => ({ kind: 'art', box, name, round: false })),
  ],
};
const VOLUME = { number: 1, title: 'All about Bean', cover: SHEET, pages: [SHEET] };

let server;
beforeAll(async () => {
  const layout = escapeLiteral(JSON.stringify(VOLUME));
  server = await startStoredServer(
    `UPDATE public.book_builds SET status = 'building', layout = ${layout}`,
  );
});
afterAll(() => server.stop());

it('presses a build that a format 1 server had under way', async () => {
  const sam = await server.signIn('sam');

  await untilBuild(sam, STORED.buildId);

  const { body } = await sam.get(`/book/builds/${STORED.buildId}/cover.pdf`);
  expect(await textOfPage(body, 1)).toBe('All about Bean');
});
