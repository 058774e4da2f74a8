import type { Notifications } from '../device/notifications';
import type { FamilyProfile } from '../journal/familyProfile';
import type { Database } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';

// Android reports "denied" before it has ever asked, so the app has to remember.
const hasAsked = new PhoneValue<boolean>('hasAskedForNotifications');

/** Whether there is a partner to hear from, and the user wants to. */
export const expectsNotifications = ({ family, settings }: FamilyProfile) =>
  family?.members.length === 2 && settings.notifications !== false;

export async function askPermissionOnce(database: Database, notifications: Notifications) {
  if (await hasAsked.read(database)) return;
  await database.write((transaction) => hasAsked.write(transaction, true));
  await notifications.askPermission();
}
