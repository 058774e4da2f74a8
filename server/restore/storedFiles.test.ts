import { aBirthStory, aMemory } from '@plumlet/core/test/builders';
import { aClipFile } from '@plumlet/core/test/clips';

import { aChange, anEdit, Caller } from '../test/Caller';
import { aJpeg } from '../test/pictures';
import { PASSWORD } from '../test/testServer';
import { restorableServer } from './test/restorableServer';

const server = restorableServer();

describe('a file that is newer than the backup, and only in the store', () => {
  let owner, partner, stranger, id, memory;
  beforeEach(async () => {
    [{ owner, partner }, stranger] = await Promise.all([server.aFamily(), server.anOwner()]);
    await server.backUp();
    id = crypto.randomUUID();
    memory = await owner.write('memory', aMemory({ mediaIds: [id] }));
    await owner.upload(await aJpeg(), { id });
  });

  /** Restores, and has this user's phone send a record again. */
  async function resend({ email }, change) {
    await server.restore();
    const { body } = await server.signedOut().post('/auth/login', { email, password: PASSWORD });
    const caller = new Caller(server.url, body);
    await caller.push({ resentFrom: 'shared', ...change });
    return caller;
  }

  const statusFor = async (caller) => (await caller.get(`/media/${id}`)).status;
  const storyWithIt = () => aChange('birthStory', aBirthStory({ mediaIds: [id] }));

  it('comes back with its memory from the author’s phone', async () => {
    expect(await statusFor(await resend(owner, memory))).toBe(200);
  });

  it('comes back with its memory from the other parent’s phone', async () => {
    const change = { ...memory, firstAuthorId: owner.id };

    expect(await statusFor(await resend(partner, change))).toBe(200);
  });

  it('comes back from the other parent’s phone if it is a clip', async () => {
    const clip = { id: crypto.randomUUID(), durationMs: 1000 };
    const change = anEdit(memory, { photos: [{ id, width: 4, height: 3, clip }] });
    await owner.push(change);
    await owner.upload(await aClipFile(), { id: clip.id, kind: 'video' });

    const caller = await resend(partner, { ...change, firstAuthorId: owner.id });

    expect((await caller.get(`/media/${clip.id}`)).headers.get('content-type')).toBe('video/mp4');
  });

  it('comes back with the birth story from the other parent’s phone', async () => {
    expect(await statusFor(await resend(partner, storyWithIt()))).toBe(200);
  });

  it('comes back for its author after turning private', async () => {
    const change = anEdit(memory, { private: true });
    await owner.push(change);

    expect(await statusFor(await resend(owner, { ...change, resentFrom: 'personal' }))).toBe(200);
  });

  it('stays away from the other parent after turning private', async () => {
    await owner.push(anEdit(memory, { private: true }));

    expect(await statusFor(await resend(partner, storyWithIt()))).toBe(404);
  });

  it('stays away from another family that lists its id', async () => {
    expect(await statusFor(await resend(stranger, memory))).toBe(404);
  });
});
