import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on while another part of the app still needs it', () => {
  const held = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => held.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => held.delete(tag));
  const letGo = keepAwake();
  keepAwake();

  letGo();

  expect(held.size).toBe(1);
});
