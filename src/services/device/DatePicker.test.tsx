import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { AndroidDialog, IosSheet } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN = new Date(2026, 2, 14);
const onPick = jest.fn();
const onCancel = jest.fn();
const props = { title: 'Born', mode: 'date', value: new Date(2026, 2, 1), onPick, onCancel };

afterEach(() => jest.clearAllMocks());

describe('Android’s dialog', () => {
  async function openDialog() {
    await renderAsync(<AndroidDialog {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('gives the date that was chosen', async () => {
    const dialog = await openDialog();

    dialog.onValueChange({}, CHOSEN);

    expect(onPick).toHaveBeenCalledWith(CHOSEN);
  });

  it('has a 12-hour dial on a phone with that clock', async () => {
    await renderAsync(<AndroidDialog {...props} mode="time" is24Hour={false} />);

    expect(DateTimePickerAndroid.open.mock.lastCall[0].is24Hour).toBe(false);
  });

  it('cancels when it is dismissed', async () => {
    const dialog = await openDialog();

    dialog.onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  it('cancels when it fails to open, so that the field can be tapped again', async () => {
    const dialog = await openDialog();

    dialog.onError(new Error('Not attached to an activity'));

    expect(onCancel).toHaveBeenCalled();
  });

  it('stays as it is when the form behind it renders again', async () => {
    await openDialog();

    await screen.rerenderAsync(<AndroidDialog {...props} value={new Date(props.value)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('iOS’s sheet', () => {
  async function chooseThenPress(name) {
    await renderAsync(<IosSheet {...props} />, { wrapper: BottomSheetModalProvider });
    const button = await screen.findByRole('button', { name });
    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, CHOSEN));
    await act(async () => fireEvent.press(button));
  }

  it('gives the date that was chosen on Done', async () => {
    await chooseThenPress('Done');

    expect(onPick).toHaveBeenCalledWith(CHOSEN);
  });

  it('gives nothing when it is closed', async () => {
    await chooseThenPress('Close');

    expect(onCancel).toHaveBeenCalled();
    expect(onPick).not.toHaveBeenCalled();
  });
});
