import type { Notifications } from '../device/notifications';
import { collectNotifications } from '../notifications/collectNotifications';
import type { Session } from './Session';

/** Collects notifications and backs up while the app is closed. The system may cut it short. */
export async function workInBackground(session: Session, notifications: Notifications) {
  await session.hold();
  try {
    const { account } = session;
    if (!account) return;
    // The backup comes second since it can be long, and runs even if a notification fails.
    await collectNotifications(account, notifications).finally(() => account.sync.backUp());
  } finally {
    await session.release();
  }
}
