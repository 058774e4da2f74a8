import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Refusal } from '../http/refusals';

/** Checks that an upload is an MP4 file, and writes it into `folder`. */
export async function prepareAudio(upload: string, folder: string) {
  const bytes = await readFile(upload);
  if (bytes.toString('latin1', 4, 8) !== 'ftyp') {
    throw new Refusal(415, 'unsupported_format', 'Send a recording as an M4A file.');
  }
  await writeFile(path.join(folder, 'full'), bytes);
}
