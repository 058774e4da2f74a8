import { photosOf, type Memory, type Photo } from '@plumlet/core/records/memory';

import type { Queryable } from '../store/Database';

// Two memories can list one photo, and both parents should see it framed alike.
const HOLDER = `
  SELECT data FROM file_holders JOIN records ON records.id = holder
  WHERE file_id = ? ORDER BY space = 'shared' DESC, id LIMIT 1`;

/** A photo's size and focal point, for a screen that knows only its id. */
export async function readSavedPhoto(database: Queryable, id: string): Promise<Photo | null> {
  const [holder] = await database.query<{ data: string }>(HOLDER, [id]);
  const photos = holder ? photosOf(JSON.parse(holder.data) as Memory) : [];
  return photos.find((photo) => photo.id === id) ?? null;
}
