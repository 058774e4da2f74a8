import { screen } from '@testing-library/react-native';

import { AppPhone } from '../../e2e/support/AppPhone';
import { savePhotoMemory } from '../services/test/photoMemory';

let tablet;
beforeEach(async () => {
  const phone = await new AppPhone().startGarden();
  await savePhotoMemory(phone);
  await phone.account.sync.records();
  tablet = await phone.anotherPhone();
});

it('says in its frame that it is still on another phone', async () => {
  await tablet.openTab('Timeline');

  expect(await screen.findByLabelText('Photo: Still on another phone')).toBeOnTheScreen();
});

it('keeps Backup from saying that everything is backed up', async () => {
  await tablet.openTab('Settings');

  expect(await screen.findByText('1 file only on another phone')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is backed up')).toBeNull();
});
