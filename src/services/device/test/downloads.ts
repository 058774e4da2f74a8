import { File } from 'expo-file-system';

export const A_DOWNLOAD = {
  url: 'https://plumlet.example/file',
  headers: { Authorization: 'Bearer token' },
  check: () => {},
  checkServerAnswers: async () => {},
};

/** The next download task writes some of its file, and then ends as `end` does. */
export const nextDownload = (end = async () => {}) =>
  jest.spyOn(File, 'createDownloadTask').mockImplementationOnce((_url, file) => ({
    downloadAsync() {
      file.write('the first half');
      return end();
    },
    release: () => {},
  }));

/** As on Android, the next download leaves what it got before it failed. */
export const breakNextDownload = (words = 'Connection reset') =>
  nextDownload(() => Promise.reject(new Error(words)));
