import type { PushMessage } from '@plumlet/core/api/notifications';

import type { BackgroundTask } from '../../src/services/device/backgroundTask';
import type { Notifications } from '../../src/services/device/notifications';

const listeners = new Set<(message: PushMessage) => void>();
const tray = Object.assign(document.createElement('div'), { id: 'notifications' });

/** Shows a notification as a banner over the preview. */
export const notifications: Notifications = {
  isAllowed: async () => true,
  askPermission: async () => true,

  async show({ title, body, memoryIds }) {
    const banner = Object.assign(document.createElement('button'), {
      innerText: `${title}\n${body}`,
    });
    banner.addEventListener('click', () => {
      banner.remove();
      listeners.forEach((listener) => listener({ memoryIds }));
    });
    document.body.append(tray);
    tray.append(banner);
    setTimeout(() => banner.remove(), 10_000);
  },

  dismissAll: async () => tray.replaceChildren(),

  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

/** A closed tab runs nothing. */
export const backgroundTask: BackgroundTask = { schedule: async () => {}, cancel: async () => {} };
