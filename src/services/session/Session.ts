import type { Credentials, Registration, SessionReply } from '@plumlet/core/api/account';
import type { CodeRequestReply, PasswordReset } from '@plumlet/core/api/passwords';

import { createApi, type Api } from '../api/client';
import type { Secrets } from '../device/secrets';
import { Observable } from '../Observable';
import { openAccount, type Account, type SavedSession } from './account';
import { AccountsOnPhone, type SessionServices } from './AccountsOnPhone';
import { ResetCodes } from './ResetCodes';

const SECRET_NAME = 'session';

async function readSavedSession(secrets: Secrets): Promise<SavedSession | null> {
  const saved = await secrets.get(SECRET_NAME);
  return saved ? (JSON.parse(saved) as SavedSession) : null;
}

export type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; wasExpired: boolean; wasDeleted?: boolean }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this phone. Signing out, by choice or not, deletes none of their journal. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'opening' });
  /** For the calls that need no account. */
  readonly api: Api;
  readonly resetCodes: ResetCodes;
  private readonly onPhone: AccountsOnPhone;
  /** Closing and wiping take turns, since an open database can't be deleted. */
  private tidying = Promise.resolve();
  private resuming = Promise.resolve();
  private holderCount = 0;
  /** This phone is ending its own session. Sync may hear of that first, and it is no expiry. */
  private isLeaving = false;

  constructor(private readonly services: SessionServices) {
    this.api = createApi(services);
    this.onPhone = new AccountsOnPhone(services, this.api);
    this.resetCodes = new ResetCodes(services.secrets);
  }

  /**
   * Keeps the account open until `release`. The screens and the background task share it, since a
   * second sync on one database could store an older reply over a newer one.
   */
  hold(): Promise<void> {
    if (this.holderCount === 0) this.resuming = this.resume();
    this.holderCount += 1;
    return this.resuming;
  }

  async release() {
    await this.resuming;
    this.holderCount -= 1;
    if (this.holderCount > 0) return;
    const { account } = this;
    this.state.set({ status: 'opening' });
    await account?.close();
  }

  /** Opens the account that was signed in last, without asking the server. */
  async resume() {
    try {
      await this.resetCodes.load();
      const saved = await readSavedSession(this.services.secrets);
      if (saved) await this.open(saved);
      else this.state.set({ status: 'signedOut', wasExpired: false });
      void this.wipeDeletedAccounts();
      this.clearOldLeftovers();
    } catch (error) {
      this.state.set({ status: 'failed', error });
    }
  }

  async register(registration: Registration) {
    return this.begin(await this.postAsPhone<SessionReply>('/auth/register', registration));
  }

  /** For an address that another account has taken and never confirmed. */
  async askForSignUpCode(email: string) {
    await this.postAsPhone('/auth/sign-up-code', { email });
  }

  async signIn(credentials: Credentials) {
    return this.begin(await this.postAsPhone<SessionReply>('/auth/login', credentials));
  }

  async askForResetCode(email: string) {
    const { resetId } = this.account
      ? (await this.account.api.post<CodeRequestReply>('/account/reset-code')).data
      : await this.postAsPhone<CodeRequestReply>('/auth/reset-code', { email });
    await this.resetCodes.remember({ email: email.trim(), resetId });
  }

  /** Signs in, or stays signed in. */
  async resetPassword(typed: Pick<PasswordReset, 'code' | 'newPassword'>) {
    const reset = { ...typed, resetId: this.resetCodes.awaited.get()?.resetId };
    if (!this.account)
      return this.begin(await this.postAsPhone<SessionReply>('/auth/reset', reset));
    await this.account.api.post('/account/reset', reset);
    await this.resetCodes.forget();
  }

  async begin({ token, user }: SessionReply) {
    const saved = { token, userId: user.id };
    await this.onPhone.add(user.id);
    await this.resetCodes.forget();
    await this.services.secrets.set(SECRET_NAME, JSON.stringify(saved));
    return this.open(saved);
  }

  async signOut() {
    const phoneKey = await this.onPhone.phoneKey();
    this.isLeaving = true;
    // Offline the server can't be told, and forgetting the token is enough.
    await this.account?.api.post('/auth/logout', { phoneKey }, { timeout: 5_000 }).catch(() => {});
    await this.end({ wasExpired: false });
  }

  /** Deletes the account on the server, and then all that this phone has of it. */
  async deleteAccount(password: string) {
    if (!this.account) return;
    const { api, userId } = this.account;
    this.isLeaving = true;
    await api.delete('/account', { data: { password } }).catch(async (error: unknown) => {
      // It may be only the reply that was lost.
      if (await this.onPhone.isDeleted(userId)) return;
      this.isLeaving = false;
      throw error;
    });
    await this.end({ wasExpired: false, wasDeleted: true });
    await this.wipeDeletedAccounts(userId);
  }

  /** Wipes the signed-out accounts that were deleted, here or elsewhere. Every launch tries again. */
  wipeDeletedAccounts(knownId?: string): Promise<void> {
    const wipeAll = async () => {
      for (const userId of await this.onPhone.ids()) {
        if (userId === this.account?.userId) continue;
        if (userId !== knownId && !(await this.onPhone.isDeleted(userId))) continue;
        await this.onPhone.wipe(userId);
        if (!this.account)
          this.state.set({ status: 'signedOut', wasExpired: false, wasDeleted: true });
      }
    };
    this.tidying = this.tidying.then(wipeAll).catch(console.warn);
    return this.tidying;
  }

  get account(): Account | null {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.account : null;
  }

  private clearOldLeftovers() {
    const { account } = this;
    if (!account) return;
    const clearing = this.onPhone.clearOldLeftovers(account.userId, account.database);
    this.tidying = Promise.all([this.tidying, clearing.catch(console.warn)]).then(() => {});
  }

  private async postAsPhone<Reply>(route: string, body: object): Promise<Reply> {
    const phoneKey = await this.onPhone.phoneKey();
    return (await this.api.post<Reply>(route, { ...body, phoneKey })).data;
  }

  private async open(saved: SavedSession) {
    const account: Account = await openAccount(this.services, saved, () => {
      // A slow refusal of an earlier session mustn't end the one that followed it.
      if (this.account !== account || this.isLeaving) return;
      void this.end({ wasExpired: true });
      void this.wipeDeletedAccounts();
    });
    this.state.set({ status: 'signedIn', account });
    return account;
  }

  private async end(how: { wasExpired: boolean; wasDeleted?: boolean }) {
    const { account } = this;
    this.isLeaving = false;
    this.state.set({ status: 'signedOut', ...how });
    const closing = Promise.all([this.services.secrets.remove(SECRET_NAME), account?.close()]);
    this.tidying = Promise.allSettled([this.tidying, closing]).then(() => {});
    await closing;
  }
}
