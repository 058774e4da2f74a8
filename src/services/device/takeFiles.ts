import type { AudioRecorder } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

/** The files that the recorder writes. They go by name, since iOS moves the folder on update. */
export interface TakeFiles {
  nameOf: (recorder: AudioRecorder) => string;
  /** Makes an M4A of a take, whole or cut off. Null if it holds no sound. */
  toM4a: (name: string) => Promise<{ uri: string; durationMs: number } | null>;
  remove: (name: string) => Promise<void>;
}

export const takeFiles: TakeFiles = {
  // The folder and the file.
  nameOf: ({ uri }) => (uri ?? '').split('/').slice(-2).join('/'),

  async toM4a(name) {
    const take = new File(Paths.document, name);
    if (!take.exists) return null;
    // Its library is large, and most launches never need it.
    const { adtsToM4a } = await import('../voice/adtsToM4a');
    const m4a = await adtsToM4a(await take.bytes());
    if (!m4a) return null;
    const file = new File(Paths.cache, `${take.name}.m4a`);
    file.write(m4a.bytes);
    return { uri: file.uri, durationMs: m4a.durationMs };
  },

  async remove(name) {
    const take = new File(Paths.document, name);
    if (take.exists) take.delete();
  },
};
