import { act, fireEvent, screen } from '@testing-library/react-native';

let clock = 0;

/** Taps a button as a finger does: at a place on the screen, some time after the tap before. */
export async function touch(name, { afterMs = 5_000, x = 100, y = 100 } = {}) {
  const button = await screen.findByRole('button', { name, disabled: false });
  clock += afterMs;
  await act(async () => {
    fireEvent(button, 'pressIn', { nativeEvent: { pageX: x, pageY: y, timestamp: clock } });
    fireEvent.press(button);
  });
}

/** The second tap lands on the button that has taken the first one's place. */
export async function doubleTap(name, nextName = name) {
  await touch(name);
  await touch(nextName, { afterMs: 200 });
}
