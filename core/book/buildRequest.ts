import {
  PAGES_VERSION,
  type BuildRequest,
  type Crop,
  type PressCanvas,
  type PressItem,
  type PrintedRecord,
} from '../api/bookPages';
import { printableMemories } from './contents/memories';
import { printedGrowth } from './pages/closingPages';
import type { BookInput, Canvas, Item, Volume } from './types';

function pressItemOf(item: Item): PressItem {
  const { x, y, width, height } = item.box;
  const box = { x, y, width, height };
  switch (item.kind) {
    case 'text': {
      const { kind, text, face, size, tracking, color, baseline, align, rightToLeft, turned } =
        item;
      return { kind, box, text, face, size, tracking, color, baseline, align, rightToLeft, turned };
    }
    case 'photo': {
      const { kind, memoryId, photoId, focus } = item;
      return { kind, box, memoryId, photoId, focus: { x: focus.x, y: focus.y } };
    }
    case 'shape':
      return { kind: item.kind, box, color: item.color, radius: item.radius };
    case 'art':
      return { kind: item.kind, box, name: item.name, plumlets: item.plumlets, round: item.round };
    case 'code':
      return { kind: item.kind, box, memoryId: item.memoryId, fileId: item.fileId };
  }
}

export const cropOf = ({ photoId, box, focus }: Crop): Crop => ({
  photoId,
  box: { width: box.width, height: box.height },
  focus: { x: focus.x, y: focus.y },
});

const pressCanvasOf = ({ width, height, bleed, items }: Canvas): PressCanvas => ({
  width,
  height,
  bleed,
  items: items.map(pressItemOf),
});

const asShared = ({ id }: { id: string }): PrintedRecord => ({ id, isPrivate: false });

function printedRecords({ cover, pages }: Volume, input: BookInput): PrintedRecord[] {
  const placedIds = new Set(pages.flatMap(({ memoryIds }) => memoryIds));
  // A cover or a closing page can repeat a photo from another volume.
  const shownIds = new Set(
    [cover, ...pages].flatMap(({ items }) => items.map(({ memoryId }) => memoryId)),
  );
  const memories = printableMemories(input).filter(
    ({ id }) => placedIds.has(id) || shownIds.has(id),
  );
  const lines = memories.flatMap(({ id, addedLines = [] }) =>
    placedIds.has(id) ? addedLines : [],
  );
  const growth = pages.some(({ kind }) => kind === 'growth') ? printedGrowth(input).flat() : [];
  return [
    ...memories.map(({ id, data }) => ({ id, isPrivate: data.private })),
    ...[...lines, ...growth].map(asShared),
  ];
}

/** Asks for press files of exactly these pages. `input` is what they were laid out from. */
export function buildRequestOf(volume: Volume, input: BookInput): BuildRequest {
  const { number, volumeCount, title, format, cover, pages } = volume;
  return {
    version: PAGES_VERSION,
    volume: {
      number,
      volumeCount,
      title,
      format,
      cover: pressCanvasOf(cover),
      pages: pages.map(pressCanvasOf),
    },
    records: printedRecords(volume, input),
  };
}
