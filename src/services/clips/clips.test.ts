import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { unzip } from '../../../server/export/test/unzip';
import { sharedServer } from '../../../server/test/testServer';
import { NotUploadedYet } from '../media/MediaLibrary';
import { shareOriginal } from '../share/shareOriginal';
import { saveClipMemory } from '../test/clips';
import { exportFrom } from '../test/exportFrom';
import { savePhotoMemory } from '../test/photoMemory';
import { losingReplies, offline, online, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

/** Syncs, and returns the kinds of the files that were sent. */
async function kindsSent() {
  const uploads = jest.fn(online);
  await phone.trySync(onlyFor('/media', uploads));
  return uploads.mock.calls.map(([{ params }]) => params.kind);
}

describe('the partner’s phone', () => {
  let partner, photo, clipId;
  beforeEach(async () => {
    partner = await phone.addPartner();
    ({ photo, clipId } = await saveClipMemory(phone));
  });

  const syncBoth = () => phone.sync().then(() => partner.sync());

  it('fetches only the still unasked', async () => {
    await syncBoth();

    expect(partner.mediaFiles()).toEqual([`${photo.id}.thumb.jpg`]);
  });

  it('streams the clip from the server', async () => {
    await syncBoth();

    const { uri, headers } = await partner.account.media.sourceOfClip(clipId);

    const reply = await fetch(uri, { headers: { ...headers, Range: 'bytes=4-7' } });
    expect(await reply.text()).toBe('ftyp');
  });

  it('says that a clip is still on the other phone', async () => {
    await phone.account.sync.records();
    await partner.sync();

    await expect(partner.account.media.sourceOfClip(clipId)).rejects.toThrow(NotUploadedYet);
  });

  it('says that it is offline', async () => {
    await syncBoth();
    partner.network = offline;

    const finding = partner.account.media.sourceOfClip(clipId);

    await expect(finding).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('shares the server’s copy', async () => {
    await syncBoth();
    const sharing = { download: async ({ url }) => url, share: jest.fn() };

    await shareOriginal(partner.account, sharing, { photo, day: '2026-03-23' });

    expect(sharing.share.mock.calls[0][0].uri).toContain(`/media/${clipId}`);
  });
});

it('plays its own clip offline, after a restart', async () => {
  phone.network = offline;
  const { clipId } = await saveClipMemory(phone);
  await phone.restart();
  await phone.account.media.dropReleasedFiles();

  expect((await phone.account.media.sourceOfClip(clipId)).uri).toContain(phone.folder);
});

it('sends later photos before a clip', async () => {
  await saveClipMemory(phone);
  await savePhotoMemory(phone);

  expect(await kindsSent()).toEqual(['photo', 'photo', 'video']);
});

it('sends no clip twice when only the reply was lost', async () => {
  await saveClipMemory(phone);
  await phone.trySync(onlyFor('/media', losingReplies));
  await phone.restart();

  expect(await kindsSent()).not.toContain('video');
});

it('deletes a clip with its memory', async () => {
  const { id } = await saveClipMemory(phone);
  await phone.sync();

  await phone.save('memory', null, id);
  await phone.sync();

  expect(phone.mediaFiles()).toEqual([]);
});

describe('a clip that the server refuses', () => {
  const contents = Buffer.concat([Buffer.from('....ftyp'), randomBytes(2_100_000)]);
  let clipId;
  beforeEach(async () => {
    ({ clipId } = await saveClipMemory(phone, { contents }));
    await phone.sync();
  });

  it('has its badge at once, with the reason', async () => {
    expect(await phone.account.uploads.failed()).toEqual([
      { id: clipId, problem: expect.stringMatching(/clip/) },
    ]);
  });

  it('isn’t sent again unasked', async () => {
    await phone.restart();

    expect(await kindsSent()).toEqual([]);
  });

  it('is sent again on Retry', async () => {
    await phone.account.uploads.retryAll();

    expect(await kindsSent()).toEqual(['video']);
  });

  it('is whole in the phone’s own export', async () => {
    const [zip] = (await exportFrom(phone)).fromPhone;

    const files = await unzip(await readFile(zip.uri));
    expect(files[`media/2026-03-23-first-bath-${clipId}.mp4`].equals(contents)).toBe(true);
  });
});
