import { birthStoryId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aBirthStory } from '@plumlet/core/test/builders';
import { blankValues } from '@plumlet/core/writing/memoryValues';

import { sharedServer } from '../../../server/test/testServer';
import { endPartnership } from '../family/changeFamily';
import { addTwin, removeChild } from '../family/children';
import { endPregnancy, startPregnancy } from '../pregnancy/stages';
import { Draft } from '../store/Draft';
import { TestPhone } from '../test/TestPhone';

const server = sharedServer();

const aGarden = (garden) => new TestPhone(server.url).startGarden(garden);
const open = (phone, name = 'birthStory') => Draft.open(phone.account.database, name);

async function keepDraft(phone, name, base, typed) {
  const mediaIds = (typed.photos ?? []).map(({ id }) => id);
  await (await open(phone, name)).keep({ base, values: { ...base, ...typed }, mediaIds });
}

describe('a partner who is removed and joins another garden', () => {
  let owner, partner;
  beforeEach(async () => {
    owner = await aGarden();
    partner = await owner.addPartner();
  });

  async function moveOn() {
    await endPartnership(owner.account);
    await partner.join(await aGarden());
  }

  it('has no draft of the birth story there', async () => {
    await keepDraft(partner, 'birthStory', aBirthStory(), { text: 'I cut the cord.' });

    await moveOn();

    expect((await open(partner)).restored).toBeNull();
  });

  it('keeps only their own sentences of it, privately', async () => {
    const story = aBirthStory({ text: 'Sam wrote this.' });
    await keepDraft(partner, 'birthStory', story, { text: 'Sam wrote this. I cut the cord.' });

    await moveOn();

    expect(await partner.all('memory')).toMatchObject([{ text: 'I cut the cord.', private: true }]);
  });

  it('keeps only the photo that they added to it', async () => {
    const familys = await owner.addPhoto();
    const story = aBirthStory({ photos: [familys], mediaIds: [familys.id] });
    const own = await partner.addPhoto();
    await keepDraft(partner, 'birthStory', story, { photos: [familys, own] });

    await moveOn();

    expect(await partner.all('memory')).toMatchObject([{ mediaIds: [own.id] }]);
  });

  it('keeps their draft of a chapter’s opening privately', async () => {
    await keepDraft(partner, 'chapter:birth', { title: 'Sam’s title' }, { opening: 'So small' });

    await moveOn();

    expect(await partner.all('memory')).toMatchObject([{ text: 'So small', private: true }]);
  });

  it('finds their draft of a memory turned private', async () => {
    await keepDraft(partner, 'memory:1', null, { ...blankValues('moment'), text: 'So small' });

    await moveOn();

    expect((await open(partner, 'memory:1')).restored.values.private).toBe(true);
  });
});

it('doesn’t carry a draft from a garden of one’s own into the garden joined', async () => {
  const phone = await aGarden();
  await keepDraft(phone, 'birthStory', aBirthStory({ text: '' }), { text: 'At dawn' });

  await phone.join(await aGarden());

  expect((await open(phone)).restored).toBeNull();
});

describe('a birth story’s draft from a pregnancy that ended', () => {
  let phone;
  beforeEach(async () => {
    phone = await aGarden({ stage: 'pregnant', date: '2026-03-20' });
    await keepDraft(phone, 'birthStory', aBirthStory({ text: '' }), { text: 'Too soon' });
    await endPregnancy(phone.account, (await phone.journal()).dates, '2025-12-01');
    await phone.sync();
  });

  it('stays while the end can be undone', async () => {
    expect((await open(phone)).restored).not.toBeNull();
  });

  it('doesn’t open for the next baby', async () => {
    await startPregnancy(phone.account, await phone.journal(), '2026-12-01');
    await phone.sync();

    expect((await open(phone)).restored).toBeNull();
  });
});

describe('a twin’s draft of the birth story', () => {
  let phone, twinId;
  beforeEach(async () => {
    phone = await aGarden();
    await addTwin(phone.account, await phone.journal(), 'Ben');
    twinId = (await phone.journal()).children[1].id;
  });

  const keepTwinsDraft = (childId) =>
    keepDraft(phone, birthStoryId(childId), aBirthStory({ text: '' }), { text: 'At dawn' });

  it('is kept privately on joining another garden', async () => {
    await keepTwinsDraft(twinId);

    await phone.join(await aGarden());

    expect(await phone.all('memory')).toMatchObject([{ text: 'At dawn', private: true }]);
  });

  it('is kept privately when that twin is removed', async () => {
    await keepTwinsDraft(FIRST_CHILD_ID);

    await removeChild(phone.account, FIRST_CHILD_ID, twinId);
    await phone.sync();

    expect(await phone.all('memory')).toMatchObject([{ text: 'At dawn', private: true }]);
  });

  it('stays while the removed twin’s story can still be opened', async () => {
    await phone.save('birthStory', aBirthStory({ childId: twinId }), birthStoryId(twinId));
    await keepTwinsDraft(twinId);

    await removeChild(phone.account, twinId, FIRST_CHILD_ID);
    await phone.sync();

    expect((await open(phone, birthStoryId(twinId))).restored).not.toBeNull();
  });
});
