import { RESET_CODE_MINUTES } from '@plumlet/core/api/passwords';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Secrets } from '../device/secrets';
import { Observable } from '../Observable';

const SECRET_NAME = 'awaited-reset-code';

export interface AwaitedCode {
  email: string;
  resetId: string;
  askedAt: number;
}

export const mayStillWork = ({ askedAt }: AwaitedCode) =>
  Date.now() - askedAt < minutesToMilliseconds(RESET_CODE_MINUTES);

/** Keeps the id that a reset code goes with, since a parent leaves the app to read their mail. */
export class ResetCodes {
  readonly awaited = new Observable<AwaitedCode | null>(null);

  constructor(private readonly secrets: Secrets) {}

  async load() {
    const saved = await this.secrets.get(SECRET_NAME);
    this.awaited.set(saved ? (JSON.parse(saved) as AwaitedCode) : null);
  }

  async remember(asked: Omit<AwaitedCode, 'askedAt'>) {
    const awaited = { ...asked, askedAt: Date.now() };
    await this.secrets.set(SECRET_NAME, JSON.stringify(awaited));
    this.awaited.set(awaited);
  }

  async forget() {
    await this.secrets.remove(SECRET_NAME);
    this.awaited.set(null);
  }
}
