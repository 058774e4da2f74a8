import { fork, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import type { Crop } from '@plumlet/core/api/bookPages';

import type { FileSettings } from '../../files/openFiles';
import type { PressMessage, PressRequest, PressRun, PressTask } from './types';

/** Long enough for a parent to look through a PDF, change something and ask again. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Added to the press's nice value. It then gets a quarter of a core that the server wants too. */
export const NICE_INCREMENT = 5;

interface PressProcess {
  child: ChildProcess;
  exited: Promise<unknown>;
}

function startProcess(niceIncrement: number): PressProcess {
  const child = fork(path.join(__dirname, 'pressProcess.ts'), {
    // pdfkit loads first so that Node runs its ES modules as they are, which is faster than tsx's
    // translation of them.
    execArgv: ['--require', require.resolve('pdfkit'), '--require', require.resolve('tsx/cjs')],
    env: {
      ...process.env,
      // Six crop, and the rest read and write files.
      UV_THREADPOOL_SIZE: '12',
      // With an arena for each of sharp's threads, glibc holds on to a third more memory.
      MALLOC_ARENA_MAX: '2',
    },
  });
  const priority = Math.min(getPriority() + niceIncrement, constants.priority.PRIORITY_LOW);
  if (child.pid) setPriority(child.pid, priority);
  return { child, exited: Promise.allSettled([once(child, 'exit'), once(child, 'disconnect')]) };
}

type Observer = Pick<PressRun, 'onProgress' | 'signal'>;

async function runInProcess(child: ChildProcess, request: PressRequest, observer: Observer) {
  const { onProgress, signal } = observer;
  const messages = on(child, 'message', { signal, close: ['disconnect'] });
  // A request that can't be delivered shows as the channel closing.
  child.send(request, () => undefined);
  for await (const [message] of messages as AsyncIterable<[PressMessage]>) {
    signal?.throwIfAborted();
    if (message === 'finished') return;
    if ('failure' in message) throw new Error(message.failure);
    onProgress?.(message.progress);
  }
  throw new Error('The press stopped unexpectedly');
}

/**
 * Runs `pressVolume` in a process of its own, at a lower priority than the server. Starting it
 * and reading the fonts is most of a rebuild's work, so it stays open a while for the next book.
 */
export class Press {
  private running?: PressProcess;
  private idleTimer?: NodeJS.Timeout;

  constructor(
    private readonly fileSettings: FileSettings,
    private readonly niceIncrement = NICE_INCREMENT,
  ) {}

  /** Starts the process ahead of a run, or keeps it open a while longer. */
  open(): ChildProcess {
    if (!this.running?.child.connected) this.running = startProcess(this.niceIncrement);
    this.closeWhenIdle();
    return this.running.child;
  }

  /** One run at a time. One that fails or is cancelled leaves no process and no partial PDF. */
  print({ volume, interiorKey, coverKey, ...observer }: PressRun): Promise<void> {
    return this.run({ volume, interiorKey, coverKey }, observer);
  }

  /** Stores crops for a later run to find. It counts as a run. */
  crop(crops: Crop[], signal: AbortSignal): Promise<void> {
    return this.run({ crops }, { signal });
  }

  /** Resolves once the process has exited. The next run starts another. */
  async close(): Promise<void> {
    clearTimeout(this.idleTimer);
    if (this.running?.child.connected) this.running.child.disconnect();
    await this.running?.exited;
  }

  private async run(task: PressTask, observer: Observer) {
    observer.signal?.throwIfAborted();
    const child = this.open();
    clearTimeout(this.idleTimer);
    try {
      await runInProcess(child, { task, fileSettings: this.fileSettings }, observer);
      this.closeWhenIdle();
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  private closeWhenIdle() {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => void this.close(), IDLE_TIMEOUT_MS);
  }
}
