export const NOTIFICATIONS_PER_DAY = 3;

/** One notification, about one special moment or a batch of them. It holds none of their content. */
export interface PushMessage {
  memoryIds: string[];
}

export interface CollectRequest {
  timeZone?: string;
  /** The `ids` of the last reply that arrived. With no list, each message is sent only once. */
  receivedIds?: string[];
}

export interface CollectReply {
  /** Of the outbox's rows that these messages were made from. */
  ids: string[];
  messages: PushMessage[];
}
