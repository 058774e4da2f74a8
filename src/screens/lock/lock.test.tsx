import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';

const LOCKED = 'Your journal is locked';

beforeEach(() => AppState.addEventListener.mockClear());

const leaveTheApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('background')));

async function inSettingsWithLockOn() {
  const phone = await (await new AppPhone().startGarden({ babyName: 'Juno' })).open();
  await tap('Settings', 'tab');
  await tap('App lock', 'switch');
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  return phone;
}

it('hides the app in the switcher once it is on', async () => {
  const { hardware } = await inSettingsWithLockOn();

  await waitFor(() => expect(hardware.privacyCover.turnOn).toHaveBeenCalled());
});

it('launches locked, with the journal hidden from eyes and screen readers', async () => {
  const phone = await inSettingsWithLockOn();
  phone.hardware.biometrics.confirmOwner.mockResolvedValue('notConfirmed');

  await phone.open();

  expect(await screen.findByText('Juno', { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.queryByText('Juno')).toBeNull();
  expect(screen.getByText(LOCKED)).toBeVisible();
});

it('hides an open sheet too', async () => {
  await inSettingsWithLockOn();
  await tap(/^Units:/);
  await screen.findByText('Done');

  await leaveTheApp();

  await screen.findByText(LOCKED);
  expect(screen.queryByText('Done')).toBeNull();
});

it('keeps what was being typed', async () => {
  await inSettingsWithLockOn();
  await tap(/^Sam/);
  await type('Name', 'Sami');
  await leaveTheApp();

  await tap('Unlock');

  expect(await screen.findByDisplayValue('Sami')).toBeOnTheScreen();
});

it('opens no share sheet for an export that finishes while locked', async () => {
  const phone = await inSettingsWithLockOn();
  let finishDownload;
  phone.hardware.sharing.download = () => new Promise((resolve) => (finishDownload = resolve));
  await tap(/^Export all/);
  await screen.findByText('A copy of everything');
  await tap('Export all');
  await screen.findByText('Gathering your journal…');

  await leaveTheApp();
  finishDownload('export.zip');

  await screen.findByText('Your export is ready', { includeHiddenElements: true });
  expect(phone.shared).toEqual([]);
});
