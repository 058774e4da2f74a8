import { Problem } from '../problemText';
import { TestSpeaker } from '../test/audioStandIns';
import { Playback } from './Playback';

let speaker, playback;
beforeEach(() => {
  speaker = new TestSpeaker();
  playback = new Playback(speaker);
});

const play = (id, fromMs) => playback.play(id, async () => `${id}.m4a`, fromMs);

it('plays one recording at a time', async () => {
  await play('hiccups');

  await play('lullaby');

  expect(speaker.sounds).toMatchObject([{ uri: 'lullaby.m4a', phase: 'playing' }]);
});

it('carries on from where it was paused', async () => {
  await play('hiccups', 12_000);
  playback.pause();

  await play('hiccups');

  expect(playback.now.get()).toMatchObject({ phase: 'playing', positionMs: 12_000 });
});

it('stays silent when a file arrives after another was started', async () => {
  let arrive;
  const slow = playback.play('slow', () => new Promise((resolve) => (arrive = resolve)));
  await play('lullaby');

  arrive('slow.m4a');
  await slow;

  expect(speaker.sounds).toMatchObject([{ uri: 'lullaby.m4a' }]);
});

it('keeps playing when another recording’s row goes away', async () => {
  await play('lullaby');

  playback.stop('hiccups');

  expect(playback.now.get().phase).toBe('playing');
});

it('releases the player at the end', async () => {
  await play('hiccups');

  speaker.sounds[0].report({ phase: 'ended' });

  expect(speaker.sounds).toEqual([]);
});

it('says that a file it can’t fetch is unavailable', async () => {
  await playback.play('hiccups', () => Promise.reject(new Problem('Offline')));

  expect(playback.now.get().phase).toBe('unavailable');
});

it('says that a file the phone can’t open has failed', async () => {
  speaker.open = () => Promise.reject(new Error('No decoder'));

  await play('hiccups');

  expect(playback.now.get().phase).toBe('failed');
});

it('carries on from where it was suspended', async () => {
  await play('hiccups', 12_000);
  playback.suspend();

  await play('hiccups');

  expect(speaker.sounds).toMatchObject([{ phase: 'playing', positionMs: 12_000 }]);
});

it('stays silent when a file arrives after it was suspended', async () => {
  let arrive;
  const slow = playback.play('slow', () => new Promise((resolve) => (arrive = resolve)));
  playback.suspend();

  arrive('slow.m4a');
  await slow;

  expect(speaker.sounds).toEqual([]);
});
