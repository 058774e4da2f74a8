import { now, plusDays, today } from '@plumlet/core/calendar/days';
import { hasBirthTime } from '@plumlet/core/records/family';
import { aBirthStory } from '@plumlet/core/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, pick, tap, type } from '../../../e2e/support/AppPhone';
import { openFromLog, pregnantPhone } from '../../../e2e/support/expecting';
import { readBookInput } from '../../services/book/journal';
import { addTwin } from '../../services/family/children';

const untilSaved = (phone, count = 1) =>
  waitFor(async () => expect(await phone.all('birthStory')).toHaveLength(count));

describe('the birth form', () => {
  let phone;
  beforeEach(async () => {
    phone = await pregnantPhone(2);
  });

  it('asks for the name', async () => {
    await openFromLog(phone, /Baby is here/);

    await type('Name', ' Ada ');
    await tap('Save');

    await untilSaved(phone);
    expect((await phone.journal()).babyName).toBe('Ada');
  });

  it('keeps a time that was chosen', async () => {
    await openFromLog(phone, /Baby is here/);

    await pick('Born date', plusDays(today(), -1));
    await pick('Born time', '12:00');
    await tap('Save');

    await untilSaved(phone);
    expect((await phone.all('birthStory')).map(hasBirthTime)).toEqual([true]);
  });

  it('refuses a day before the pregnancy', async () => {
    await openFromLog(phone, /Baby is here/);

    await pick('Born date', plusDays(today(), -365));
    await tap('Save');

    expect(await screen.findAllByText('That is before this pregnancy began')).not.toHaveLength(0);
  });

  it('goes on to the second twin, whose facts are their own', async () => {
    await addTwin(phone.account, await phone.journal(), 'Ben');
    await openFromLog(phone, /Baby is here/);
    await type('Weight in kg', '2,4');
    await tap('Save');

    await screen.findByText('Baby 2 of 2');
    await type('Weight in kg', '2,6');
    await tap('Save');

    await untilSaved(phone, 2);
    const { birthStories } = await readBookInput(phone.account);
    expect(birthStories.map(({ data }) => data.weightG)).toEqual([2400, 2600]);
  });
});

it('names no time for a story that has only words', async () => {
  const phone = await new AppPhone().startGarden({ stage: 'baby', date: '2026-03-14' });
  await openFromLog(phone, /Birth story/);
  await type('The story', 'It snowed.');
  await tap('Save');
  await untilSaved(phone);

  await phone.openScreen('BirthStory', { id: 'birthStory' });

  await screen.findByText('It snowed.');
  expect(screen.queryByText(/Born at/)).toBeNull();
});

it('takes back a birth that was saved by mistake, in one step', async () => {
  const phone = await pregnantPhone(2);
  await phone.save('child', { birthDate: today() }, 'child');
  await phone.save('birthStory', aBirthStory({ text: '', bornAt: now() }), 'birthStory');
  await openFromLog(phone, /Birth story/);

  await tap('Delete the birth story');
  await tap('Baby isn’t here yet');

  expect(await screen.findByText('Week 40, in bloom')).toBeOnTheScreen();
});
