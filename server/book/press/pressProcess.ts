import sharp from 'sharp';

import { pressVolume } from './pressVolume';
import type { PressMessage, PressOrder } from './types';

// The process that a `Press` starts. It lives as long as its channel: when that closes, whether the
// server cancelled a run or died, it clears away any half-written files and ends.

const cancellation = new AbortController();

const tell = (message: PressMessage) =>
  new Promise((resolve) => process.send?.(message, undefined, {}, resolve));

async function fulfil({ photoPaths, cropFolders, ...order }: PressOrder) {
  try {
    await pressVolume({
      ...order,
      photoPath: (id) => photoPaths[id] ?? '',
      cropFolder: (id) => cropFolders[id] ?? '',
      onProgress: (progress) => void tell({ progress }),
      signal: cancellation.signal,
    });
    await tell('finished');
  } catch (error) {
    await tell({ failure: error instanceof Error ? error.message : String(error) });
  }
}

// Each photo is read once, so libvips's cache would only hold on to memory.
sharp.cache(false);
process.once('disconnect', () => cancellation.abort());
process.on('message', (order: PressOrder) => void fulfil(order));
