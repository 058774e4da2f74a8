import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { BuildRequest } from '@plumlet/core/api/book';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import pLimit from 'p-limit';

export interface LayoutTask {
  input: BookInput;
  request: BuildRequest;
}

const twoAtATime = pLimit(2);

/**
 * The volume that the phone showed, or null if `input` gives other pages. Three years of memories
 * take seconds to lay out, so that happens in a thread and no other request waits.
 */
export function previewedVolume(task: LayoutTask): Promise<Volume | null> {
  return twoAtATime(async () => {
    const thread = new Worker(path.join(__dirname, 'layoutThread.ts'), {
      execArgv: ['--require', require.resolve('tsx/cjs')],
      workerData: task,
    });
    const [volume] = (await once(thread, 'message')) as [Volume | null];
    await thread.terminate();
    return volume;
  });
}
