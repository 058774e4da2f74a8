import * as System from 'expo-notifications';

import { notifications } from './notifications';

// It has no way to get a push token, so an adapter that asked for one would throw.
jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { memoryIds: ['first'] } } } } };
  return {
    AndroidImportance: { LOW: 'low' },
    PermissionStatus: { GRANTED: 'granted' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

it.each([
  [{ status: 'granted', granted: true }, true],
  [{ status: 'denied', granted: false }, false],
  [{ status: 'denied', granted: true }, false],
])('takes the answer %j as allowed: %s', async (answer, isAllowed) => {
  System.requestPermissionsAsync.mockResolvedValue(answer);

  expect(await notifications.askPermission()).toBe(isAllowed);
});

it('shows a notification without a sound', async () => {
  await notifications.show({ title: 'A special moment', body: '', memoryIds: ['first'] });

  const [channelId, channel] = System.setNotificationChannelAsync.mock.lastCall;
  expect(channel.importance).toBe('low');
  expect(System.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { sound: false }, trigger: { channelId } },
  ]);
});

it('tells of the tap that launched the app once', () => {
  const listener = jest.fn();

  notifications.onTap(listener)();
  notifications.onTap(listener)();

  expect(listener.mock.calls).toEqual([[{ memoryIds: ['first'] }]]);
});
