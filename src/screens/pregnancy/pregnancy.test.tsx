import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../e2e/support/AppPhone';
import { openFromLog, pregnantPhone, secondsAgo } from '../../../e2e/support/expecting';

describe('week by week', () => {
  it('opens on this week’s story, with the midwife’s count', async () => {
    await openFromLog(await pregnantPhone(100), /this week’s story/);

    expect(await screen.findByText('Someone is listening')).toBeOnTheScreen();
    expect(screen.getByText('25 weeks, 5 days, as a midwife counts')).toBeOnTheScreen();
    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it('offers a partner no way to the weight log', async () => {
    const partner = await (await pregnantPhone()).addPartner();

    await openFromLog(partner, /this week’s story/);

    await screen.findByText('Someone is listening');
    expect(screen.queryByText('Weight', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the kick counter', () => {
  it('goes on counting after the app was killed', async () => {
    const phone = await pregnantPhone();
    await openFromLog(phone, /Kick counter/);
    await tap('Start counting');
    await tap('Count a kick');

    await openFromLog(phone, /Kick counter/);
    await tap('Count a kick');
    await tap('Stop and save');

    expect(await screen.findByText(/^2 kicks in/)).toBeOnTheScreen();
  });

  it('lets a past session be corrected', async () => {
    const phone = await pregnantPhone();
    await phone.save('kickSession', { start: secondsAgo(3600), end: secondsAgo(60), kicks: 9 });
    await openFromLog(phone, /Kick counter/);

    await tap(/9 kicks in 59 min/);
    await type('Kicks', '10');
    await type('Length in minutes', '18');
    await tap('Save');

    expect(await screen.findByText('10 kicks in 18 min')).toBeOnTheScreen();
  });
});

describe('the contraction timer', () => {
  it('runs on from its stored start', async () => {
    const phone = await pregnantPhone();
    await phone.save('contraction', { start: secondsAgo(61), end: null });

    await openFromLog(phone, /Contraction timer/);

    expect(await screen.findByRole('timer')).toHaveTextContent(/^1:\d\d$/);
  });

  it('keeps all three contractions when a mistyped length is corrected', async () => {
    const phone = await pregnantPhone();
    for (const [began, lasted] of [
      [600, 550],
      [400, 50],
      [200, 45],
    ]) {
      await phone.save('contraction', {
        start: secondsAgo(began),
        end: secondsAgo(began - lasted),
      });
    }
    await phone.openScreen('ContractionTimer');

    await tap(/9 min/);
    await type('Length in seconds', '55');
    await tap('Save');

    await screen.findByRole('button', { name: /55 s/ });
    expect(await phone.all('contraction')).toHaveLength(3);
  });

  it('keeps the screen awake until it is left', async () => {
    const phone = await pregnantPhone();
    await openFromLog(phone, /Contraction timer/);
    await screen.findByText('If anything worries you, call your midwife or doctor now.');
    expect(phone.isKeptAwake).toBe(true);

    await tap('Back');

    expect(phone.isKeptAwake).toBe(false);
  });
});

it('stores a weight typed in pounds as kilograms', async () => {
  const phone = await pregnantPhone();
  await phone.account.records.update('settings', 'settings', { units: 'imperial' });
  await openFromLog(phone, /Weight/);

  await tap('Add a weight');
  await type('Weight in lb', '150.5');
  await tap('Save');

  expect(await screen.findByText('150.5 lb')).toBeOnTheScreen();
  expect(await phone.all('weightEntry')).toMatchObject([{ kg: 68.27 }]);
});

describe('a row among the latest entries', () => {
  const span = { start: '2026-03-01T21:00:00+01:00', end: '2026-03-01T21:00:45+01:00' };

  it('opens its own kick session', async () => {
    const phone = await pregnantPhone();
    await phone.save('kickSession', { ...span, kicks: 9 });
    await phone.open();

    await tap(/9 kicks/);

    expect(await screen.findByDisplayValue('9')).toBeOnTheScreen();
  });

  it('opens its own contraction', async () => {
    const phone = await pregnantPhone();
    await phone.save('contraction', span);
    await phone.open();

    await tap(/Contraction, 45 s/);

    expect(await screen.findByDisplayValue('45')).toBeOnTheScreen();
  });
});
