import type { PushMessage } from '@plumlet/core/api/notifications';

/** How a message reaches a user's phones. */
export interface PushGateway {
  /** `token` names one signed-in phone: its session's hash, in hexadecimal. Safe to repeat. */
  register: (token: string) => Promise<void>;
  send: (userId: string, message: PushMessage) => Promise<void>;
}
