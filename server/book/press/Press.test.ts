import { readdirSync } from 'node:fs';

import { aPhoto } from '@plumlet/core/book/test/journals';

import { Press } from './Press';
import { aPressRun, MEMORY_PAGE } from './test/pressing';
import { textOfPage } from './test/readPdf';

const press = new Press();

afterAll(() => press.close());

describe('the press in a child process', () => {
  it('writes the two files and nothing else', async () => {
    const run = aPressRun();

    await press.print(run);

    expect(readdirSync(run.folder)).toEqual(['cover.pdf', 'interior.pdf']);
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

    const text = await textOfPage(next.interiorPath, MEMORY_PAGE);
    expect(text).toContain('Another family');
    expect(text).not.toContain('secret');
  });

  it('takes another book after one that failed', async () => {
    const run = aPressRun();
    await press.print(aPressRun({ photos: [aPhoto()] })).catch(() => {});

    await press.print(run);

    expect(readdirSync(run.folder)).toEqual(['cover.pdf', 'interior.pdf']);
  });

  it('names a photo whose file is missing, and leaves no PDF', async () => {
    const photo = aPhoto();
    const run = aPressRun({ photos: [photo] });

    await expect(press.print(run)).rejects.toThrow(`Photo ${photo.id} couldn’t be cropped`);
    expect(readdirSync(run.folder)).toEqual([]);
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
    expect(readdirSync(run.folder)).toEqual([]);
  });

  it('leaves nothing behind when cancelled as it starts', async () => {
    const run = aPressRun();
    const cancellation = new AbortController();

    const pressing = press.print({ ...run, signal: cancellation.signal });
    cancellation.abort();

    await expect(pressing).rejects.toMatchObject({ name: 'AbortError' });
    expect(readdirSync(run.folder)).toEqual([]);
  });
});
