import { MAX_RECORDING_MS } from '@plumlet/core/records/memory';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import { Problem } from '../problemText';
import { holdAudioSession } from './audioSession';
import { isStorageError } from './storageErrors';
import { onSystemScreen } from './systemScreens';
import { takeFiles, type TakeFiles } from './takeFiles';

/** One recording, under way. */
export interface OpenMicrophone {
  takeName: string;
  /** `isRecording` is false while paused, and once the system has taken the microphone away. */
  read: () => { isRecording: boolean; durationMs: number; decibels: number };
  pause: () => void;
  resume: () => void;
  stop: () => Promise<void>;
}

export interface Microphone {
  start: () => Promise<OpenMicrophone | 'denied'>;
  takeFiles: TakeFiles;
}

// ADTS plays wherever it is cut off, unlike M4A. iOS chooses it by the extension.
const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
  directory: 'document',
};

const TIME_LIMIT = { forDuration: MAX_RECORDING_MS / 1000 };

export const microphoneOn = (
  newRecorder: (options: RecordingOptions) => AudioRecorder,
  files: TakeFiles,
): Microphone => ({
  takeFiles: files,
  async start() {
    const { granted } = await onSystemScreen(requestRecordingPermissionsAsync());
    if (!granted) return 'denied';

    const letGoOfSession = await holdAudioSession({ allowsRecording: true }).catch(failToStart);
    const recorder = newRecorder(OPTIONS);
    function release() {
      recorder.release();
      letGoOfSession();
    }

    try {
      await recorder.prepareToRecordAsync();
      recorder.record(TIME_LIMIT);
      return controlsFor(recorder, files.nameOf(recorder), release);
    } catch (error) {
      release();
      failToStart(error);
    }
  },
});

function failToStart(error: unknown): never {
  if (isStorageError(error)) throw error;
  throw new Problem('The microphone wouldn’t start. A call or another app may be using it.', {
    cause: error,
  });
}

// `useAudioRecorder` would release its recorder on unmount, before the take is kept.
export const microphone = microphoneOn((options) => {
  const format = Platform.OS === 'ios' ? options.ios : options.android;
  return new AudioModule.AudioRecorder({ ...options, ...format });
}, takeFiles);

function controlsFor(
  recorder: AudioRecorder,
  takeName: string,
  release: () => void,
): OpenMicrophone {
  let hasFailed = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.hasError || status.mediaServicesDidReset) hasFailed = true;
  });

  return {
    takeName,
    read() {
      const { durationMillis, metering = -Infinity } = recorder.getStatus();
      // On iOS this property asks the system, while the status only remembers what we last did.
      const isRecording = recorder.isRecording && !hasFailed;
      return { isRecording, durationMs: durationMillis, decibels: metering };
    },
    pause: () => recorder.pause(),
    resume: () => recorder.record(TIME_LIMIT),
    async stop() {
      try {
        await recorder.stop();
      } finally {
        subscription.remove();
        release();
      }
    },
  };
}
