import { randomUUID } from 'node:crypto';

import { aBookMemory, aJournal } from '@plumlet/core/book/test/journals';
import { volumeOf } from '@plumlet/core/book/test/reading';
import sharp from 'sharp';

/** The page that a one-memory book has it on. */
export const MEMORY_PAGE = 2;

/** A run of the press for a book of one memory, into a folder of its own. */
export function aPressRun(memoryFields = {}, journalFields = {}) {
  const folder = randomUUID();
  return {
    folder,
    volume: volumeOf(aJournal([aBookMemory(memoryFields)], journalFields)),
    interiorKey: `${folder}/interior.pdf`,
    coverKey: `${folder}/cover.pdf`,
  };
}

/** Red on its left half and blue on its right. */
export const aPicture = ({ width, height }) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="blue"/><rect width="50%" height="100%" fill="red"/>
      </svg>`,
    ),
  );
