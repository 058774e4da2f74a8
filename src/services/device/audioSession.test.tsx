import { setIsAudioActiveAsync } from 'expo-audio';

import { holdAudioSession } from './audioSession';

jest.useFakeTimers();
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

function isActiveLater() {
  jest.runAllTimers();
  return setIsAudioActiveAsync.mock.lastCall[0];
}

it('lets other apps’ music resume once nothing holds it', async () => {
  const letGo = await holdAudioSession();

  letGo();

  expect(isActiveLater()).toBe(false);
});

it('lasts through a recording that starts as a playback ends', async () => {
  const endPlayback = await holdAudioSession();

  endPlayback();
  const endRecording = await holdAudioSession({ allowsRecording: true });

  expect(isActiveLater()).toBe(true);
  endRecording();
});

it('isn’t held by a start that a call refused', async () => {
  setIsAudioActiveAsync.mockRejectedValueOnce(new Error('In a call'));

  await expect(holdAudioSession()).rejects.toThrow('In a call');

  expect(isActiveLater()).toBe(false);
});
