import { aClipFile } from '@plumlet/core/test/clips';
import { aMemory } from '@plumlet/core/test/builders';

import { asUser } from '../../../database/transactions';
import { linksTo } from '../links';

/** A memory or a birth story whose only picture is a clip's still. */
export async function writeClip(author, kind = 'memory', build = aMemory) {
  const { id: clipId } = await author.upload(await aClipFile(), { kind: 'video' });
  const id = await author.uploadPhoto();
  const photos = [{ id, width: 120, height: 80, clip: { id: clipId, durationMs: 2000 } }];
  return author.write(kind, build({ mediaIds: [id], photos }));
}

/** The token that the maker's next book would print for a record's recording or clip. */
export async function tokenFor({ dependencies: { pool } }, maker, { id: memoryId, data }) {
  const fileId = (data.recording ?? data.photos[0].clip).id;
  const { family } = await maker.pull();
  const tokens = await asUser(pool, maker.id, (transaction) =>
    linksTo(transaction, family.id, [{ memoryId, fileId }]),
  );
  return tokens.get(fileId);
}

export const codesOf = async (parent) => (await parent.get('/book/links')).body.links;
