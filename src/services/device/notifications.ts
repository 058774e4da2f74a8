import type { PushMessage } from '@plumlet/core/api/notifications';
import * as System from 'expo-notifications';

import { onSystemScreen } from './systemScreens';

export interface LocalNotification extends PushMessage {
  title: string;
  body: string;
}

/** Local notifications only. Asking for a push token would contact Apple or Google. */
export interface Notifications {
  isAllowed: () => Promise<boolean>;
  /** Resolves with whether they are allowed now. */
  askPermission: () => Promise<boolean>;
  show: (notification: LocalNotification) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops listening. */
  onTap: (listener: (message: PushMessage) => void) => () => void;
}

const CHANNEL_ID = 'special-moments';

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs this before it will ask or show. On iOS it does nothing. */
const ensureChannel = () =>
  System.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Special moments',
    importance: System.AndroidImportance.LOW,
    showBadge: false,
  });

const isGranted = ({ status }: System.NotificationPermissionsStatus) =>
  status === System.PermissionStatus.GRANTED;

export const notifications: Notifications = {
  isAllowed: async () => isGranted(await System.getPermissionsAsync()),

  async askPermission() {
    await ensureChannel();
    return isGranted(
      await onSystemScreen(System.requestPermissionsAsync({ ios: { allowAlert: true } })),
    );
  },

  async show({ title, body, memoryIds }) {
    await ensureChannel();
    await System.scheduleNotificationAsync({
      content: { title, body, sound: false, data: { memoryIds } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => System.dismissAllNotificationsAsync(),

  onTap(listener) {
    function onResponse(response: System.NotificationResponse | null) {
      const memoryIds = response?.notification.request.content.data?.memoryIds;
      if (!Array.isArray(memoryIds)) return;
      System.clearLastNotificationResponse();
      listener({ memoryIds: memoryIds.map(String) });
    }
    const subscription = System.addNotificationResponseReceivedListener(onResponse);
    onResponse(System.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
