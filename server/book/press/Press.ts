import { fork, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { rm } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import { placedPhotos } from '@plumlet/core/book/checkVolume';

import type { PressMessage, PressOrder, PressRun } from './types';
import { partialName } from './writeWhole';

/** Long enough for a parent to look through a PDF, change something and ask again. */
const STAYS_OPEN_MS = 10 * 60_000;

/** A quarter of a core that the server wants too. Any less, and a busy machine starves a book. */
export const NICER_BY = 5;

interface PressProcess {
  child: ChildProcess;
  gone: Promise<unknown>;
}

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

function startProcess(): PressProcess {
  const child = fork(path.join(__dirname, 'pressProcess.ts'), {
    // pdfkit loads first so that Node runs its ES modules as they are, which is faster than tsx's
    // translation of them.
    execArgv: ['--require', require.resolve('pdfkit'), '--require', require.resolve('tsx/cjs')],
    // With an arena for each of sharp's threads, glibc holds on to a third more memory.
    env: { ...process.env, MALLOC_ARENA_MAX: '2' },
  });
  const priority = Math.min(getPriority() + NICER_BY, constants.priority.PRIORITY_LOW);
  if (child.pid) setPriority(child.pid, priority);
  return { child, gone: Promise.allSettled([once(child, 'exit'), once(child, 'disconnect')]) };
}

async function fulfil(child: ChildProcess, run: PressRun) {
  const messages = on(child, 'message', { signal: run.signal, close: ['disconnect'] });
  // An order that can't be delivered shows as the channel closing.
  child.send(orderFor(run), () => undefined);
  for await (const [message] of messages as AsyncIterable<[PressMessage]>) {
    run.signal?.throwIfAborted();
    if (message === 'finished') return;
    if ('failure' in message) throw new Error(message.failure);
    run.onProgress?.(message.progress);
  }
  throw new Error('The press stopped unexpectedly');
}

/**
 * Runs `pressVolume` in a process of its own, which gives way to the server's requests. Starting it
 * and reading the fonts is most of a rebuild's work, so it stays open a while for the next book.
 */
export class Press {
  private running?: PressProcess;
  private closingTime?: NodeJS.Timeout;

  /** One run at a time. One that fails or is cancelled leaves no process and no partial PDF. */
  async print(run: PressRun): Promise<void> {
    run.signal?.throwIfAborted();
    clearTimeout(this.closingTime);
    if (!this.running?.child.connected) this.running = startProcess();
    const { child } = this.running;
    try {
      await fulfil(child, run);
      this.closingTime = setTimeout(() => void this.close(), STAYS_OPEN_MS);
    } catch (error) {
      await this.close();
      for (const file of [run.interiorPath, run.coverPath]) {
        await rm(partialName(file, child.pid), { force: true });
      }
      throw error;
    }
  }

  /** Resolves once the process has gone. The next run starts another. */
  async close(): Promise<void> {
    clearTimeout(this.closingTime);
    if (this.running?.child.connected) this.running.child.disconnect();
    await this.running?.gone;
  }
}
