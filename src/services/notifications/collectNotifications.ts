import type { CollectReply, CollectRequest, PushMessage } from '@plumlet/core/api/notifications';

import type { LocalNotification, Notifications } from '../device/notifications';
import type { Account } from '../session/account';
import type { Transaction } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';

const lastReceivedIds = new PhoneValue<string[]>('receivedNotificationIds');

/** Shows what the server has been holding for this phone. */
export async function collectNotifications(
  { api, database }: Account,
  notifications: Notifications,
) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const receivedIds = (await lastReceivedIds.read(database)) ?? [];
  const request: CollectRequest = { timeZone, receivedIds };
  const { data } = await api.post<CollectReply>('/notifications/collect', request);
  if (data.ids.length === 0 && receivedIds.length === 0) return;

  const hasNews = await database.write((transaction) => noteReceived(transaction, data.ids));
  if (!hasNews) return;
  for (const message of data.messages) await notifications.show(toNotification(message));
}

/** Whether any is new. The app and its background task can both be sent the same ones. */
async function noteReceived(transaction: Transaction, ids: string[]): Promise<boolean> {
  const known = (await lastReceivedIds.read(transaction)) ?? [];
  await lastReceivedIds.write(transaction, ids);
  return ids.some((id) => !known.includes(id));
}

/** A lock screen shows these words to anyone, so they give no name, title or stage. */
const toNotification = ({ memoryIds }: PushMessage): LocalNotification => ({
  memoryIds,
  title: memoryIds.length === 1 ? 'A special moment' : `${memoryIds.length} special moments`,
  body: 'Something new has come up in your garden.',
});
