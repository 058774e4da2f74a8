import { fireEvent, render, screen } from '@testing-library/react-native';

import { doubleTap, touch } from '../../e2e/support/touches';
import { Tappable } from './Tappable';

let pressed;
beforeEach(() => {
  pressed = [];
  const props = (name) => ({ 'aria-label': name, onPress: () => pressed.push(name) });
  render(
    <>
      <Tappable {...props('Start')} />
      <Tappable {...props('Stop')} />
      <Tappable {...props('Next')} repeats />
    </>,
  );
});

it('takes a double tap for one', async () => {
  await doubleTap('Start');

  expect(pressed).toEqual(['Start']);
});

it.each(['Stop', 'Next'])(
  'keeps a double tap’s second half from %s, in the same place',
  async (name) => {
    await doubleTap('Start', name);

    expect(pressed).toEqual(['Start']);
  },
);

it('counts a tap in the same place after a pause', async () => {
  await touch('Start');
  await touch('Stop', { afterMs: 600 });

  expect(pressed).toEqual(['Start', 'Stop']);
});

it('counts a quick tap on the button beside it', async () => {
  await touch('Start', { x: 100 });
  await touch('Stop', { x: 152, afterMs: 200 });

  expect(pressed).toEqual(['Start', 'Stop']);
});

it('counts every tap on a control that repeats', async () => {
  await doubleTap('Next');

  expect(pressed).toEqual(['Next', 'Next']);
});

it('counts a press that comes with no touch, as from a keyboard', async () => {
  await touch('Start');

  fireEvent.press(screen.getByLabelText('Start'));

  expect(pressed).toEqual(['Start', 'Start']);
});
