import { screen } from '@testing-library/react-native';

import { AppPhone, tap, type } from '../../../e2e/support/AppPhone';
import { launchEditor } from '../editor/test/editor';

function BrokenPicker() {
  throw new Error('A fault that nobody foresaw');
}

// React reports the error that the boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

it('still has the draft after an unexpected error', async () => {
  const phone = await new AppPhone().startGarden();
  phone.hardware.DatePicker = BrokenPicker;
  await launchEditor(phone);
  await type('Title', 'First bath');

  await tap(/^Today, /);
  await tap(/^When date/);
  await tap('Back to the garden');
  await tap('Photo');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('First bath');
});
