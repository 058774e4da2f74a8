export const NOTIFICATIONS_PER_DAY = 3;

/** One notification, about one special moment or a batch of them. It holds none of their content. */
export interface PushMessage {
  memoryIds: string[];
}

export interface CollectReply {
  messages: PushMessage[];
}
