import { mediaFolder } from '../../../server/files/keys';
import { restorableServer } from '../../../server/restore/test/restorableServer';
import { isStored } from '../../../server/test/isStored';
import { TestPhone } from '../test/TestPhone';
import { aSyncedMemory, textsOn } from './test/restoreSteps';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  partner = await owner.addPartner();
});

it('sends a photo again that the server has lost, once the other phone misses it', async () => {
  const { id } = await owner.addPhoto();
  await aSyncedMemory(owner, { mediaIds: [id] });
  await server.dependencies.files.removeFolder(mediaFolder(id));

  await partner.sync();
  await owner.sync();

  expect(await isStored(server, id)).toBe(true);
});

describe('after a restore without its step', () => {
  const restoreWithoutTheStep = () => server.restore(() => {});

  async function syncEdit(phone, id, text) {
    await phone.account.records.update('memory', id, { text });
    await phone.sync();
  }

  /** The owner's cursor gives the restore away, which signs everyone out. */
  async function ownerReturnsThen(other) {
    await expect(owner.sync()).rejects.toMatchObject({ kind: 'signedOut' });
    for (const phone of [owner, other]) {
      await phone.session.signOut();
      await phone.session.signIn(phone.credentials);
      await phone.sync();
    }
  }

  it('neither phone skips what the other wrote', async () => {
    await server.backUp();
    await aSyncedMemory(owner, { text: 'Before' });
    await restoreWithoutTheStep();
    await aSyncedMemory(partner, { text: 'After' });

    await ownerReturnsThen(partner);

    for (const phone of [owner, partner]) expect(await textsOn(phone)).toEqual(['After', 'Before']);
  });

  it('keeps both texts when an edit made before the server noticed crosses a lost one', async () => {
    const id = await aSyncedMemory(owner, { text: 'Draft' });
    const tablet = await owner.anotherPhone();
    await server.backUp();
    await syncEdit(owner, id, 'Before');
    await restoreWithoutTheStep();
    await syncEdit(tablet, id, 'After');

    await ownerReturnsThen(tablet);

    expect(await textsOn(tablet)).toEqual(['After', 'Before']);
  });
});
