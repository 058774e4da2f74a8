import type { Credentials, Registration, SessionReply } from '@plumlet/core/api/account';

import { createApi, type Api } from '../api/client';
import { Observable } from '../Observable';
import type { StorageServices } from '../Services';
import { openAccount, type Account, type SavedSession } from './account';

const SECRET_NAME = 'session';

export type SessionState =
  | { status: 'opening' }
  | { status: 'failed' }
  | { status: 'signedOut'; wasExpired: boolean }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this phone. Signing out, by choice or not, deletes none of their journal. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'opening' });
  /** For the calls that need no account. */
  readonly api: Api;

  constructor(private readonly services: StorageServices) {
    this.api = createApi(services);
  }

  /** Opens the account that was signed in last, without asking the server. */
  async resume() {
    try {
      const saved = await this.services.secrets.get(SECRET_NAME);
      if (saved) await this.open(JSON.parse(saved) as SavedSession);
      else this.state.set({ status: 'signedOut', wasExpired: false });
    } catch {
      this.state.set({ status: 'failed' });
    }
  }

  async register(registration: Registration) {
    return this.begin((await this.api.post<SessionReply>('/auth/register', registration)).data);
  }

  async signIn(credentials: Credentials) {
    return this.begin((await this.api.post<SessionReply>('/auth/login', credentials)).data);
  }

  async begin({ token, user }: SessionReply) {
    const saved = { token, userId: user.id };
    await this.services.secrets.set(SECRET_NAME, JSON.stringify(saved));
    return this.open(saved);
  }

  async signOut() {
    // Offline the server can't be told, and forgetting the token is enough.
    await this.account?.api.post('/auth/logout', {}, { timeout: 5_000 }).catch(() => {});
    await this.end({ wasExpired: false });
  }

  get account(): Account | null {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.account : null;
  }

  private async open(saved: SavedSession) {
    const account: Account = await openAccount(this.services, saved, () => {
      // A slow refusal of an earlier session mustn't end the one that followed it.
      if (this.account === account) void this.end({ wasExpired: true });
    });
    this.state.set({ status: 'signedIn', account });
    return account;
  }

  private async end({ wasExpired }: { wasExpired: boolean }) {
    const { account } = this;
    this.state.set({ status: 'signedOut', wasExpired });
    await Promise.all([this.services.secrets.remove(SECRET_NAME), account?.close()]);
  }
}
