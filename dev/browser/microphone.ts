import { AudioModule, type AudioRecorder } from 'expo-audio';

import { microphoneOn } from '../../src/services/device/microphone';

// The library's types describe only its phone builds.
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: new (options: object) => AudioRecorder;
};

/** Records MP4 as a phone does. A browser would choose WebM, which the server refuses. */
export const microphone = microphoneOn(
  (options) => new AudioRecorderWeb({ ...options, mimeType: 'audio/mp4' }),
);
