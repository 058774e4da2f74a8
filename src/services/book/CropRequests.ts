import type { Crop } from '@plumlet/core/api/bookPages';
import { cropOf } from '@plumlet/core/book/buildRequest';
import { photosOn } from '@plumlet/core/book/checkVolume';
import type { Volume } from '@plumlet/core/book/types';

import type { Account } from '../session/account';
import { askForCrops } from './bookApi';
import { inSlices } from './inSlices';

/** A glance at the book, or a choice that is only tried, costs the server nothing. */
export const LOOKED_AT_MS = 5_000;

// Reading a page's photos draws it, which adds up over a long book.
function* cropsIn({ pages, cover }: Volume): Generator<number, Crop[]> {
  const canvases = [...pages, cover];
  const crops: Crop[] = [];
  for (const [index, canvas] of canvases.entries()) {
    crops.push(...photosOn(canvas).map(cropOf));
    yield index / canvases.length;
  }
  return crops;
}

/** Cropping is most of making a PDF, so the server does it while the parent looks at the book. */
export class CropRequests {
  private readonly sent = new Set<string>();
  private shown?: Volume;
  private cancel?: () => void;

  constructor(private readonly account: Account) {}

  /** Call it with the volume on the screen, or with none. */
  show(volume: Volume | undefined) {
    if (volume === this.shown) return;
    this.shown = volume;
    this.cancel?.();
    if (!volume) return;

    const work = new AbortController();
    // A build makes whatever is missing, so a failure costs only time.
    const timer = setTimeout(
      () => void this.send(volume, work.signal).catch(() => {}),
      LOOKED_AT_MS,
    );
    this.cancel = () => {
      clearTimeout(timer);
      work.abort();
    };
  }

  private async send(volume: Volume, signal: AbortSignal) {
    const crops = (await inSlices(cropsIn(volume), signal)) ?? [];
    const unsent = crops.filter((crop) => !this.sent.has(JSON.stringify(crop)));
    if (unsent.length === 0) return;
    await askForCrops(this.account, unsent);
    for (const crop of unsent) this.sent.add(JSON.stringify(crop));
  }
}
