import type { AppStateStatus } from 'react-native';

import { Observable } from '../Observable';
import { Problem } from '../problemText';
import type { Services } from '../Services';

// Kept beside the session. That outlasts a reinstall on iOS, so the lock must too.
const SECRET_NAME = 'app-lock';

// From a picker, a parent can switch to another app and put the phone down.
const MAX_BEHIND_SYSTEM_SCREEN_MS = 2 * 60_000;

/** `covered` hides the journal for a moment, and lifts without asking. */
export type LockState = 'unknown' | 'off' | 'open' | 'covered' | 'locked';

/** Whether the journal may be on screen. The lock belongs to one phone. */
export class AppLock {
  readonly state = new Observable<LockState>('unknown');
  private hasAsked = false;
  private coveredAt: number | null = null;

  constructor(private readonly services: Pick<Services, 'secrets' | 'biometrics'>) {}

  async load() {
    const isOn = await this.services.secrets.get(SECRET_NAME).then(Boolean, () => true);
    this.state.set(isOn ? 'locked' : 'off');
  }

  async turnOn() {
    const result = await this.services.biometrics.confirmOwner('Turn on app lock');
    if (result === 'notConfirmed') return;
    if (result === 'noPasscode') {
      throw new Problem('App lock uses your phone’s own screen lock. Set one up, then try again.');
    }
    await this.services.secrets.set(SECRET_NAME, 'on');
    this.state.set('open');
  }

  async turnOff() {
    if (!(await this.authenticate('Turn off app lock'))) return;
    await this.services.secrets.remove(SECRET_NAME);
    this.state.set('off');
  }

  async unlock() {
    this.hasAsked = true;
    const isOwner = await this.authenticate('Open your journal');
    // Leaving the app while the phone was still deciding voids the answer.
    if (isOwner && this.hasAsked) this.state.set('open');
  }

  /** A system screen is a picker or a dialog that the app opened itself. */
  async onAppState(appState: AppStateStatus, isBehindSystemScreen = false) {
    const state = this.state.get();
    if (state === 'unknown' || state === 'off') return;
    if (appState === 'background' && !isBehindSystemScreen) return this.lock();
    if (appState !== 'background' && appState !== 'inactive') return this.onForeground();
    if (state === 'locked') return;
    this.state.set('covered');
    if (appState === 'background') this.coveredAt = Date.now();
  }

  private lock() {
    this.hasAsked = false;
    this.state.set('locked');
  }

  private async onForeground() {
    const awayMs = Math.abs(Date.now() - (this.coveredAt ?? Date.now()));
    this.coveredAt = null;
    if (awayMs > MAX_BEHIND_SYSTEM_SCREEN_MS) this.lock();

    if (this.state.get() === 'covered') this.state.set('open');
    // Closing the system's prompt counts as coming back, so asking each time would never end.
    if (this.state.get() === 'locked' && !this.hasAsked) await this.unlock();
  }

  /** Only its owner can remove a phone's passcode, and doing so mustn't lock them out. */
  private authenticate(reason: string): Promise<boolean> {
    return this.services.biometrics.confirmOwner(reason).then(
      (result) => result !== 'notConfirmed',
      () => false,
    );
  }
}
