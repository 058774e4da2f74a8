import { appendFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export class TestNotifications {
  allowed = true;
  shown = [];
  /** The notification whose tap launches the app. */
  launchedBy = null;

  isAllowed = async () => this.allowed;
  askPermission = jest.fn(this.isAllowed);
  show = async (notification) => void this.shown.push(notification);
  dismissAll = async () => void this.shown.splice(0);

  onTap = (listener) => {
    if (this.launchedBy) listener(this.launchedBy);
    return () => {};
  };
}

export const packingIn = (folder) => ({
  read: async (uri, start, length) => (await readFile(uri)).subarray(start, start + length),
  async write(name, fill) {
    const file = path.join(folder, name);
    await writeFile(file, '');
    await fill((bytes) => appendFileSync(file, bytes));
    return file;
  },
});

/** The hardware behind the app lock, notifications and the export. */
export const privacyStandIns = (folder) => ({
  backgroundTask: { schedule: jest.fn(async () => {}), cancel: jest.fn(async () => {}) },
  biometrics: { confirmOwner: jest.fn(async () => 'confirmed') },
  notifications: new TestNotifications(),
  packing: packingIn(folder),
  privacyCover: { turnOn: jest.fn(async () => {}), turnOff: jest.fn(async () => {}) },
});
