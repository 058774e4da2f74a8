import { Problem } from '../problemText';
import { ClipPlayer } from './ClipPlayer';

let player, media, controls, voiceNotes;
beforeEach(() => {
  media = { sourceOfClip: jest.fn(async () => ({ uri: 'clip.mp4' })) };
  controls = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  voiceNotes = { stop: jest.fn() };
  player = new ClipPlayer('clip', media, voiceNotes);
});

async function play() {
  await player.play();
  player.onOpen(controls);
  player.onPhase('playing');
}

it('ends a voice note when it starts', async () => {
  await play();

  expect(voiceNotes.stop).toHaveBeenCalled();
});

it('shows a frame without playing when it is scrubbed', async () => {
  await player.seekTo(4000);
  player.onOpen(controls);

  expect(controls.seekTo).toHaveBeenCalledWith(4000);
  expect(controls.play).not.toHaveBeenCalled();
});

it('opens nothing if it was closed while the clip was being found', async () => {
  const playing = player.play();
  player.close();
  await playing;

  expect(player.state.get().source).toBeNull();
});

it('carries on from where it was closed', async () => {
  await play();
  player.onPosition(7000);
  player.close();

  await play();

  expect(controls.seekTo).toHaveBeenCalledWith(7000);
});

it('waits at the beginning once it has ended', async () => {
  await play();
  player.onPosition(7000);

  player.onEnd();

  expect(player.state.get()).toMatchObject({ phase: 'paused', positionMs: 0 });
});

it('calls no player whose view has gone', async () => {
  await play();

  player.onClose();

  expect(controls.pause).not.toHaveBeenCalled();
});

it('blames the connection when a stream broke with it', async () => {
  await play();
  media.sourceOfClip.mockRejectedValue(new Problem('Offline'));

  player.onPhase('failed');
  await new Promise(setImmediate);

  expect(player.state.get()).toMatchObject({ phase: 'closed', problem: 'Offline' });
});
