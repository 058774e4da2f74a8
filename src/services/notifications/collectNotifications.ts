import type { CollectReply, PushMessage } from '@plumlet/core/api/notifications';

import { createApi, type Api } from '../api/client';
import type { LocalNotification, Notifications } from '../device/notifications';
import type { Services } from '../Services';
import { readSavedSession } from '../session/Session';

/** Shows what the server has been holding for this phone. */
export async function collectNotifications(api: Api, notifications: Notifications) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { data } = await api.post<CollectReply>('/notifications/collect', { timeZone });
  for (const message of data.messages) await notifications.show(worded(message));
}

/** Opens no database, so it can't get in the way of the app itself. */
export async function collectInBackground(
  services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'notifications' | 'secrets'>,
) {
  const saved = await readSavedSession(services.secrets);
  if (!saved) return;
  const api = createApi(services, { token: saved.token, onSignedOut: () => {} });
  await collectNotifications(api, services.notifications);
}

/** A lock screen shows these words to anyone, so they give no name, title or stage. */
const worded = ({ memoryIds }: PushMessage): LocalNotification => ({
  memoryIds,
  title: memoryIds.length === 1 ? 'A special moment' : `${memoryIds.length} special moments`,
  body: 'Something new has come up in your garden.',
});
