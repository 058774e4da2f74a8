import { File } from 'expo-file-system';

export const A_DOWNLOAD = {
  url: 'https://plumlet.example/file',
  headers: { Authorization: 'Bearer token' },
  check: () => {},
};

/** As on Android, the next download leaves what it got before it failed. */
export function breakNextDownload() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
    file.write('the first half');
    throw new Error('Connection reset');
  });
}
