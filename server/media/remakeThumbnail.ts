import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Dependencies } from '../dependencies';
import { mediaKey } from '../files/keys';
import { eraseFilesWithoutRows } from './eraseFilesWithoutRows';
import { preparePhoto } from './preparePhoto';

/** False if the photo itself is missing or unreadable. */
export function remakeThumbnail(
  parts: Pick<Dependencies, 'pool' | 'files' | 'scratch'>,
  id: string,
) {
  const { files, scratch } = parts;
  return scratch.withFolder(async (folder) => {
    const photo = path.join(folder, 'photo');
    await writeFile(photo, (await files.read(mediaKey(id, 'full'))) ?? '');
    const prepared = await preparePhoto(photo).catch(() => null);
    if (!prepared?.thumb) return false;
    await files.put(mediaKey(id, 'thumb'), prepared.thumb);
    // The photo may have been deleted meanwhile.
    await eraseFilesWithoutRows(parts, [id]);
    return true;
  });
}
