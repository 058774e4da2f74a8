import { act, renderAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '../../contexts/ServicesContext';
import { TestSpeaker } from '../../services/test/audioStandIns';
import { Playback } from '../../services/voice/Playback';
import { PlaybackWatcher } from './PlaybackWatcher';

let speaker, playback, isKeptAwake;

function keepAwake() {
  isKeptAwake = true;
  return () => void (isKeptAwake = false);
}

beforeEach(async () => {
  speaker = new TestSpeaker();
  playback = new Playback(speaker);
  await renderAsync(
    <ServicesContext value={{ playback, keepAwake }}>
      <PlaybackWatcher />
    </ServicesContext>,
  );
  await act(() => playback.play('lullaby', async () => 'lullaby.m4a'));
});

it('keeps the screen on while a voice note plays', () => {
  expect(isKeptAwake).toBe(true);
});

it('lets the screen sleep during a pause', async () => {
  await act(async () => playback.pause());

  expect(isKeptAwake).toBe(false);
});

it('leaves no player to resume behind the lock', async () => {
  const [, onAppState] = AppState.addEventListener.mock.lastCall;

  await act(async () => onAppState('background'));

  expect(speaker.sounds).toEqual([]);
});
