import { File } from 'expo-file-system';

import { packing } from './packing';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: () => {} })),
  File: jest.fn(),
}));

it('closes the file and fails when the phone is full', async () => {
  const handle = {
    close: jest.fn(),
    writeBytes() {
      throw new Error('No space left');
    },
  };
  File.mockImplementation(() => ({ create: () => {}, open: () => handle }));

  const writing = packing.write('export.zip', async (append) => append(new Uint8Array(1)));

  await expect(writing).rejects.toThrow('No space left');
  expect(handle.close).toHaveBeenCalled();
});
