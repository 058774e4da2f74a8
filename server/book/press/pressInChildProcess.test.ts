import { readdirSync } from 'node:fs';

import { aPhoto } from '@plumlet/core/book/test/journals';

import { pressInChildProcess } from './pressInChildProcess';
import { aPressRun } from './test/pressing';

describe('the press in a child process', () => {
  it('writes the two files and nothing else', async () => {
    const run = aPressRun();

    await pressInChildProcess(run);

    expect(readdirSync(run.folder)).toEqual(['cover.pdf', 'interior.pdf']);
  });

  it('reports each sheet as it is drawn', async () => {
    const reports = [];

    await pressInChildProcess({ ...aPressRun(), onProgress: (report) => reports.push(report) });

    expect(reports).toEqual(
      Array.from({ length: 25 }, (_, index) => ({ done: index + 1, total: 25 })),
    );
  });

  it('names a photo whose file is missing, and leaves no PDF', async () => {
    const photo = aPhoto();
    const run = aPressRun({ photos: [photo] });

    await expect(pressInChildProcess(run)).rejects.toThrow(`Photo ${photo.id} couldn’t be cropped`);
    expect(readdirSync(run.folder)).toEqual([]);
  });

  it('leaves nothing behind when cancelled part way', async () => {
    const run = aPressRun({ text: 'A long letter. '.repeat(6000) });
    const cancellation = new AbortController();

    const pressing = pressInChildProcess({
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

    const pressing = pressInChildProcess({ ...run, signal: cancellation.signal });
    cancellation.abort();

    await expect(pressing).rejects.toMatchObject({ name: 'AbortError' });
    expect(readdirSync(run.folder)).toEqual([]);
  });
});
