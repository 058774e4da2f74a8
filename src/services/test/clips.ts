import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { aMemory } from '@plumlet/core/test/builders';
import { aClipFile } from '@plumlet/core/test/clips';

/** A small real clip and its still, as the phone leaves them in the cache. */
export async function prepareClip(phone, { durationMs = 1000, contents } = {}) {
  const uri = path.join(phone.folder, `${randomUUID()}.mp4`);
  await writeFile(uri, contents ?? (await aClipFile()));
  return { ...(await phone.preparePhoto()), clip: { uri, durationMs } };
}

/** Saves a memory with one new clip, and returns the memory's id and the clip's still. */
export async function saveClipMemory(phone, clip, memory) {
  const photo = await phone.account.media.addPhoto(await prepareClip(phone, clip));
  const data = aMemory({ type: 'photo', mediaIds: [photo.id], photos: [photo], ...memory });
  return { id: await phone.save('memory', data), photo, clipId: photo.clip.id };
}
