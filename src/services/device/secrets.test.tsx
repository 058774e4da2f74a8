import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this phone, after its first unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('keeps a secret on this phone alone, where background work can read it', async () => {
  await secrets.set('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this phone, after its first unlock',
  });
});

it('doesn’t take a locked keychain for a missing secret', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(secrets.get('session')).rejects.toThrow('not allowed');
});

it('fails when the system won’t store a secret', async () => {
  setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));

  await expect(secrets.set('session', 'token')).rejects.toThrow('Could not encrypt');
});
