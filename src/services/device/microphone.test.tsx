import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

import { microphone } from './microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
}));

const mockLetGoOfSession = jest.fn();
jest.mock('./audioSession', () => ({ holdAudioSession: async () => mockLetGoOfSession }));

let recorder;
beforeEach(() => {
  mockLetGoOfSession.mockClear();
  recorder = {
    uri: 'file:///documents/Audio/take.aac',
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: () => ({ isRecording: true, durationMillis: 130_000 }),
    addListener(_event, listener) {
      recorder.emit = listener;
      return { remove: () => {} };
    },
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

it('says when the microphone is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await microphone.start()).toBe('denied');
});

it('records outside the cache, which the system empties', async () => {
  await microphone.start();

  expect(AudioModule.AudioRecorder.mock.lastCall).toMatchObject([{ directory: 'document' }]);
});

it('notices a call that the recorder’s status hasn’t', async () => {
  const take = await microphone.start();

  recorder.isRecording = false;

  expect(take.read()).toMatchObject({ isRecording: false, durationMs: 130_000 });
});

it('records in a form that plays when it is cut off', async () => {
  await microphone.start();

  expect(AudioModule.AudioRecorder.mock.lastCall).toMatchObject([
    { extension: '.aac', android: { outputFormat: 'aac_adts' } },
  ]);
});

it('names a take by its place in the documents folder', async () => {
  expect(await microphone.start()).toMatchObject({ takeName: 'Audio/take.aac' });
});

it('notices that the encoder failed', async () => {
  const take = await microphone.start();

  recorder.emit({ isFinished: true, hasError: true });

  expect(take.read()).toMatchObject({ isRecording: false });
});

it('releases a recorder that couldn’t start', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('In a call'));

  await expect(microphone.start()).rejects.toThrow('wouldn’t start');

  expect(recorder.release).toHaveBeenCalled();
});

it('lets go of the audio session after a take', async () => {
  const take = await microphone.start();

  await take.stop();

  expect(mockLetGoOfSession).toHaveBeenCalledTimes(1);
});
