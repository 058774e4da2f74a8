import { aPhoto } from '@plumlet/core/book/test/journals';

import { openFiles } from '../../files/openFiles';
import { aTemporaryFolder } from '../../files/test/temporaryFolder';
import { scratchFiles } from '../../test/slowUpload';
import { Press } from './Press';
import { aPressRun, MEMORY_PAGE } from './test/pressing';
import { textOfPage } from './test/readPdf';

const settings = { mediaDir: aTemporaryFolder() };
const press = new Press(settings);
let files;

beforeAll(async () => {
  ({ files } = await openFiles(settings));
});
afterAll(() => press.close());

/** Half-written ones included. */
const filesLeftBy = async (run) =>
  [...(await files.list(run.folder)), ...(await scratchFiles(settings))].sort();

describe('the press in a child process', () => {
  it('writes the two files and nothing else', async () => {
    const run = aPressRun();

    await press.print(run);

    expect(await filesLeftBy(run)).toEqual(['cover.pdf', 'interior.pdf']);
  });

  it('reports each sheet as it is drawn', async () => {
    const reports = [];

    await press.print({ ...aPressRun(), onProgress: (report) => reports.push(report) });

    expect(reports).toEqual(
      Array.from({ length: 25 }, (_, index) => ({ done: index + 1, total: 25 })),
    );
  });

  it('prints nothing of one book in the next', async () => {
    const next = aPressRun({ text: 'Another family' });
    await press.print(aPressRun({ text: 'Our secret' }));

    await press.print(next);

    const text = await textOfPage(await files.readBytes(next.interiorKey), MEMORY_PAGE);
    expect(text).toContain('Another family');
    expect(text).not.toContain('secret');
  });

  it('takes another book after one that failed', async () => {
    const run = aPressRun();
    await press.print(aPressRun({ photos: [aPhoto()] })).catch(() => {});

    await press.print(run);

    expect(await filesLeftBy(run)).toEqual(['cover.pdf', 'interior.pdf']);
  });

  it('names a photo whose file is missing', async () => {
    const photo = aPhoto();
    const run = aPressRun({ photos: [photo] });

    await expect(press.print(run)).rejects.toThrow(`Photo ${photo.id} couldn’t be cropped`);
  });

  it('leaves nothing behind when it fails', async () => {
    const run = aPressRun({ photos: [aPhoto()] });

    await press.print(run).catch(() => {});

    expect(await filesLeftBy(run)).toEqual([]);
  });

  it('leaves nothing behind when cancelled part way', async () => {
    const run = aPressRun({ text: 'A long letter. '.repeat(6000) });
    const cancellation = new AbortController();

    const pressing = press.print({
      ...run,
      signal: cancellation.signal,
      onProgress: () => cancellation.abort(),
    });

    await expect(pressing).rejects.toMatchObject({ name: 'AbortError' });
    expect(await filesLeftBy(run)).toEqual([]);
  });

  it('leaves nothing behind when cancelled as it starts', async () => {
    const run = aPressRun();
    const cancellation = new AbortController();

    const pressing = press.print({ ...run, signal: cancellation.signal });
    cancellation.abort();

    await expect(pressing).rejects.toMatchObject({ name: 'AbortError' });
    expect(await filesLeftBy(run)).toEqual([]);
  });
});
