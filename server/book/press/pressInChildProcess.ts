import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import { placedPhotos } from '@plumlet/core/book/checkVolume';

import type { PressMessage, PressOrder, PressRun } from './types';
import { partialName } from './writeWhole';

function orderFor({
  volume,
  interiorPath,
  coverPath,
  photoPath,
  cropFolder,
}: PressRun): PressOrder {
  const byPhotoId = (pathOf: (id: string) => string) =>
    Object.fromEntries(placedPhotos(volume).map(({ photoId }) => [photoId, pathOf(photoId)]));
  return {
    volume,
    interiorPath,
    coverPath,
    photoPaths: byPhotoId(photoPath),
    cropFolders: byPhotoId(cropFolder),
  };
}

/**
 * `pressVolume` in a process of its own, which gives way to the server's requests. It settles only
 * once that process has gone, and a run that fails or is cancelled leaves no partial PDF.
 */
export async function pressInChildProcess(run: PressRun): Promise<void> {
  const { signal, onProgress } = run;
  signal?.throwIfAborted();
  const order = orderFor(run);
  const child = fork(path.join(__dirname, 'pressProcess.ts'), {
    // pdfkit loads first so that Node runs its ES modules as they are, which is faster than tsx's
    // translation of them.
    execArgv: ['--require', require.resolve('pdfkit'), '--require', require.resolve('tsx/cjs')],
    // With an arena for each of sharp's threads, glibc holds on to a third more memory.
    env: { ...process.env, MALLOC_ARENA_MAX: '2' },
  });
  if (child.pid) {
    setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  }

  let failure = 'The press stopped unexpectedly';
  child.on('message', (message: PressMessage) => {
    if ('progress' in message) onProgress?.(message.progress);
    else failure = message.failure;
  });
  const cancel = () => child.connected && child.disconnect();
  signal?.addEventListener('abort', cancel);
  // An order that can't be delivered shows in how the process ends.
  child.send(order, () => undefined);

  try {
    await Promise.all([once(child, 'exit'), once(child, 'disconnect')]);
    signal?.throwIfAborted();
    if (child.exitCode !== 0) throw new Error(failure);
  } finally {
    signal?.removeEventListener('abort', cancel);
    for (const file of [run.interiorPath, run.coverPath]) {
      await rm(partialName(file, child.pid), { force: true });
    }
  }
}
