import { plusDays, today } from '@plumlet/core/calendar/days';
import { screen } from '@testing-library/react-native';

import { pick, tap } from '../../../e2e/support/AppPhone';
import { openFromLog, pregnantPhone, tryingPhone } from '../../../e2e/support/expecting';

it('counts a new pregnancy from the last period', async () => {
  await openFromLog(await tryingPhone(), /I’m pregnant/);

  await tap('Last period', 'radio');
  await pick('First day of your last period', plusDays(today(), -37));
  await tap('Save');
  await tap('Go to your garden');
  await tap('Log', 'tab');

  expect(await screen.findByText(/^5 weeks, 2 days/)).toBeOnTheScreen();
});

it('recounts the weeks from a corrected due date', async () => {
  await openFromLog(await pregnantPhone(100), /Name and dates/);

  await pick('Due date', plusDays(today(), 93));
  await tap('Save');

  expect(await screen.findByText(/^26 weeks, 5 days/)).toBeOnTheScreen();
});

it('refuses an end before the pregnancy began', async () => {
  await openFromLog(await pregnantPhone(100), /This pregnancy has ended/);

  await pick('The chapter’s last day', plusDays(today(), -200));
  await tap('Let the garden rest');

  expect(await screen.findByText('That is before this pregnancy began')).toBeOnTheScreen();
});

describe('after a pregnancy has ended', () => {
  beforeEach(async () => {
    await openFromLog(await pregnantPhone(100), /This pregnancy has ended/);
    await tap('Let the garden rest');
    await screen.findByText('Your garden is resting');
  });

  it('no tab speaks of a baby on the way', async () => {
    for (const tab of ['Home', 'Timeline', 'Memories', 'Settings', 'Log']) await tap(tab, 'tab');

    const expectant = /baby|little one|week \d|\bdue\b|kick|birth|waiting for you/i;
    const found = screen.queryAllByText(expectant, { includeHiddenElements: true });
    expect(found.map(({ props }) => props.children)).toEqual([]);
  });

  it('Undo brings the pregnancy back', async () => {
    await tap(/Undo: it hasn’t ended/);

    expect(await screen.findByText(/^25 weeks, 5 days/)).toBeOnTheScreen();
  });

  it('trying again returns the garden to soil', async () => {
    await tap(/Try again/);
    await tap('Home', 'tab');

    expect(await screen.findByText('Seeds in warm soil')).toBeOnTheScreen();
  });
});
