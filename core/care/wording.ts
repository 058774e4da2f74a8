import { dayOf, millisecondsBetween, plusDays, type Instant } from '../calendar/days';
import { durationText, listText, type DateWords } from '../calendar/wording';
import type { CareEntry } from '../records/logs';
import type { UnitSystem } from '../records/personal';
import { measurementText } from '../units/wording';
import { kindAddedBy, topicStoppedBy, type CareRequest } from './actions';
import { hasNoLength, isRunning, isTimed, topicOf } from './timers';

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
export function careTypeOf({
  kind,
  feedType,
  diaper,
}: Pick<CareEntry, 'kind' | 'feedType' | 'diaper'>): CareType {
  if (kind === 'feed') return feedType ?? kind;
  if (kind === 'diaper') return diaper ?? kind;
  return kind;
}

const withDetail = (text: string, detail: string) => (detail ? `${text}, ${detail}` : text);

const amountText = ({ ml }: Pick<CareEntry, 'ml'>, units: UnitSystem) =>
  ml ? measurementText('bottleMl', ml, units) : '';

/** "Bottle, 120 ml", "Nap, 50 min" or "Wet diaper". */
export function careTitle(entry: CareEntry, units: UnitSystem): string {
  const { title } = NAMES[careTypeOf(entry)];
  if (!isTimed(entry)) return withDetail(title, amountText(entry, units));
  if (hasNoLength(entry)) return title;
  const { start, end } = entry;
  return withDetail(title, end ? durationText(millisecondsBetween(start, end)) : 'still going');
}

/** "Bottle, 120 ml", "Nap, started" or "End of feed". */
export function actionTitle(
  request: Pick<CareRequest, 'action' | 'ml'>,
  units: UnitSystem,
): string {
  const added = kindAddedBy(request.action);
  if (!added) return `End of ${topicStoppedBy(request.action)}`;
  const { title } = NAMES[careTypeOf(added)];
  return withDetail(title, isTimed(added) ? 'started' : amountText(request, units));
}

/** Confirms an entry that was just added or stopped, and whose it is if given a name. */
export function loggedText(entry: CareEntry, units: UnitSystem, name?: string): string {
  const whose = name ? ` for ${name}` : '';
  return isRunning(entry)
    ? `Timer started${whose}: ${NAMES[careTypeOf(entry)].title}`
    : `Saved${whose}: ${careTitle(entry, units)}`;
}

const TOPIC_WORDS = { feed: 'feeds', diaper: 'diapers', sleep: 'sleep' };

/** "Feeds, diapers and sleep": what a day holds, and never how much of it. */
export function careKindsText(kinds: readonly CareEntry['kind'][]): string {
  const text = listText([...new Set(kinds.map((kind) => TOPIC_WORDS[topicOf({ kind })]))]);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Fed 02:10, left", "Asleep since 19:40" or "Woke yesterday 16:05". */
export function statusText(
  entry: CareEntry,
  units: UnitSystem,
  now: Instant,
  dateWords: DateWords,
): string {
  const start = whenText(entry.start, now, dateWords);
  const detail = amountText(entry, units) || NAMES[careTypeOf(entry)].brief;
  switch (entry.kind) {
    case 'feed':
      return withDetail(isRunning(entry) ? `Feeding since ${start}` : `Fed ${start}`, detail);
    case 'diaper':
      return withDetail(`Changed ${start}`, detail);
    default:
      if (hasNoLength(entry)) return `Slept ${start}`;
      return entry.end ? `Woke ${whenText(entry.end, now, dateWords)}` : `Asleep since ${start}`;
  }
}

/** At one in the morning, "23:40" needs no "yesterday". */
const SAME_NIGHT_MS = 12 * 60 * 60_000;

function whenText(instant: Instant, now: Instant, dateWords: DateWords): string {
  const [day, today, time] = [dayOf(instant), dayOf(now), dateWords.time(instant)];
  if (day === today || Math.abs(millisecondsBetween(instant, now)) < SAME_NIGHT_MS) return time;
  return `${day === plusDays(today, -1) ? 'yesterday' : dateWords.friendlyDate(day, today)} ${time}`;
}
