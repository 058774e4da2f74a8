import { NOTIFICATIONS_PER_DAY, type PushMessage } from '@plumlet/core/api/notifications';

const BATCH_FROM_HOUR = 8;

interface PlanInput {
  now: Date;
  /** The reader's. */
  timeZone: string;
  /** When each of their recent messages was sent. */
  sentTimes: Date[];
  /** The moments that they haven't been told about, oldest first. */
  waiting: { memoryId: string; notedAt: Date }[];
}

/**
 * What to send now. Each moment gets a message while the reader's day has room. Those left over go
 * as one message the next morning, which counts towards that day.
 */
export function planMessages({ now, timeZone, sentTimes, waiting }: PlanInput): PushMessage[] {
  const days = new Intl.DateTimeFormat('en', { timeZone });
  const isToday = (time: Date) => days.format(time) === days.format(now);
  const hour = Number(now.toLocaleString('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }));

  const leftOver = waiting.filter(({ notedAt }) => !isToday(notedAt));
  const batch = leftOver.length > 0 && hour >= BATCH_FROM_HOUR ? [leftOver] : [];
  const singles = waiting.filter(({ notedAt }) => isToday(notedAt)).map((moment) => [moment]);
  const room = Math.max(0, NOTIFICATIONS_PER_DAY - sentTimes.filter(isToday).length);

  return [...batch, ...singles]
    .slice(0, room)
    .map((moments) => ({ memoryIds: moments.map(({ memoryId }) => memoryId) }));
}
