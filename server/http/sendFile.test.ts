import { mediaKey } from '../files/keys';
import { testServer } from '../test/testServer';

const server = testServer();

const LONG_AGO = 'Thu, 01 Jan 2015 00:00:00 GMT';
let owner, id, etag, lastModified;

async function download(headers = {}, method = 'GET') {
  const response = await server.app.inject({
    method,
    url: `/media/${id}`,
    headers: { authorization: `Bearer ${owner.token}`, ...headers },
  });
  return { status: response.statusCode, headers: response.headers, body: response.body };
}

beforeAll(async () => {
  owner = await server.anOwner();
  id = await owner.uploadPhoto();
  await server.dependencies.files.put(mediaKey(id, 'full'), Buffer.from('0123456789'));
  await server.dependencies.pool.query('UPDATE files SET bytes = 10 WHERE id = $1', [id]);
  ({ etag, 'last-modified': lastModified } = (await download()).headers);
});

it.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
  ['bytes=8-99', '89', 'bytes 8-9/10'],
])('serves the range %s', async (range, body, contentRange) => {
  expect(await download({ range })).toMatchObject({
    status: 206,
    headers: { 'content-range': contentRange },
    body,
  });
});

it.each(['bytes=0-1,5-6', 'pages=1-2', 'nonsense'])(
  'serves all for the range %s',
  async (range) => {
    expect(await download({ range })).toMatchObject({ status: 200, body: '0123456789' });
  },
);

it('gives the size when it refuses a range past the end', async () => {
  expect(await download({ range: 'bytes=10-' })).toMatchObject({
    status: 416,
    headers: { 'content-range': 'bytes */10' },
  });
});

it('gives the length for HEAD', async () => {
  expect((await download({}, 'HEAD')).headers['content-length']).toBe('10');
});

it.each([
  ['if-none-match', 'its tag', 304, () => etag],
  ['if-none-match', 'another tag', 206, () => '"other"'],
  ['if-modified-since', 'its date', 304, () => lastModified],
  ['if-modified-since', 'an older date', 206, () => LONG_AGO],
  ['if-match', 'its tag', 206, () => etag],
  ['if-match', 'another tag', 412, () => '"other"'],
  ['if-unmodified-since', 'its date', 206, () => lastModified],
  ['if-unmodified-since', 'an older date', 412, () => LONG_AGO],
  ['if-range', 'its tag', 206, () => etag],
  ['if-range', 'its date', 206, () => lastModified],
  ['if-range', 'another tag', 200, () => '"other"'],
  ['if-range', 'an older date', 200, () => LONG_AGO],
])('answers a range with %s of %s with %i', async (header, _, status, value) => {
  expect((await download({ range: 'bytes=0-1', [header]: value() })).status).toBe(status);
});
