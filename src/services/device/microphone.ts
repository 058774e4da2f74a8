import { MAX_RECORDING_MS } from '@plumlet/core/records/memory';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import { onSystemScreen } from './systemScreens';

/** One recording, under way. */
export interface OpenMicrophone {
  /** `isRecording` is false while paused, and once the system has taken the microphone away. */
  read: () => { isRecording: boolean; durationMs: number; decibels: number };
  pause: () => void;
  resume: () => void;
  /** Closes the file, and says where it is. Null if the recorder failed. */
  stop: () => Promise<string | null>;
}

export interface Microphone {
  start: () => Promise<OpenMicrophone | 'denied'>;
}

const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
  directory: 'document',
};

const TIME_LIMIT = { forDuration: MAX_RECORDING_MS / 1000 };

export const microphoneOn = (
  newRecorder: (options: RecordingOptions) => AudioRecorder,
): Microphone => ({
  async start() {
    const { granted } = await onSystemScreen(requestRecordingPermissionsAsync());
    if (!granted) return 'denied';

    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const recorder = newRecorder(OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record(TIME_LIMIT);
      return controlsFor(recorder);
    } catch (error) {
      recorder.release();
      throw error;
    }
  },
});

// `useAudioRecorder` would release its recorder on unmount, which leaves the file unplayable.
export const microphone = microphoneOn((options) => {
  const format = Platform.OS === 'ios' ? options.ios : options.android;
  return new AudioModule.AudioRecorder({ ...options, ...format });
});

function controlsFor(recorder: AudioRecorder): OpenMicrophone {
  let hasFailed = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.hasError || status.mediaServicesDidReset) hasFailed = true;
  });

  return {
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
        return hasFailed ? null : recorder.uri;
      } finally {
        subscription.remove();
        recorder.release();
      }
    },
  };
}
