import type { PushMessage } from '@plumlet/core/api/notifications';

import type { PushGateway } from '../../server/pushGateway/PushGateway';

/** Records what the server sends, and delivers none of it. */
export class RecordingPushGateway implements PushGateway {
  readonly tokens = new Set<string>();
  /** Sending to these users is recorded, and then fails. */
  readonly unreachable = new Set<string>();
  private readonly sent = new Map<string, PushMessage[]>();

  async register(token: string) {
    this.tokens.add(token);
  }

  async send(userId: string, message: PushMessage) {
    this.sent.set(userId, [...this.sentTo(userId), message]);
    if (this.unreachable.has(userId)) throw new Error('The message could not be delivered');
  }

  sentTo(userId: string): PushMessage[] {
    return this.sent.get(userId) ?? [];
  }
}
