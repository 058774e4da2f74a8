import { chapterDetailsId, FIRST_CHILD_ID, idFor } from '@plumlet/core/records/ids';
import { aBirthStory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { takeBackBirth } from '../pregnancy/birthStory';
import { TestPhone } from '../test/TestPhone';
import { addChildren, removeChild } from './children';

const server = sharedServer();

let owner, partner;
beforeEach(async () => {
  owner = await new TestPhone(server.url).startGarden();
  partner = await owner.addPartner();
});

async function partnerSaves(kind, data, id) {
  await partner.save(kind, data, id);
  await partner.sync();
  await owner.sync();
}

async function deleteOwner() {
  await owner.sync();
  await owner.session.deleteAccount(owner.credentials.password);
  await partner.sync();
}

describe('the owner’s deletion leaves the partner', () => {
  it('their opening of a chapter that the owner moved to another child', async () => {
    const childId = await addChildren(partner.account, { stage: 'trying', names: [''] });
    const id = chapterDetailsId(idFor('trying', childId));
    await partnerSaves('chapterDetails', { opening: 'We hoped.' }, id);
    await removeChild(owner.account, childId, FIRST_CHILD_ID);

    await deleteOwner();

    expect(await partner.all('memory')).toMatchObject([{ text: 'We hoped.', private: true }]);
  });

  it('their story of a birth that the owner took back', async () => {
    await partnerSaves('birthStory', aBirthStory({ text: 'Any day now.' }), 'birthStory');
    await takeBackBirth(owner.account, await owner.journal());

    await deleteOwner();

    expect(await partner.all('memory')).toMatchObject([{ text: 'Any day now.', private: true }]);
  });
});
