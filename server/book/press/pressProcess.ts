import sharp from 'sharp';

import { pressVolume } from './pressVolume';
import type { PressMessage, PressOrder } from './types';

// The process that `pressInChildProcess` starts. It takes one order, and stops early if its channel
// closes, whether the server cancelled the run or died.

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
    process.exit(0);
  } catch (error) {
    await tell({ failure: error instanceof Error ? error.message : String(error) });
    process.exit(1);
  }
}

// Each photo is read once, so libvips's cache would only hold on to memory.
sharp.cache(false);
process.once('disconnect', () => cancellation.abort());
process.once('message', (order: PressOrder) => void fulfil(order));
