import { createAudioPlayer } from 'expo-audio';

import { speaker } from './speaker';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('./audioSession', () => ({ holdAudioSession: async () => () => {} }));

async function reportsFor(status) {
  const addListener = jest.fn();
  createAudioPlayer.mockReturnValue({ addListener });
  const reports = [];
  await speaker.open('take.m4a', (report) => reports.push(report));
  addListener.mock.lastCall[1]({ currentTime: 1.5, duration: 42, ...status });
  return reports;
}

it('reports its place in milliseconds', async () => {
  expect(await reportsFor({ isLoaded: true, playing: true })).toEqual([
    { phase: 'playing', positionMs: 1500, durationMs: 42_000 },
  ]);
});

it('reports nothing until the file has loaded', async () => {
  expect(await reportsFor({ isLoaded: false })).toEqual([]);
});

it('reports a file that won’t play', async () => {
  expect(await reportsFor({ error: 'Source error' })).toMatchObject([{ phase: 'failed' }]);
});

it('keeps the player from ending the audio session by itself', async () => {
  await reportsFor({});

  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
});
