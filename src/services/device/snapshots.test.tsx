import { shareAsync } from 'expo-sharing';

import { snapshots } from './snapshots';

const mockFiles = new Map();

jest.useFakeTimers();
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('a picture') }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    write(content, { encoding }) {
      mockFiles.set(this.uri, Buffer.from(content, encoding).toString());
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => snapshots.share({}, 'First bath.jpg'));

it('shares the picture that was captured', () => {
  expect(mockFiles.get(shareAsync.mock.lastCall[0])).toBe('a picture');
});

it('writes it only in the folder that signing out clears', () => {
  expect([...mockFiles.keys()]).toEqual([expect.stringMatching(/^cache\/outbox\/.*bath\.jpg$/)]);
});
