import { plusDays, plusMonths, today } from '@plumlet/core/calendar/days';
import { firstOfMonth } from '@plumlet/core/cycle/monthGrid';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../../../e2e/support/AppPhone';
import { openFromLog, tryingPhone } from '../../../e2e/support/expecting';

const IMPORT = 'Import from health store';

it('draws the fertile window on the calendar', async () => {
  const firstOfLastMonth = plusMonths(firstOfMonth(today()), -1);
  await openFromLog(await tryingPhone(firstOfLastMonth), /Cycle log/);

  await tap('Previous month');

  const band = await screen.findAllByRole('button', { name: /may be fertile/ });
  expect(band.map(({ props }) => parseInt(props.accessibilityLabel))).toEqual([
    9, 10, 11, 12, 13, 14, 15,
  ]);
});

describe('the day sheet', () => {
  let phone;

  beforeEach(async () => {
    phone = await tryingPhone(plusDays(today(), -12));
    await openFromLog(phone, /Cycle log/);
    await tap('Log today');
  });

  it('saves every sign', async () => {
    await tap('Light', 'radio');
    await type('Basal temperature in °C', '36,55');
    await tap('Egg white', 'checkbox');
    await tap('Positive', 'checkbox');
    await tap('Cramps', 'checkbox');
    await type('Note', 'Slept well');
    await tap('Save');

    await screen.findByLabelText(/today, light flow/);
    const [saved] = await phone.all('cycleDay');
    expect(saved).toMatchObject({
      bbtC: 36.55,
      mucus: 'eggwhite',
      ovulationTest: 'pos',
      symptoms: ['Cramps'],
      note: 'Slept well',
    });
  });

  it('saves nothing for an empty day', async () => {
    await tap('Save');

    await openFromLog(phone, /Cycle log/);
    expect(await phone.all('cycleDay')).not.toContainEqual(
      expect.objectContaining({ date: today() }),
    );
  });

  it('names the range of a temperature that is outside it', async () => {
    await type('Basal temperature in °C', '40.1');
    await tap('Save');

    expect(await screen.findByText('Enter a value from 34 to 40 °C')).toBeOnTheScreen();
  });

  it('asks before a typed note is thrown away', async () => {
    await type('Note', 'Slept well');

    await tap('Close');

    expect(await screen.findByText('Close without saving?')).toBeOnTheScreen();
  });
});

describe('the health import', () => {
  it('turns off with a hint when it is denied', async () => {
    const phone = await tryingPhone();
    phone.hardware.health.access = 'denied';
    await openFromLog(phone, /Cycle log/);

    await tap(IMPORT, 'switch');

    expect(await screen.findByText(/isn’t allowed to read/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: IMPORT })).not.toBeChecked();
  });

  it('makes a deleted day the user’s own when Undo brings it back', async () => {
    const phone = await tryingPhone();
    phone.hardware.health.readings = [{ date: today(), flow: 'heavy' }];
    await openFromLog(phone, /Cycle log/);
    await tap(IMPORT, 'switch');
    await tap(/today, heavy flow/);

    await tap('Delete');
    await tap('Undo');

    expect(await phone.all('cycleDay')).toMatchObject([{ flow: 'heavy', source: 'manual' }]);
  });
});
