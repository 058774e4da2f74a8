import { AudioModule, type AudioRecorder } from 'expo-audio';
import { randomUUID } from 'expo-crypto';

import { microphoneOn } from '../../src/services/device/microphone';
import type { TakeFiles } from '../../src/services/device/takeFiles';

// The library's types describe only its phone builds.
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: new (options: object) => AudioRecorder;
};

const recorders = new Map<string, AudioRecorder>();

/** A browser records into memory, so no take outlasts a reload. */
const takesInMemory: TakeFiles = {
  nameOf(recorder) {
    const name = randomUUID();
    recorders.set(name, recorder);
    return name;
  },
  async toM4a(name) {
    const uri = recorders.get(name)?.uri;
    if (!uri) return null;
    const bytes = await (await fetch(uri)).arrayBuffer();
    if (bytes.byteLength === 0) return null;
    const { duration } = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes);
    return { uri, durationMs: Math.round(duration * 1000) };
  },
  remove: async (name) => void recorders.delete(name),
};

/** Records straight to MP4. A browser would choose WebM, which the server refuses. */
export const microphone = microphoneOn(
  (options) => new AudioRecorderWeb({ ...options, mimeType: 'audio/mp4' }),
  takesInMemory,
);
