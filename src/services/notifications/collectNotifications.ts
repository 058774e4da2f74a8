import type { CollectReply, PushMessage } from '@plumlet/core/api/notifications';

import type { Api } from '../api/client';
import type { LocalNotification, Notifications } from '../device/notifications';

/** Shows what the server has been holding for this phone. */
export async function collectNotifications(api: Api, notifications: Notifications) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { data } = await api.post<CollectReply>('/notifications/collect', { timeZone });
  for (const message of data.messages) await notifications.show(toNotification(message));
}

/** A lock screen shows these words to anyone, so they give no name, title or stage. */
const toNotification = ({ memoryIds }: PushMessage): LocalNotification => ({
  memoryIds,
  title: memoryIds.length === 1 ? 'A special moment' : `${memoryIds.length} special moments`,
  body: 'Something new has come up in your garden.',
});
