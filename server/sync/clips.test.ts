import { randomUUID } from 'node:crypto';

import { photosOf } from '@plumlet/core/records/memory';
import { aBirthStory, aMemory } from '@plumlet/core/test/builders';
import { aClipFile } from '@plumlet/core/test/clips';

import { namesIn, unzip } from '../export/test/unzip';
import { mediaFolder, mediaKey } from '../files/keys';
import { purgeAfterDays } from '../purge/test/purgeAfterDays';
import { anEdit, at } from '../test/Caller';
import { isStored } from '../test/isStored';
import { PASSWORD, testServer } from '../test/testServer';

const server = testServer();

const holding = (...photos) => ({ photos, mediaIds: photos.map(({ id }) => id) });
const statusFor = async (user, id) => (await user.get(`/media/${id}`)).status;

async function aClipBy(user) {
  const { id } = await user.upload(await aClipFile(), { kind: 'video' });
  return { id: await user.uploadPhoto(), width: 48, height: 32, clip: { id, durationMs: 2_000 } };
}

let owner, partner, still, clipId;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
  still = await aClipBy(partner);
  clipId = still.clip.id;
});

describe('a clip in a shared memory', () => {
  let memory;
  beforeEach(async () => {
    memory = await partner.write('memory', aMemory({ type: 'photo', ...holding(still) }));
  });

  it('plays for the other parent', async () => {
    expect(await statusFor(owner, clipId)).toBe(200);
  });

  it('can’t be reached by listing it in another family', async () => {
    const stranger = await server.anOwner();
    const own = { ...still, id: await stranger.uploadPhoto() };

    await stranger.push({ ...memory, data: aMemory(holding(own)) });
    await stranger.write('memory', aMemory({ photos: [own], mediaIds: [] }));

    expect(await statusFor(stranger, clipId)).toBe(404);
  });

  it.each([
    ['turns private', { private: true }],
    ['is deleted', { deletedAt: at(1) }],
    ['loses it', holding()],
  ])('is hidden from the other parent once the memory %s', async (_, fields) => {
    await partner.push(anEdit(memory, fields));

    expect(await statusFor(owner, clipId)).toBe(404);
  });

  it('leaves the family with its author', async () => {
    await partner.delete('/family/partner');

    expect([await statusFor(owner, clipId), await statusFor(partner, clipId)]).toEqual([404, 200]);
  });

  it('waits in Recently deleted', async () => {
    await partner.push(anEdit(memory, { deletedAt: at(1) }));

    await purgeAfterDays(server, 29);

    expect(await statusFor(partner, clipId)).toBe(200);
  });

  it('is erased with its memory', async () => {
    await partner.push(anEdit(memory, { deletedAt: at(1) }));

    await purgeAfterDays(server, 30);

    expect(await isStored(server, clipId)).toBe(false);
  });

  it('is asked for again when the store has lost it', async () => {
    await server.dependencies.files.removeFolder(mediaFolder(clipId));

    expect((await partner.post('/sync/files', { ids: [clipId] })).body.ids).toEqual([clipId]);
  });

  it('isn’t confirmed to a phone that would drop its copy, once the store has only part', async () => {
    await server.dependencies.files.put(mediaKey(clipId, 'full'), Buffer.from('cut'));

    const reply = await fetch(`${server.url}/media/${clipId}`, {
      method: 'HEAD',
      headers: { Authorization: `Bearer ${partner.token}` },
    });

    expect(reply.status).toBe(404);
  });

  it('stays when a format 1 app captions its still', async () => {
    partner.format = null;

    await partner.push(anEdit(memory, holding({ ...still, caption: 'Three steps' })));

    expect(await statusFor(owner, clipId)).toBe(200);
  });

  it('makes no private copy when two phones choose different stills', async () => {
    const [first, second] = [1, 2].map(() => holding({ ...still, id: randomUUID() }));

    await partner.push(anEdit(memory, second, at(2)), anEdit(memory, first, at(1)));

    expect(await partner.sees('memory')).toMatchObject([{ data: second }]);
  });

  it('plays in the exported journal, with its still for a poster', async () => {
    const files = await unzip((await owner.get('/export')).body);

    const page = String(files[namesIn(files, 'chapters')[0]]);
    const [, poster, source] = /<video [^>]*poster="\.\.\/(.*?)" src="\.\.\/(.*?)"/.exec(page);
    expect(poster).toContain(still.id);
    expect((await owner.get(`/media/${clipId}`)).body.equals(files[source])).toBe(true);
  });
});

it('keeps a clip that was added while another phone deleted the memory', async () => {
  const memory = await partner.write('memory', aMemory());

  await partner.push(anEdit(memory, null, at(2)), anEdit(memory, holding(still), at(1)));

  expect(await partner.sees('memory')).toMatchObject([
    { data: { private: true, ...holding(still) } },
  ]);
});

it('exports the still of a clip that hasn’t arrived, and says so', async () => {
  const awaited = { ...still, clip: { id: randomUUID(), durationMs: 2_000 } };
  await partner.write('memory', aMemory(holding(awaited)));

  const files = await unzip((await owner.get('/export')).body);

  expect(String(files[namesIn(files, 'chapters')[0]])).toMatch(
    /<img .*This clip hadn’t reached the server/,
  );
});

describe('a partner’s clip in the birth story, with a still that the owner chose', () => {
  let chosen;
  beforeEach(async () => {
    const story = await partner.write('birthStory', aBirthStory(holding(still)));
    chosen = { ...still, id: await owner.uploadPhoto() };
    await owner.push(anEdit(story, holding(chosen)));
  });

  it('stays the partner’s, still and all, when the owner deletes their account', async () => {
    await owner.delete('/account', { password: PASSWORD });

    const kept = (await partner.sees('memory')).flatMap(({ data }) => photosOf(data));
    expect(kept).toEqual([chosen]);
    expect([await statusFor(partner, chosen.id), await statusFor(partner, clipId)]).toEqual([
      200, 200,
    ]);
  });

  it('stays in the story when the partner deletes theirs', async () => {
    await partner.delete('/account', { password: PASSWORD });

    expect(await statusFor(owner, clipId)).toBe(200);
  });
});
