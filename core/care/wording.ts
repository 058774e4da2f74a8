import {
  dayOf,
  millisecondsBetween,
  plusDays,
  timeOf,
  type Day,
  type Instant,
} from '../calendar/days';
import { durationText, friendlyDate } from '../calendar/wording';
import type { CareEntry } from '../records/logs';
import type { UnitSystem } from '../records/personal';
import { measurementText } from '../units/wording';
import { isRunning, isTimed } from './timers';

const NAMES = {
  feed: { title: 'Feed', brief: '' },
  breastL: { title: 'Left breast', brief: 'left' },
  breastR: { title: 'Right breast', brief: 'right' },
  bottle: { title: 'Bottle', brief: 'bottle' },
  solids: { title: 'Solids', brief: 'solids' },
  diaper: { title: 'Diaper', brief: '' },
  wet: { title: 'Wet diaper', brief: 'wet' },
  dirty: { title: 'Dirty diaper', brief: 'dirty' },
  both: { title: 'Wet and dirty diaper', brief: 'both' },
  sleep: { title: 'Sleep', brief: '' },
  nap: { title: 'Nap', brief: '' },
};

export type CareType = keyof typeof NAMES;

/** The most exact name that an entry has. */
export function careTypeOf({ kind, feedType, diaper }: CareEntry): CareType {
  if (kind === 'feed') return feedType ?? kind;
  if (kind === 'diaper') return diaper ?? kind;
  return kind;
}

const withDetail = (text: string, detail: string) => (detail ? `${text}, ${detail}` : text);

const amountText = ({ ml }: CareEntry, units: UnitSystem) =>
  ml ? measurementText('bottleMl', ml, units) : '';

/** "Bottle, 120 ml", "Nap, 50 min" or "Wet diaper". */
export function careTitle(entry: CareEntry, units: UnitSystem): string {
  const { title } = NAMES[careTypeOf(entry)];
  if (!isTimed(entry)) return withDetail(title, amountText(entry, units));
  const { start, end } = entry;
  return withDetail(title, end ? durationText(millisecondsBetween(start, end)) : 'still going');
}

/** Confirms an entry that was just added or stopped. */
export const loggedText = (entry: CareEntry, units: UnitSystem) =>
  isRunning(entry)
    ? `Timer started: ${NAMES[careTypeOf(entry)].title}`
    : `Saved: ${careTitle(entry, units)}`;

/** "Fed 02:10, left", "Asleep since 19:40" or "Woke yesterday 16:05". */
export function statusText(entry: CareEntry, units: UnitSystem, today: Day): string {
  const start = whenText(entry.start, today);
  const detail = amountText(entry, units) || NAMES[careTypeOf(entry)].brief;
  switch (entry.kind) {
    case 'feed':
      return withDetail(isRunning(entry) ? `Feeding since ${start}` : `Fed ${start}`, detail);
    case 'diaper':
      return withDetail(`Changed ${start}`, detail);
    default:
      return entry.end ? `Woke ${whenText(entry.end, today)}` : `Asleep since ${start}`;
  }
}

function whenText(instant: Instant, today: Day): string {
  const [day, time] = [dayOf(instant), timeOf(instant)];
  if (day === today) return time;
  return `${day === plusDays(today, -1) ? 'yesterday' : friendlyDate(day, today)} ${time}`;
}
