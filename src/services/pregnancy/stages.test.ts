import { randomUUID } from 'node:crypto';

import { aBirthStory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { readFamilyProfile } from '../journal/familyProfile';
import { TestPhone } from '../test/TestPhone';
import { deleteEmptyBirthStory, saveBirthStory } from './birthStory';
import {
  correctNameAndDates,
  endPregnancy,
  removePregnancy,
  startPregnancy,
  tryAgain,
} from './stages';

const server = sharedServer();
const opened = { babyName: '', dueDate: '2026-03-20', birthDate: null };
let phone;

const profile = () => readFamilyProfile(phone.account);
const dates = async () => (await profile()).dates;
const correct = async (fields) =>
  correctNameAndDates(phone.account, await dates(), opened, { ...opened, ...fields });
const beginStory = (data) =>
  phone.account.database.write((transaction) =>
    saveBirthStory(phone.account, transaction, { base: {}, data }),
  );

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({ stage: 'pregnant', date: opened.dueDate });
});

it('ends a pregnancy that both parents had entered', async () => {
  await startPregnancy(phone.account, '2026-03-21');

  await endPregnancy(phone.account, await dates(), '2025-09-01');

  expect((await dates()).pregnancies).toMatchObject([{ endedOn: '2025-09-01' }]);
});

it('keeps an ended pregnancy when a later one is removed as a mistake', async () => {
  await endPregnancy(phone.account, await dates(), '2025-09-01');
  await startPregnancy(phone.account, '2026-10-01');

  await removePregnancy(phone.account, await dates());

  expect((await dates()).pregnancies).toMatchObject([{ dueDate: opened.dueDate }]);
});

it('starts no pregnancy from a due date corrected after a loss', async () => {
  await endPregnancy(phone.account, await dates(), '2025-09-01');

  await correct({ dueDate: '2026-03-25' });

  expect((await profile()).stage).toBe('trying');
});

it('saves no birth date when the story can’t be saved', async () => {
  const saving = beginStory(aBirthStory({ weightG: 5 }));

  await expect(saving).rejects.toThrow('0.3 to 30 kg');
  expect((await profile()).stage).toBe('pregnant');
});

it('moves the birth story with a corrected birth date, at the same time of day', async () => {
  await beginStory(aBirthStory());

  await correct({ birthDate: '2026-03-13' });

  expect(await phone.all('child')).toMatchObject([{ birthDate: '2026-03-13' }]);
  expect(await phone.all('birthStory')).toEqual([
    aBirthStory({ bornAt: '2026-03-13T04:12:00+01:00' }),
  ]);
});

it('leaves the other parent’s due date standing when only the name was changed', async () => {
  await correct({ dueDate: '2026-03-25' });

  await correct({ babyName: ' Bean ' });

  expect(await profile()).toMatchObject({
    babyName: 'Bean',
    dates: { pregnancies: [{ dueDate: '2026-03-25' }] },
  });
});

describe('trying again after losing a baby who had a name', () => {
  let undo;
  beforeEach(async () => {
    await correct({ babyName: 'Bean' });
    await endPregnancy(phone.account, await dates(), '2025-09-01');
    undo = await tryAgain(phone.account, (await dates()).pregnancies[0], 'Bean');
  });

  it('doesn’t pass the name on', async () => {
    expect((await profile()).babyName).toBe('');
  });

  it('keeps the name in that pregnancy’s chapter', async () => {
    await startPregnancy(phone.account, '2026-10-01', { shown: '', typed: 'Pip' });

    expect((await profile()).chapters.map(({ title }) => title)).toContain('Bean, held close');
  });

  it('gives the name back with Undo', async () => {
    await undo();

    expect((await profile()).babyName).toBe('Bean');
  });
});

describe('deleting the birth story', () => {
  const saveStory = (device, fields) =>
    device.save('birthStory', aBirthStory({ text: '', ...fields }), 'birthStory');

  it('removes one that has no words or photos', async () => {
    await saveStory(phone);

    await deleteEmptyBirthStory(phone.account);

    expect(await phone.all('birthStory')).toEqual([]);
  });

  it.each([
    ['words', { text: 'At dawn' }],
    ['a photo', { mediaIds: [randomUUID()] }],
  ])('is refused when it has %s', async (_name, fields) => {
    await saveStory(phone, fields);

    await expect(deleteEmptyBirthStory(phone.account)).rejects.toThrow('so we kept it');
  });

  it('loses no words that hadn’t reached this phone yet', async () => {
    await saveStory(phone);
    const partner = await phone.addPartner();
    await saveStory(partner, { text: 'At dawn' });
    await partner.sync();

    await deleteEmptyBirthStory(phone.account);
    await phone.sync();
    await partner.sync();

    expect(await partner.all('memory')).toMatchObject([{ text: 'At dawn' }]);
  });
});
