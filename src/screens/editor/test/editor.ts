import { screen } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../../e2e/support/AppPhone';

/** Launches the app, killing it first if it is running, and opens the editor from Home. */
export async function launchEditor(phone) {
  await phone.open();
  await tap('Photo');
  await screen.findByLabelText('Kind of memory');
}

export async function inEditor(type = 'Photo') {
  const phone = await new AppPhone().startGarden({ babyName: 'Juno' });
  await launchEditor(phone);
  await tap(type, 'radio');
  return phone;
}

/** Saves, and returns the journal's newest memory. */
export async function save(phone) {
  await tap('Save');
  await screen.findByText(/^Kept in/);
  return (await phone.all('memory'))[0];
}
