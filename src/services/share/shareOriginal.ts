import { CONTENT_TYPES } from '@plumlet/core/api/media';
import type { Day } from '@plumlet/core/calendar/days';
import type { Photo } from '@plumlet/core/records/memory';

import { download } from '../api/download';
import type { Sharing } from '../device/sharing';
import type { Account } from '../session/account';

/** Opens the share sheet with a photo in full, or with the clip that it stands for. */
export async function shareOriginal(
  { api, media }: Account,
  sharing: Sharing,
  { photo, day, signal }: { photo: Photo; day: Day; signal?: AbortSignal },
) {
  const { id, clip } = photo;
  const title = `Plumlet ${day} ${id.slice(0, 4)}`;
  if (!clip) {
    const uri = await media.uriOf(id, 'photo');
    if (signal?.aborted) return;
    return sharing.share({ uri, name: `${title}.jpg`, contentType: CONTENT_TYPES.photo });
  }

  const name = `${title}.mp4`;
  const source = await media.sourceOfClip(clip.id);
  const uri = source.headers
    ? await download(api, { route: `/media/${clip.id}`, type: 'mp4' }, (from) =>
        sharing.download(from, name, { signal }),
      )
    : source.uri;
  await sharing.share({ uri, name, contentType: CONTENT_TYPES.video });
}
