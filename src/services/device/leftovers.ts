import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

/** Given a file's name and when it last changed. */
export type IsSpared = (name: string, changedAtMs: number) => boolean;

/** What the phone's libraries leave in folders of their own, which all accounts share. */
export interface Leftovers {
  /** The picker's copies, with their locations, and whatever was being prepared or downloaded. */
  clearCaches: (isSpared?: IsSpared) => Promise<void>;
  /** All that the recorder wrote, such as a take that failed to start. */
  clearTakes: (isSpared?: IsSpared) => Promise<void>;
}

const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];
/** A download or a voice note on its way to the media folder. */
const LOOSE_IN_CACHE = /\.(partial|m4a)$/;
/** On iOS and on Android. */
const TAKE_FOLDERS = ['ExpoAudio', 'Audio'];

function clear(folder: Directory, isSpared?: IsSpared) {
  if (!folder.exists) return;
  for (const file of folder.list()) {
    if (file instanceof File && !isSpared?.(file.name, file.lastModified ?? 0)) file.delete();
  }
}

/** The camera leaves each recording here, in a folder of its choosing, and the picker only copies it. */
function clearTmp(folder: Directory, isSpared?: IsSpared) {
  if (!folder.exists) return;
  try {
    for (const inner of folder.list()) if (inner instanceof Directory) clearTmp(inner, isSpared);
    clear(folder, isSpared);
  } catch (error) {
    // iOS keeps files of its own here, and one that is in use mustn't hold up a wipe.
    console.warn(error);
  }
}

export const leftovers: Leftovers = {
  // expo-video has a cache too, but only for a source that asks for it.
  async clearCaches(isSpared) {
    for (const name of CACHE_FOLDERS) clear(new Directory(Paths.cache, name), isSpared);
    clear(Paths.cache, (name, at) => !LOOSE_IN_CACHE.test(name) || Boolean(isSpared?.(name, at)));
    if (Platform.OS === 'ios')
      clearTmp(new Directory(Paths.document.parentDirectory, 'tmp'), isSpared);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  async clearTakes(isSpared) {
    for (const name of TAKE_FOLDERS) clear(new Directory(Paths.document, name), isSpared);
  },
};
