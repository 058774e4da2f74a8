import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { tap, type } from '../../../e2e/support/AppPhone';
import { inEditor, save } from './test/editor';

async function recordingFor2m10() {
  const phone = await inEditor('Voice');
  await tap('Record');
  phone.microphone.hear({ durationMs: 130_000 });
  await screen.findByText('2:10');
  return phone;
}

it('ends the take and saves it with one tap', async () => {
  const phone = await recordingFor2m10();

  expect(await save(phone)).toMatchObject({ type: 'voice', recording: { durationMs: 130_000 } });
});

it('keeps the take when the app goes to the background', async () => {
  await recordingFor2m10();
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => onChange('background'));

  expect(await screen.findByText(/Everything up to then is kept/)).toBeOnTheScreen();
});

it('keeps the take in the draft when the parent leaves in the middle of it', async () => {
  const phone = await recordingFor2m10();

  await tap('Cancel');
  await tap('Keep draft');
  await tap('Voice');

  expect((await save(phone)).recording.durationMs).toBe(130_000);
});

it('keeps the take in the draft when the session ends in the middle of it', async () => {
  const phone = await recordingFor2m10();

  await phone.account.api.post('/auth/logout', {});
  await phone.reconnect();

  await tap('I have an account');
  await type('Email', phone.credentials.email);
  await type('Password', phone.credentials.password);
  await tap('Sign in');
  await tap('Voice');
  expect((await save(phone)).recording.durationMs).toBe(130_000);
});

it('saves nothing and keeps the text when the recorder returns no bytes', async () => {
  const phone = await recordingFor2m10();
  phone.microphone.takes.clear();
  await type('Title', 'The hiccups');

  await tap('Save');

  await screen.findByText(/too short to keep/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The hiccups');
  expect(await phone.all('memory')).toEqual([]);
});

it('lets a screen reader seek in a take', async () => {
  await recordingFor2m10();
  await tap('Stop');
  const bar = await screen.findByLabelText('Place in the recording');

  fireEvent(bar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByText('0:05')).toBeOnTheScreen();
});

it('links to the system’s settings when the microphone is denied', async () => {
  const phone = await inEditor('Voice');
  phone.microphone.isAllowed = false;
  await tap('Record');

  await tap('Open settings');

  expect(phone.hardware.openSettings).toHaveBeenCalled();
});
