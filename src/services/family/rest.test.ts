import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aBirthStory, aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { logCare } from '../care/logCare';
import { readLately } from '../journal/lately';
import { saveBirthStory } from '../pregnancy/birthStory';
import { endPregnancy, undoPregnancyEnd } from '../pregnancy/stages';
import { TestPhone } from '../test/TestPhone';
import { addTwin } from './children';
import { letChildRest, undoRest } from './rest';

const server = sharedServer();
const BIRTH_DATE = '2026-03-14';

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden({
    stage: 'pregnant',
    date: '2026-03-20',
    babyName: 'Ada',
  });
});

const saveBirth = () =>
  phone.account.database.write((transaction) =>
    saveBirthStory(phone.account, transaction, { id: 'birthStory', base: {}, data: aBirthStory() }),
  );

async function lately() {
  const journal = await phone.journal();
  return (await readLately(phone.account.database, [journal], journal)).map(({ id }) => id);
}

it('shows in a resting tree’s Lately only what came afterwards', async () => {
  await saveBirth();
  await phone.save('careEntry', aCareEntry());
  const later = await phone.save('memory', aMemory({ occurredAt: '2026-05-01T12:00:00+01:00' }));

  await letChildRest(phone.account, FIRST_CHILD_ID, '2026-04-01');

  expect(await lately()).toEqual([later]);
});

it('ends a timer that the other parent began offline, once it meets the rest', async () => {
  const at = '2026-04-01T19:30:00+02:00';
  await saveBirth();
  const partner = await phone.addPartner();
  await logCare(partner.account, { childId: FIRST_CHILD_ID, action: 'sleep', at });
  await letChildRest(phone.account, FIRST_CHILD_ID, '2026-04-01');

  for (const each of [phone, partner]) await each.sync();

  expect(await partner.all('careEntry')).toMatchObject([{ end: at }]);
});

describe('a twin', () => {
  let ben;
  beforeEach(async () => {
    await addTwin(phone.account, await phone.journal(), 'Ben');
    ben = (await phone.journal()).children[1].id;
  });

  it('who rests has no entries in Lately', async () => {
    await saveBirth();
    const feed = await phone.save('careEntry', aCareEntry({ childId: ben }));

    await letChildRest(phone.account, ben, '2026-04-01');

    expect(await lately()).not.toContain(feed);
  });

  it('whose rest from before the birth is undone was born with the other', async () => {
    await letChildRest(phone.account, ben, '2025-12-01');
    await saveBirth();

    await undoRest(phone.account, await phone.journal(), ben);

    expect((await phone.journal()).children[1]).toMatchObject({
      birthDate: BIRTH_DATE,
      restingSince: null,
    });
  });

  it('and the other, both resting before the birth, come back with one Undo', async () => {
    for (const id of [FIRST_CHILD_ID, ben]) await letChildRest(phone.account, id, '2025-12-01');
    const journal = await phone.journal();

    await undoPregnancyEnd(phone.account, journal, journal.dates.pregnancies[0]);

    expect(await phone.journal()).toMatchObject({ stage: 'pregnant', babyName: 'Ada and Ben' });
  });
});

describe('a birth saved while the other parent, offline, ended the pregnancy', () => {
  let partner;
  beforeEach(async () => {
    partner = await phone.addPartner();
    await endPregnancy(partner.account, (await partner.journal()).dates, '2026-03-12');
    await saveBirth();
    for (const each of [phone, partner, phone]) await each.sync();
  });

  it('leaves a born child whose tree rests, on both phones', async () => {
    for (const each of [phone, partner]) {
      expect((await each.journal()).dates).toMatchObject({
        birthDate: BIRTH_DATE,
        restingSince: BIRTH_DATE,
      });
    }
  });

  it('keeps the birth story', async () => {
    expect(await partner.all('birthStory')).toMatchObject([{ text: aBirthStory().text }]);
  });

  it('keeps the pregnancy’s chapters as that child’s', async () => {
    const topics = (await phone.journal()).chapters.map(({ topic }) => topic);

    expect(topics.slice(-3)).toEqual(['weeks-28', 'birth', 'resting']);
  });

  it('grows again for both with one Undo', async () => {
    await undoRest(phone.account, await phone.journal(), FIRST_CHILD_ID);
    for (const each of [phone, partner]) await each.sync();

    expect((await partner.journal()).dates.restingSince).toBeUndefined();
  });
});
