import { randomUUID } from 'node:crypto';

import { today } from '@plumlet/core/calendar/days';
import { birthStoryId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aBirthStory, FIRST_JOURNAL } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { addChildren, removeChild } from '../family/children';
import { TestPhone } from '../test/TestPhone';
import { deleteEmptyBirthStory, saveBirthStory, takeBackBirth } from './birthStory';
import {
  correctNameAndDates,
  endPregnancy,
  nameAndDatesOf,
  removePregnancy,
  startPregnancy,
  tryAgain,
} from './stages';

const server = sharedServer();
const DUE_DATE = '2026-03-20';
let phone;

const dates = async () => (await phone.journal()).dates;
const formWith = ({ name = '', birthDate = null, dueDate = DUE_DATE }) => ({
  children: [{ id: FIRST_CHILD_ID, name, birthDate }],
  dueDate,
});
const correct = async (fields) =>
  correctNameAndDates(phone.account, await phone.journal(), formWith({}), formWith(fields));
const beginStory = (data, id = 'birthStory') =>
  phone.account.database.write((transaction) =>
    saveBirthStory(phone.account, transaction, { id, base: {}, data }),
  );

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({ stage: 'pregnant', date: DUE_DATE });
});

it('ends a pregnancy that both parents had entered', async () => {
  await startPregnancy(phone.account, FIRST_JOURNAL, '2026-03-21');

  await endPregnancy(phone.account, await dates(), '2025-09-01');

  expect((await dates()).pregnancies).toMatchObject([{ endedOn: '2025-09-01' }]);
});

it('keeps an ended pregnancy when a later one is removed as a mistake', async () => {
  await endPregnancy(phone.account, await dates(), '2025-09-01');
  await startPregnancy(phone.account, FIRST_JOURNAL, '2026-10-01');

  await removePregnancy(phone.account, await dates());

  expect((await dates()).pregnancies).toMatchObject([{ dueDate: DUE_DATE }]);
});

it('starts no pregnancy from a due date corrected after a loss', async () => {
  await endPregnancy(phone.account, await dates(), '2025-09-01');

  await correct({ dueDate: '2026-03-25' });

  expect((await phone.journal()).stage).toBe('trying');
});

it('saves no birth date when the story can’t be saved', async () => {
  const saving = beginStory(aBirthStory({ weightG: 5 }));

  await expect(saving).rejects.toThrow('0.3 to 30 kg');
  expect((await phone.journal()).stage).toBe('pregnant');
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

  await correct({ name: ' Bean ' });

  expect(await phone.journal()).toMatchObject({
    babyName: 'Bean',
    dates: { pregnancies: [{ dueDate: '2026-03-25' }] },
  });
});

describe('a form left open while its child is removed', () => {
  let childId, form;
  beforeEach(async () => {
    childId = await addChildren(phone.account, { stage: 'pregnant', date: DUE_DATE, names: [''] });
    form = nameAndDatesOf(await phone.journal(childId));
    await removeChild(phone.account, childId, FIRST_CHILD_ID);
  });

  const saveItsBirth = () => beginStory(aBirthStory({ childId }), birthStoryId(childId));

  it('gives the sibling no due date', async () => {
    const edited = { ...form, dueDate: '2026-05-01' };

    const saving = correctNameAndDates(phone.account, await phone.journal(), form, edited);

    await expect(saving).rejects.toThrow('has been removed');
  });

  it('gives a born sibling no second birth', async () => {
    await correct({ birthDate: '2024-01-05' });

    await expect(saveItsBirth()).rejects.toThrow('has been removed');
  });

  it('saves the birth for the copy that was kept of an expected baby', async () => {
    await saveItsBirth();

    expect((await dates()).birthDate).toBe('2026-03-14');
  });
});

describe('trying again after losing a baby who had a name', () => {
  let undo;
  beforeEach(async () => {
    await correct({ name: 'Bean' });
    await endPregnancy(phone.account, await dates(), '2025-09-01');
    undo = await tryAgain(phone.account, await phone.journal(), (await dates()).pregnancies[0]);
  });

  it('doesn’t pass the name on', async () => {
    expect((await phone.journal()).babyName).toBe('');
  });

  it('keeps the name in that pregnancy’s chapter', async () => {
    await startPregnancy(phone.account, FIRST_JOURNAL, '2026-10-01', { shown: '', typed: 'Pip' });

    expect((await phone.journal()).chapters.map(({ title }) => title)).toContain(
      'Bean, held close',
    );
  });

  it('gives the name back with Undo', async () => {
    await undo();

    expect((await phone.journal()).babyName).toBe('Bean');
  });
});

describe('deleting the birth story', () => {
  const saveStory = (device, fields) =>
    device.save('birthStory', aBirthStory({ text: '', ...fields }), 'birthStory');

  it('removes one that has no words or photos', async () => {
    await saveStory(phone);

    await deleteEmptyBirthStory(phone.account, 'birthStory');

    expect(await phone.all('birthStory')).toEqual([]);
  });

  it.each([
    ['words', { text: 'At dawn' }],
    ['a photo', { mediaIds: [randomUUID()] }],
  ])('is refused when it has %s', async (_name, fields) => {
    await saveStory(phone, fields);

    await expect(deleteEmptyBirthStory(phone.account, 'birthStory')).rejects.toThrow(
      'so we kept it',
    );
  });

  it('loses no words that hadn’t reached this phone yet', async () => {
    await saveStory(phone);
    const partner = await phone.addPartner();
    await saveStory(partner, { text: 'At dawn' });
    await partner.sync();

    await deleteEmptyBirthStory(phone.account, 'birthStory');
    await phone.sync();
    await partner.sync();

    expect(await partner.all('memory')).toMatchObject([{ text: 'At dawn' }]);
  });
});

it('dates a story by the day it is saved, when nobody chose a day', async () => {
  await beginStory(aBirthStory({ bornAt: '', isTimeUnknown: true }));

  expect((await dates()).birthDate).toBe(today());
});

it('keeps a story’s words as a memory when the birth is taken back', async () => {
  await beginStory(aBirthStory({ text: 'It began in the queue.' }));

  await takeBackBirth(phone.account, await phone.journal());

  expect(await phone.all('memory')).toMatchObject([{ text: 'It began in the queue.' }]);
});
