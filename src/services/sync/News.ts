import { LONGEST_WAIT_SECONDS, type NewsMarks } from '@plumlet/core/api/sync';

import type { Api } from '../api/client';
import { Wait } from '../Wait';
import { RetryingLoop } from './RetryingLoop';

type Topic = keyof NewsMarks;

/** For whatever follows the news, in case some never came. */
export const CHECK_ANYWAY_MS = 10 * 60_000;

const TIMEOUT_MS = (LONGEST_WAIT_SECONDS + 15) * 1000;
/** For a network or a proxy that cuts a quiet request off, as many do after 30. */
const SHORT_WAIT_SECONDS = 25;
/** Gathers a burst of changes into few requests. */
const BETWEEN_REQUESTS_MS = 250;

/** Keeps one request open, which the server answers when there is something to fetch. */
export class News {
  private readonly listeners = new Set<{ topic: Topic; listener: () => void }>();
  private readonly loop = new RetryingLoop(
    () => this.waitForNews(),
    () => BETWEEN_REQUESTS_MS,
  );
  private marks: NewsMarks | null = null;
  private seconds = LONGEST_WAIT_SECONDS;
  private stopping = new AbortController();

  constructor(private readonly api: Api) {}

  /** Replaces a request that is open, since its network may have gone. */
  start() {
    this.stopping.abort();
    this.stopping = new AbortController();
    this.seconds = LONGEST_WAIT_SECONDS;
    this.loop.start();
  }

  stop() {
    this.stopping.abort();
    this.loop.stop();
  }

  /** Returns the function that ends it. */
  on(topic: Topic, listener: () => void) {
    const entry = { topic, listener };
    this.listeners.add(entry);
    return () => void this.listeners.delete(entry);
  }

  private async waitForNews() {
    const { signal } = this.stopping;
    const shortWait = new Wait(SHORT_WAIT_SECONDS * 1000);
    try {
      const params = { ...this.marks, seconds: this.seconds };
      const options = { params, timeout: TIMEOUT_MS, signal };
      const { data: marks } = await this.api.get<NewsMarks>('/sync/news', options);
      this.tell((topic) => marks[topic] !== this.marks?.[topic]);
      this.marks = marks;
    } catch (error) {
      if (signal.aborted) return;
      if (shortWait.isOver) this.seconds = SHORT_WAIT_SECONDS;
      // Each then finds out for itself, so a phone that can't hold a request open still syncs.
      this.tell(() => true);
      throw error;
    }
  }

  private tell(hasNews: (topic: Topic) => boolean) {
    for (const { topic, listener } of this.listeners) if (hasNews(topic)) listener();
  }
}
