import { instantAt, now, today } from '@plumlet/core/calendar/days';
import { aBirthStory, aMemory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { openFromLog, pregnantPhone } from '../../../e2e/support/expecting';
import { correctNameAndDates, nameAndDatesOf } from '../../services/pregnancy/stages';

async function correctBirthDate(phone, birthDate) {
  const journal = await phone.journal();
  const before = nameAndDatesOf(journal);
  const children = [{ ...before.children[0], birthDate }];
  await correctNameAndDates(phone.account, journal, before, { ...before, children });
}

describe('a new birth story', () => {
  it('is back as a draft after the app was killed', async () => {
    const phone = await pregnantPhone(2);
    await openFromLog(phone, /Baby is here/);
    await type('The story', 'It began in the bakery queue.');
    await screen.findByText('Draft kept on this phone');

    await openFromLog(phone, /Baby is here/);

    expect(await screen.findByDisplayValue('It began in the bakery queue.')).toBeOnTheScreen();
  });

  it('is offered on Home while it is only a draft', async () => {
    const phone = await pregnantPhone(2);
    await openFromLog(phone, /Baby is here/);
    await type('The story', 'It began in the bakery queue.');
    await screen.findByText('Draft kept on this phone');
    await phone.open();

    await tap(/Carry on with the birth story/);

    expect(await screen.findByDisplayValue('It began in the bakery queue.')).toBeOnTheScreen();
  });

  it('is saved with its measurements and photos', async () => {
    const phone = await pregnantPhone(2);
    phone.library = [{ width: 120, height: 80 }];
    await openFromLog(phone, /Baby is here/);

    await type('Weight in kg', '3,45');
    await type('Length in cm', '51');
    await tap('Choose photos');
    await tap('Save');

    await screen.findByRole('img', { name: /bearing fruit/ });
    expect(await phone.all('birthStory')).toMatchObject([
      { weightG: 3450, lengthCm: 51, mediaIds: [expect.any(String)] },
    ]);
  });
});

describe('editing the birth story', () => {
  let phone;

  beforeEach(async () => {
    phone = await new AppPhone().startGarden({ stage: 'baby', date: '2026-03-14' });
    await phone.save('birthStory', aBirthStory(), 'birthStory');
    await openFromLog(phone, /Birth story/);
    await tap('Edit');
  });

  it('moves the birth date with it', async () => {
    await pick('Born date', '2026-03-13');
    await tap('Save');

    await screen.findByText(/^Born at 04:12/);
    expect(await phone.all('child')).toMatchObject([{ birthDate: '2026-03-13' }]);
  });

  it('loses no words that the other parent saved meanwhile', async () => {
    const partner = await phone.addPartner();
    await type('The story', 'As I remember it.');
    await partner.save('birthStory', aBirthStory({ text: 'As Robin remembers it.' }), 'birthStory');
    await partner.sync();
    await phone.sync();

    await tap('Save');
    await screen.findByText('As I remember it.');
    await phone.sync();
    await partner.sync();

    expect(await partner.all('memory')).toMatchObject([{ text: 'As Robin remembers it.' }]);
  });
});

describe('a draft kept while the birth date is corrected', () => {
  let phone;

  beforeEach(async () => {
    phone = await new AppPhone().startGarden({ stage: 'baby', date: '2026-03-14' });
    await phone.save('birthStory', aBirthStory(), 'birthStory');
    await openFromLog(phone, /Birth story/);
    await tap('Edit');
    await type('The story', 'As I remember it.');
    await screen.findByText('Draft kept on this phone');
    await correctBirthDate(phone, '2026-03-13');
    await openFromLog(phone, /Birth story/);
    await tap(/Finish your changes/);
  });

  it('says that the story has changed since', async () => {
    expect(await screen.findByText(/has changed since you began your draft/)).toBeOnTheScreen();
  });

  it('leaves the corrected date standing when it is saved', async () => {
    await tap('Save');

    await screen.findByText('As I remember it.');
    expect(await phone.all('child')).toMatchObject([{ birthDate: '2026-03-13' }]);
  });
});

describe('a first draft that gives the time, kept while the birth date is corrected', () => {
  let phone;

  beforeEach(async () => {
    phone = await new AppPhone().startGarden({ stage: 'baby', date: '2026-03-14' });
    await openFromLog(phone, /Birth story/);
    await pick('Born time', '23:50');
    await screen.findByText('Draft kept on this phone');
    await correctBirthDate(phone, '2026-03-13');
    await openFromLog(phone, /Birth story/);
  });

  it('says that the story has changed since', async () => {
    expect(await screen.findByText(/has changed since you began your draft/)).toBeOnTheScreen();
  });

  it('shows the corrected date', async () => {
    expect(await screen.findByLabelText('Born date: 13 March 2026')).toBeOnTheScreen();
  });

  it('is saved with its time, on the corrected date', async () => {
    await tap('Save');

    await waitFor(async () => expect(await phone.all('birthStory')).toHaveLength(1));
    const [{ bornAt }] = await phone.all('birthStory');
    expect(bornAt).toMatch(/^2026-03-13T23:50/);
  });
});

describe('the Birth chapter', () => {
  let phone;

  beforeEach(async () => {
    phone = await new AppPhone().startGarden({ stage: 'baby', date: today() });
  });

  it('invites the story until it is written', async () => {
    await phone.open();
    await tap(/Your garden/);

    await tap(/Tell the birth story/);

    expect(await screen.findByLabelText('The story')).toBeOnTheScreen();
  });

  it('puts the story above a memory from earlier that day', async () => {
    await phone.save(
      'memory',
      aMemory({ text: 'The taxi came.', occurredAt: instantAt(today(), '00:00') }),
    );
    await phone.save(
      'birthStory',
      aBirthStory({ text: 'Then you came.', bornAt: now() }),
      'birthStory',
    );
    await phone.open();

    await tap(/Your garden/);

    await screen.findByText('Then you came.');
    const [first] = screen.getAllByText(/came\.$/);
    expect(first).toHaveTextContent('Then you came.');
  });
});
