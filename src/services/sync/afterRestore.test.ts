import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { promisify } from 'node:util';

import { aBirthStory, aCareEntry } from '@plumlet/core/test/builders';

import { mediaFolder } from '../../../server/files/keys';
import { openFiles } from '../../../server/files/openFiles';
import { removeFolder } from '../../../server/files/removeFolder';
import { purgeAfterDays } from '../../../server/purge/test/purgeAfterDays';
import { finishRestore } from '../../../server/restore/finishRestore';
import { eraseUnclaimedFiles } from '../../../server/restore/reconcileFiles';
import { restorableServer } from '../../../server/restore/test/restorableServer';
import { Caller } from '../../../server/test/Caller';
import { aListeningLink } from '../../../server/test/listeningLinks';
import { endPartnership, presentFamily } from '../family/changeFamily';
import { TestPhone } from '../test/TestPhone';
import { aSyncedMemory, edit, signInAgain, sync, textsOn } from './test/restoreSteps';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  partner = await owner.addPartner();
});

const folderOf = (id) => `${server.environment.MEDIA_DIR}/${mediaFolder(id)}`;

it('signs everyone out when the operator runs the restore step', async () => {
  await server.backUp();
  const env = { ...process.env, ...server.environment };

  await server.restore(() =>
    promisify(execFile)('npm', ['run', 'restore', '-w', 'server'], { env }),
  );

  await expect(owner.sync()).rejects.toMatchObject({ kind: 'signedOut' });
});

it('stops when the media folder has no ledger', async () => {
  const wrongFolder = { ...server.dependencies, ...(await openFiles({ mediaDir: owner.folder })) };

  await expect(finishRestore(wrongFolder)).rejects.toThrow('There is no ledger');
});

it('gets back what was written, edited and deleted since the backup, once each', async () => {
  const edited = await aSyncedMemory(owner, { text: 'Draft' });
  const deleted = await aSyncedMemory(owner, { text: 'Deleted' });
  await server.backUp();
  await edit(owner, edited, { text: 'Edited' });
  await owner.save('memory', null, deleted);
  await aSyncedMemory(owner, { text: 'New' });

  await server.restore();
  await signInAgain(owner, partner);

  expect(await textsOn(partner)).toEqual(['Edited', 'New']);
});

it('keeps both texts when an edit made after the restore crosses one that it lost', async () => {
  const id = await aSyncedMemory(owner, { text: 'Draft' });
  await server.backUp();
  await edit(owner, id, { text: 'Before' });
  await owner.sync();
  await server.restore();
  const tablet = await owner.anotherPhone();
  await edit(tablet, id, { text: 'After' });
  await tablet.sync();

  await signInAgain(owner);

  expect(await textsOn(owner)).toEqual(['After', 'Before']);
});

it('keeps the author of an entry that the other parent’s phone brings back', async () => {
  await server.backUp();
  const id = await owner.save('careEntry', aCareEntry());
  await sync(owner, partner);

  await server.restore();
  await signInAgain(partner);

  expect((await partner.account.records.get('careEntry', id)).authorId).toBe(owner.account.userId);
});

it('hides a memory turned private since the backup, before its author is back', async () => {
  const id = await aSyncedMemory(owner);
  await server.backUp();
  await edit(owner, id, { private: true });
  await owner.sync();

  await server.restore();
  await signInAgain(partner);

  expect(await partner.all('memory')).toEqual([]);
});

it('doesn’t let the partner’s phone bring back an entry that has turned private', async () => {
  await server.backUp();
  const id = await owner.save('careEntry', aCareEntry());
  await sync(owner, partner);
  await owner.account.records.update('careEntry', id, { private: true });

  await server.restore();
  await signInAgain(owner, partner);

  expect(await partner.all('careEntry')).toEqual([]);
});

it('gets back both parents’ photos that were uploaded since the backup', async () => {
  await server.backUp();
  const mediaIds = [];
  for (const phone of [owner, partner]) {
    mediaIds.push((await phone.addPhoto()).id);
    await phone.save('birthStory', aBirthStory({ mediaIds }), 'birthStory');
    await sync(phone, owner, partner);
  }

  await server.restore();
  await signInAgain(owner, partner);

  expect((await owner.anotherPhone()).mediaFiles()).toHaveLength(2);
});

it('gets back a birth photo though the partner who sent the story again has left', async () => {
  await server.backUp();
  const mediaIds = [(await owner.addPhoto()).id];
  await owner.save('birthStory', aBirthStory({ mediaIds }), 'birthStory');
  await sync(owner, partner);
  await server.restore();
  await signInAgain(partner);
  await endPartnership(partner.account);

  await signInAgain(owner);

  expect((await owner.anotherPhone()).mediaFiles()).toHaveLength(1);
});

it('gets back the version of an entry that a partner kept while away', async () => {
  const id = await owner.save('careEntry', aCareEntry());
  await sync(owner, partner);
  await server.backUp();
  await partner.account.records.update('careEntry', id, { note: 'Mine' });
  await endPartnership(owner.account);
  await partner.sync();
  await (await partner.anotherPhone()).join(owner);

  await server.restore();
  await signInAgain(partner);

  const onNewPhone = await (await partner.anotherPhone()).all('careEntry');
  expect(onNewPhone).toContainEqual(expect.objectContaining({ note: 'Mine', private: true }));
});

it('gets back a photo that is missing from the media folder', async () => {
  const { id } = await owner.addPhoto();
  await aSyncedMemory(owner, { mediaIds: [id] });
  await server.backUp();
  await removeFolder(folderOf(id));

  await server.restore();
  await signInAgain(owner, partner);

  expect(partner.mediaFiles()).toHaveLength(1);
});

it('gives a recently deleted memory’s photo its full wait again', async () => {
  const { id } = await owner.addPhoto();
  await aSyncedMemory(owner, { mediaIds: [id], deletedAt: new Date().toISOString() });
  await purgeAfterDays(server, 29);
  await server.backUp();
  await server.restore();

  await purgeAfterDays(server, 2);

  expect(existsSync(folderOf(id))).toBe(true);
});

it('later erases only the files that no phone claimed', async () => {
  await server.backUp();
  const [claimed, unclaimed] = [(await owner.addPhoto()).id, (await partner.addPhoto()).id];
  await aSyncedMemory(owner, { mediaIds: [claimed] });
  await aSyncedMemory(partner, { mediaIds: [unclaimed] });
  await server.restore();
  await signInAgain(owner);
  const folders = [claimed, unclaimed].map(folderOf);
  for (const folder of folders) await utimes(`${folder}/full`, 0, 0);

  await eraseUnclaimedFiles.run(undefined, server.dependencies);

  expect(folders.map(existsSync)).toEqual([true, false]);
});

describe('a removal made since the backup', () => {
  beforeEach(async () => {
    await aSyncedMemory(owner, { text: 'The owner’s' });
    await aSyncedMemory(partner, { text: 'The partner’s' });
    await server.backUp();
    await endPartnership(owner.account);
    await server.restore();
    await signInAgain(partner, owner);
  });

  it('still keeps the owner’s memories from the partner', async () => {
    expect(await textsOn(partner)).toEqual(['The partner’s']);
  });

  it('still keeps the partner’s memories from the owner', async () => {
    expect(await textsOn(owner)).toEqual(['The owner’s']);
  });
});

it('doesn’t repeat a removal that was made up before the backup', async () => {
  await endPartnership(partner.account);
  await partner.join(owner);
  await server.backUp();

  await server.restore();
  await signInAgain(partner);

  expect((await presentFamily(partner.account)).members).toHaveLength(2);
});

it('repeats an account deletion made since the backup', async () => {
  await server.backUp();
  await partner.session.deleteAccount(partner.credentials.password);

  await server.restore();

  await expect(partner.session.signIn(partner.credentials)).rejects.toThrow('don’t match');
});

it('doesn’t let a password work again that was changed since the backup', async () => {
  await server.backUp();
  const change = { currentPassword: owner.credentials.password, newPassword: 'only I know this' };
  await owner.account.api.post('/account/password', change);

  await server.restore();

  await expect(owner.anotherPhone()).rejects.toThrow('don’t match');
});

it('keeps a listening link off that was switched off since the backup', async () => {
  const maker = new Caller(
    server.url,
    (await owner.session.api.post('/auth/login', owner.credentials)).data,
  );
  const link = await aListeningLink(server, maker);
  await server.backUp();
  await maker.call('PUT', `/book/links/${link.id}`, { isOn: false });

  await server.restore();

  expect((await maker.get(`/listen/${link.token}`)).status).toBe(404);
});

it('gives an account newer than the backup its garden again when its phone creates it anew', async () => {
  await server.backUp();
  const newcomer = await new TestPhone(server.url).startGarden();
  await aSyncedMemory(newcomer, { text: 'Our first day' });
  await server.restore();
  await newcomer.session.signOut();

  await newcomer.register();

  expect(await textsOn(await newcomer.addPartner())).toEqual(['Our first day']);
});
