import { birthStoryId, FIRST_CHILD_ID, idFor } from '@plumlet/core/records/ids';
import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { startGarden } from '../journal/startGarden';
import { TestPhone } from '../test/TestPhone';
import { decideOnCameAlong } from './cameAlong';
import { endPartnership } from './changeFamily';
import { addChildren, removeChild } from './children';
import { hasUnknownChild, readEarlierChildren } from './earlierChildren';

const server = sharedServer();

const ADA = { stage: 'baby', date: '2024-01-05', babyName: 'Ada' };
const BEN = { stage: 'baby', date: '2026-03-14', babyName: 'Ben' };

const aGarden = (child) => new TestPhone(server.url).startGarden(child);
const add = (phone, child) => addChildren(phone.account, { ...child, names: [child.babyName] });
const shareAll = (phone, chosenIds) =>
  decideOnCameAlong(phone.account, { isShared: true, chosenIds });

describe('joining a garden in which one’s baby is the second child', () => {
  let owner, joiner, benId;
  beforeEach(async () => {
    [owner, joiner] = [await aGarden(ADA), await aGarden(BEN)];
    benId = await add(owner, BEN);
  });

  async function joinAndShare() {
    await joiner.join(owner);
    await shareAll(joiner);
  }

  it('gives the logs to that child', async () => {
    await joiner.save('careEntry', aCareEntry());

    await joinAndShare();

    expect(await joiner.all('careEntry')).toMatchObject([{ childId: benId, private: false }]);
  });

  it('gives them a memory that was private already, and keeps it so', async () => {
    await joiner.save('memory', aMemory({ private: true }));

    await joinAndShare();

    expect(await joiner.all('memory')).toMatchObject([{ childIds: [benId], private: true }]);
  });

  it('takes a chapter that was chosen by hand to that child’s journal', async () => {
    await joiner.save('memory', aMemory({ chapterId: 'birth' }));

    await joinAndShare();

    expect(await joiner.all('memory')).toMatchObject([
      { chapterId: null, otherChapterIds: [idFor('birth', benId)] },
    ]);
  });

  it('takes a sibling’s chosen chapter to the sibling’s journal', async () => {
    const ada = await add(joiner, ADA);
    await joiner.save(
      'memory',
      aMemory({ childIds: [ada], otherChapterIds: [idFor('birth', ada)] }),
    );

    await joinAndShare();

    expect(await joiner.all('memory')).toMatchObject([{ chapterId: 'birth', otherChapterIds: [] }]);
  });

  it('asks whose an entry is that was private already', async () => {
    await joiner.save('careEntry', aCareEntry({ private: true }));

    await joiner.join(owner);

    expect(await hasUnknownChild(joiner.account.database)).toBe(true);
  });

  it('asks no more once the parent has answered', async () => {
    await joiner.save('memory', aMemory({ private: true }));

    await joinAndShare();

    expect(await hasUnknownChild(joiner.account.database)).toBe(false);
  });

  it('knows a child with another name by the birth date', async () => {
    await joiner.account.records.update('child', FIRST_CHILD_ID, { name: 'Benny' });
    await joiner.save('careEntry', aCareEntry());

    await joinAndShare();

    expect(await joiner.all('careEntry')).toMatchObject([{ childId: benId }]);
  });

  it('gives a sibling’s birth story to the sibling', async () => {
    const childId = await add(joiner, ADA);
    await joiner.save('birthStory', aBirthStory({ childId }), birthStoryId(childId));

    await joinAndShare();

    expect(await joiner.all('memory')).toMatchObject([{ childIds: [FIRST_CHILD_ID] }]);
  });

  it('asks nothing about a child that had been removed', async () => {
    const childId = await add(joiner, ADA);
    await joiner.save('careEntry', aCareEntry({ childId }));
    await removeChild(joiner.account, childId, FIRST_CHILD_ID);

    await joiner.join(owner);

    expect(await readEarlierChildren(joiner.account.database)).toMatchObject([{ name: 'Ben' }]);
  });

  it('leaves what was written since for the first child', async () => {
    await joiner.save('careEntry', aCareEntry());
    await joiner.join(owner);
    await joiner.save('memory', aMemory({ private: true, childIds: [FIRST_CHILD_ID] }));

    await shareAll(joiner);

    expect(await joiner.all('memory')).toMatchObject([{ childIds: [FIRST_CHILD_ID] }]);
  });
});

describe('a former partner’s entries for a second child', () => {
  let owner, partner, benId;
  beforeEach(async () => {
    owner = await aGarden(ADA);
    benId = await add(owner, BEN);
    partner = await owner.addPartner();
    await partner.save('memory', aMemory({ childIds: [benId] }));
    await partner.sync();
  });

  it('stay that child’s when they return from a garden of their own', async () => {
    await endPartnership(partner.account);
    await startGarden(partner.account, ADA);
    await partner.join(owner);

    await shareAll(partner);

    expect(await partner.all('memory')).toMatchObject([{ childIds: [benId] }]);
  });

  it('go to the child that they choose after the owner’s deletion', async () => {
    await owner.session.deleteAccount(owner.credentials.password);
    await startGarden(partner.account, ADA);
    const newId = await add(partner, BEN);

    await shareAll(partner, { [benId]: newId });

    expect(await partner.all('memory')).toMatchObject([{ childIds: [newId] }]);
  });
});
