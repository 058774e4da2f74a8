import { screen, waitFor } from '@testing-library/react-native';

import { AppPhone, tap } from '../../../e2e/support/AppPhone';

beforeEach(async () => {
  const phone = await new AppPhone().startGarden();
  const { takeName } = await phone.microphone.start();
  await phone.account.takes.begin(takeName, { memoryId: 'lullaby', isPrivate: false });
  phone.microphone.hear({ durationMs: 130_000 });
  await phone.open();
});

it('offers a take that was cut off, at the next launch', async () => {
  await tap('Listen to it');

  expect(await screen.findByText('2:10')).toBeOnTheScreen();
});

it('stops offering it once it is saved', async () => {
  await tap('Listen to it');

  await tap('Save');

  await screen.findByText('Lately');
  await waitFor(() => expect(screen.queryByText('Listen to it')).toBeNull());
});
