import sharp from 'sharp';

import { openFiles } from '../../files/openFiles';
import { storeCrops } from './crops';
import { pressVolume } from './pressVolume';
import type { PressMessage, PressProgress, PressRequest } from './types';

// The process that a `Press` starts. When its channel closes, whether the server cancelled a run or
// died, it discards any half-written file and exits.

const cancellation = new AbortController();

const send = (message: PressMessage) =>
  new Promise((resolve) => process.send?.(message, undefined, {}, resolve));

const onProgress = (progress: PressProgress) => void send({ progress });

async function handleRequest({ task, fileSettings }: PressRequest) {
  try {
    const { files } = await openFiles(fileSettings);
    if ('crops' in task) await storeCrops(files, task.crops, cancellation.signal);
    else await pressVolume(files, { ...task, onProgress, signal: cancellation.signal });
    await send('finished');
  } catch (error) {
    await send({ failure: error instanceof Error ? error.message : String(error) });
  }
}

// Each photo is read once, so libvips's cache would only hold on to memory.
sharp.cache(false);
// Several photos at once keep the cores busy with less effort than several threads on each.
sharp.concurrency(1);
process.once('disconnect', () => cancellation.abort());
process.on('message', (request: PressRequest) => void handleRequest(request));
