import { Directory, File, Paths } from 'expo-file-system';

/** Where Siri and Android's assistant leave what was said, since they can't call JavaScript. */
export interface VoiceInbox {
  /** Addresses what is said from now on to this user. With null, the assistant takes nothing. */
  listenFor: (userId: string | null) => Promise<void>;
  /** Every user's waiting notes. The content of one that isn't JSON is null. */
  notes: () => Promise<{ name: string; content: unknown }[]>;
  remove: (name: string) => Promise<void>;
}

// The Swift and Kotlin in plugins/native/ use the same two names.
const folder = () => new Directory(Paths.document, 'voice-inbox');
const LISTENER = 'listener';

async function remove(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

async function contentOf(file: File): Promise<unknown> {
  // A failed read rejects, so that the note stays for the next try.
  const text = await file.text();
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const voiceInbox: VoiceInbox = {
  remove,

  async listenFor(userId) {
    if (!userId) return remove(LISTENER);
    folder().create({ idempotent: true });
    new File(folder(), LISTENER).write(userId);
  },

  async notes() {
    const items = folder().exists ? folder().list() : [];
    const files = items.filter((item) => item instanceof File);
    return Promise.all(
      files
        .filter(({ name }) => name.endsWith('.json'))
        .map(async (file) => ({ name: file.name, content: await contentOf(file) })),
    );
  },
};
