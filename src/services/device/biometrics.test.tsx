import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';
import { isBehindSystemScreen } from './systemScreens';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

it.each([
  [{ success: true }, 'confirmed'],
  [{ success: false, error: 'user_cancel' }, 'notConfirmed'],
  [{ success: false, error: 'lockout' }, 'notConfirmed'],
  [{ success: false, error: 'not_available' }, 'notConfirmed'],
  [{ success: false, error: 'not_enrolled' }, 'noPasscode'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
])('reads %j as %s', async (result, verdict) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.confirmOwner('Open')).toBe(verdict);
});

it('counts its prompt as a system screen only on Android', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  const prompt = biometrics.confirmOwner('Open');

  expect(isBehindSystemScreen()).toBe(Platform.OS === 'android');
  await prompt;
});

it('stops counting a prompt that has failed as a system screen', async () => {
  authenticateAsync.mockRejectedValue(new Error('No activity'));

  await biometrics.confirmOwner('Open').catch(() => {});

  expect(isBehindSystemScreen()).toBe(false);
});
