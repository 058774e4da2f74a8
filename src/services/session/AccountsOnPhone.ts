import type { Api } from '../api/client';
import type { IsSpared, Leftovers } from '../device/leftovers';
import type { Microphone } from '../device/microphone';
import type { Sharing } from '../device/sharing';
import type { StorageServices } from '../device/StorageServices';
import type { VoiceInbox } from '../device/voiceInbox';
import { urisInKeptReviews } from '../photos/KeptReview';
import type { Queryable } from '../store/Database';
import { openDatabase, removeDatabase } from '../store/openDatabase';
import { readTakeNotes } from '../voice/Takes';

const ACCOUNT_IDS = 'account-ids';
const PHONE_KEY = 'phone-key';
// A newer file may be in use, or be what was picked while Android had killed the app.
const LEFT_OVER_AFTER_MS = 24 * 60 * 60_000;

/** A session without screens has only the storage services. */
export type SessionServices = StorageServices & {
  leftovers?: Leftovers;
  microphone?: Microphone;
  sharing?: Sharing;
  voiceInbox?: VoiceInbox;
};

/** The accounts that have a journal on this phone, signed in or not. */
export class AccountsOnPhone {
  constructor(
    private readonly services: SessionServices,
    private readonly api: Api,
  ) {}

  async ids(): Promise<string[]> {
    return JSON.parse((await this.services.secrets.get(ACCOUNT_IDS)) ?? '[]') as string[];
  }

  async add(userId: string) {
    const ids = await this.ids();
    if (!ids.includes(userId)) await this.setIds([...ids, userId]);
  }

  /** The secret by which the server knows this phone, even once it has signed out. */
  async phoneKey(): Promise<string> {
    const { secrets, newId } = this.services;
    const saved = await secrets.get(PHONE_KEY);
    if (saved) return saved;
    const key = newId();
    await secrets.set(PHONE_KEY, key);
    return key;
  }

  /** True only when the server says so explicitly. */
  async isDeleted(userId: string): Promise<boolean> {
    const asking = this.api.get<{ isDeleted?: boolean }>(`/deleted-accounts/${userId}`);
    return asking.then(
      ({ data }) => data.isDeleted === true,
      () => false,
    );
  }

  /** The account stays listed until the end, so a wipe that is cut short runs again. */
  async wipe(userId: string) {
    await this.services.mediaFolderOf(userId).removeAll();
    await this.services.sharing?.clear();
    await this.services.leftovers?.clearCaches();
    await this.removeSpokenNotes(userId);
    // A database that can't be read must still go.
    await this.removeTakes(userId).catch(console.warn);
    if (await this.isAlone(userId)) await this.services.leftovers?.clearTakes();
    await removeDatabase(this.services, userId);
    await this.setIds((await this.ids()).filter((id) => id !== userId));
  }

  /** Deletes the old files in the libraries' folders that the signed-in account has no use for. */
  async clearOldLeftovers(userId: string, database: Queryable) {
    const { leftovers } = this.services;
    if (!leftovers) return;
    const takes = (await readTakeNotes(database)).map(({ name }) => name);
    const needed = [...takes, ...(await urisInKeptReviews(database))];
    const neededNames = new Set(needed.map((path) => path.split('/').at(-1)));
    const isSpared: IsSpared = (name, changedAtMs) =>
      neededNames.has(name) || changedAtMs > Date.now() - LEFT_OVER_AFTER_MS;

    await leftovers.clearCaches(isSpared);
    // Another account's take may be the only copy.
    if (await this.isAlone(userId)) await leftovers.clearTakes(isSpared);
  }

  private async isAlone(userId: string) {
    return (await this.ids()).every((id) => id === userId);
  }

  /** Every account records into one folder, and only its database says which takes are its own. */
  private async removeTakes(userId: string) {
    const database = await openDatabase(this.services, userId);
    const notes = await readTakeNotes(database).finally(() => database.close());
    for (const { name } of notes) await this.services.microphone?.takeFiles.remove(name);
  }

  private async removeSpokenNotes(userId: string) {
    const { voiceInbox } = this.services;
    for (const { name, content } of (await voiceInbox?.notes()) ?? []) {
      if ((content as { userId?: string } | null)?.userId === userId)
        await voiceInbox?.remove(name);
    }
  }

  private setIds(ids: string[]) {
    return this.services.secrets.set(ACCOUNT_IDS, JSON.stringify(ids));
  }
}
