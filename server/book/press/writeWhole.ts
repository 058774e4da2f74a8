import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export const partialName = (file: string, processId = process.pid) =>
  `${file}.${processId}.partial`;

/** `file` appears whole or not at all: `write` fills a temporary file, which is then renamed. */
export async function writeWhole(file: string, write: (partial: string) => Promise<unknown>) {
  const partial = partialName(file);
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await write(partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
