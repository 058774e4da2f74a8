import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Sheet } from './Sheet';
import { FormBar } from './TopBar';

beforeEach(() => void jest.spyOn(Keyboard, 'dismiss').mockClear());

it('puts the keyboard away when a sheet opens', async () => {
  await renderAsync(<Sheet title="Chapter" onClose={() => {}} />, {
    wrapper: BottomSheetModalProvider,
  });
  await screen.findByText('Chapter');

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

it('puts the keyboard away on Save, so that a problem can be seen', async () => {
  await renderAsync(<FormBar title="New entry" onCancel={() => {}} onSave={() => {}} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
