import { setTimeout as sleep } from 'node:timers/promises';

import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { withFollowUps } from '../jobs/followUps';
import { anEdit, at } from '../test/Caller';
import { testServer, withSignUps } from '../test/testServer';
import { endPartnership } from './membership';

const server = withSignUps(testServer());

const PRIVATE = { space: 'personal', data: { private: true } };

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const part = () => owner.delete('/family/partner');
const join = async (guest, host) =>
  guest.post('/invites/redeem', (await host.post('/invites')).body);
const inFamily = () => ({ familyId: owner.familyId });
const statusOfPhoto = async (user, id) => (await user.get(`/media/${id}`)).status;

async function untilSomeoneWaitsForALock() {
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await server.dependencies.pool.query(waiting)).rowCount === 0) await sleep(10);
}

describe('a partner who leaves or is removed', () => {
  it('sees none of the family’s records any more', async () => {
    const photoId = await owner.uploadPhoto();
    await owner.write('memory', aMemory({ mediaIds: [photoId] }));

    await part();

    expect(await partner.pull()).toMatchObject({ family: null, changes: [] });
  });

  it('sees none of the family’s photos any more', async () => {
    const photoId = await owner.uploadPhoto();
    await owner.write('memory', aMemory({ mediaIds: [photoId] }));

    await part();

    expect(await statusOfPhoto(partner, photoId)).toBe(404);
  });

  it.each(['left', 'removed'])('is told which it was: %s', async (parting) => {
    await (parting === 'left' ? partner : owner).delete('/family/partner');

    expect((await partner.pull()).parting).toBe(parting);
  });

  it('takes their memories out of the family', async () => {
    await partner.write('memory', aMemory());

    await part();

    expect(await owner.sees('memory')).toEqual([]);
  });

  it('keeps their memories as private', async () => {
    await partner.write('memory', aMemory());

    await part();

    expect(await partner.sees('memory')).toMatchObject([PRIVATE]);
  });

  it('takes away a photo of theirs that the owner has listed too', async () => {
    const photoId = await partner.uploadPhoto();
    await partner.write('memory', aMemory({ mediaIds: [photoId] }));
    await owner.write('memory', aMemory({ mediaIds: [photoId] }));

    await part();

    expect(await statusOfPhoto(owner, photoId)).toBe(404);
  });

  it('keeps a photo of theirs that the owner has listed too', async () => {
    const photoId = await partner.uploadPhoto();
    await partner.write('memory', aMemory({ mediaIds: [photoId] }));
    await owner.write('memory', aMemory({ mediaIds: [photoId] }));

    await part();

    expect(await statusOfPhoto(partner, photoId)).toBe(200);
  });

  it('leaves their care logs behind', async () => {
    await partner.write('careEntry', aCareEntry());

    await part();

    expect(await owner.sees('careEntry')).toHaveLength(1);
  });

  it('leaves their photos in the birth story', async () => {
    const photoId = await partner.uploadPhoto();
    await partner.write('birthStory', aBirthStory({ mediaIds: [photoId] }));

    await part();

    expect(await statusOfPhoto(owner, photoId)).toBe(200);
  });

  it('has their recently deleted memories turn private too', async () => {
    await partner.write('memory', aMemory({ deletedAt: at(0) }));

    await part();

    expect(await partner.sees('memory')).toMatchObject([PRIVATE]);
  });

  it('has an edit that was waiting apply to the memory, with no second copy', async () => {
    const memory = await partner.write('memory', aMemory(), inFamily());
    await part();

    await partner.push(anEdit(memory, { text: 'Written offline' }));

    expect(await partner.sees('memory')).toMatchObject([{ data: { text: 'Written offline' } }]);
  });

  it('keeps a memory whose push arrives in the middle of the removal', async () => {
    let pushing;

    await withFollowUps(server.dependencies, async (operation) => {
      await endPartnership(operation, owner.id);
      pushing = partner.write('memory', aMemory(), inFamily());
      await untilSomeoneWaitsForALock();
    });
    await pushing;

    expect(await partner.sees('memory')).toMatchObject([PRIVATE]);
    expect(await owner.sees('memory')).toEqual([]);
  });

  it('keeps the words of an old edit to a memory that they have shared elsewhere since', async () => {
    const memory = await partner.write('memory', aMemory(), inFamily());
    await part();
    await partner.post('/family');
    await partner.push({ ...anEdit(memory, { private: false }, at(5)), familyId: null });

    await partner.push(anEdit(memory, { text: 'From the old tablet' }));

    expect(JSON.stringify(await partner.sees('memory'))).toContain('From the old tablet');
  });
});

it('doesn’t let an owner leave their own garden', async () => {
  await part();

  const { status } = await owner.delete('/family/partner');

  expect(status).toBe(404);
  expect((await owner.pull()).family.id).toBe(owner.familyId);
});

describe('a partner who returns', () => {
  it('pulls the family from the start, even with the cursor from before', async () => {
    await owner.write('careEntry', aCareEntry());
    const { cursor } = await partner.pull();
    await part();

    await join(partner, owner);

    expect((await partner.pull(cursor)).changes).toHaveLength(1);
  });

  it('doesn’t have a memory shared again by a phone that slept through it', async () => {
    const memory = await partner.write('memory', aMemory(), inFamily());
    await part();
    await join(partner, owner);

    await partner.push(anEdit(memory, { text: 'From the old tablet' }));

    expect(await owner.sees('memory')).toEqual([]);
  });

  it('has their own version of a family’s entry under an id of its own', async () => {
    const entry = await owner.write('careEntry', aCareEntry(), inFamily());
    await part();
    await partner.push(anEdit(entry, { note: 'Mine' }));

    await join(partner, owner);

    const ids = (await partner.sees('careEntry')).map(({ id }) => id);
    expect(new Set(ids).size).toBe(2);
  });

  it('keeps an edit of that version from a phone that knows only its old id', async () => {
    const entry = await owner.write('careEntry', aCareEntry(), inFamily());
    await part();
    const own = anEdit(entry, { private: true });
    await partner.push(own);
    await join(partner, owner);

    await partner.push(anEdit(own, { note: 'Still mine' }, at(2)));

    expect((await partner.sees('careEntry')).map(({ data }) => data.note)).toContain('Still mine');
  });
});

describe('someone who joins after starting a garden alone', () => {
  let host;
  beforeEach(async () => {
    host = await server.anOwner();
  });

  it('keeps what they wrote, as private', async () => {
    await part();
    await owner.write('memory', aMemory());
    await owner.write('birthStory', aBirthStory());
    await owner.write('careEntry', aCareEntry());

    await join(owner, host);

    expect((await owner.pull()).changes).toMatchObject([PRIVATE, PRIVATE, PRIVATE]);
  });

  it('keeps what they had recently deleted as private too', async () => {
    await part();
    await owner.write('memory', aMemory({ deletedAt: at(0) }));

    await join(owner, host);

    expect(await owner.sees('memory')).toMatchObject([PRIVATE]);
  });

  it('brings nothing into the new family', async () => {
    await part();
    await owner.write('memory', aMemory());
    await owner.write('child', { name: 'Otto' }, { id: 'child' });

    await join(owner, host);

    expect((await host.pull()).changes).toEqual([]);
  });

  it('still sees a former partner’s photo from the birth story', async () => {
    const photoId = await partner.uploadPhoto();
    await partner.write('birthStory', aBirthStory({ mediaIds: [photoId] }));
    await part();

    await join(owner, host);

    expect(await statusOfPhoto(owner, photoId)).toBe(200);
  });

  it('doesn’t show the host a former partner’s photo', async () => {
    const photoId = await partner.uploadPhoto();
    await partner.write('birthStory', aBirthStory({ mediaIds: [photoId] }));
    await part();

    await join(owner, host);

    expect(await statusOfPhoto(host, photoId)).toBe(404);
  });
});
