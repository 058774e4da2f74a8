import {
  dayOf,
  instantAt,
  millisecondsBetween,
  now,
  plusDays,
  timeOf,
  type Day,
  type Instant,
} from '@plumlet/core/calendar/days';
import { overnightEnd, pickedEnd } from '@plumlet/core/calendar/pickedTimes';
import { durationText } from '@plumlet/core/calendar/wording';
import { isForgotten, isRunning, isTimed, topicOf } from '@plumlet/core/care/timers';
import { pastInstant } from '@plumlet/core/family/dateRules';
import { endInstant, instant } from '@plumlet/core/records/fields';
import { careEntrySchema, type CareEntry } from '@plumlet/core/records/logs';
import type { UnitSystem } from '@plumlet/core/records/personal';
import {
  measurement,
  measurementInput,
  storedValue,
  type MeasurementInput,
} from '@plumlet/core/units/measurementInput';
import { millisecondsInDay } from 'date-fns/constants';
import { lazy, mixed, type TestContext } from 'yup';

import type { StoredRecord } from '../../services/store/storedRecord';
import { sinceBirth, type BirthDateOf } from './sinceBirth';

/** Holds an answer for every kind, so that looking at another kind loses nothing. */
export interface CareValues {
  childId: string;
  kind: CareEntry['kind'];
  feedType: NonNullable<CareEntry['feedType']>;
  diaper: NonNullable<CareEntry['diaper']>;
  amount: MeasurementInput;
  start: Instant;
  end: Instant;
  isStillGoing: boolean;
  note: string;
  private: boolean;
}

/** A new entry begins on `day`, at the present time of day. */
export function careValues(
  entry: CareEntry | undefined,
  { childId, day, units }: { childId: string; day: Day; units: UnitSystem },
): CareValues {
  const start = entry?.start ?? instantAt(day, timeOf(now()));
  const isStillGoing = entry !== undefined && isRunning(entry);
  return {
    childId,
    kind: entry?.kind ?? 'feed',
    feedType: entry?.feedType ?? 'bottle',
    diaper: entry?.diaper ?? 'wet',
    amount: measurementInput('bottleMl', entry?.ml, units),
    start,
    end: entry?.end ?? (isStillGoing && !isForgotten(entry, now()) ? now() : start),
    isStillGoing,
    note: entry?.note ?? '',
    private: entry?.private ?? false,
  };
}

export const isBottle = ({ kind, feedType }: CareValues) =>
  kind === 'feed' && feedType === 'bottle';

export const hasEnd = (values: CareValues) => isTimed(values) && !values.isStillGoing;

type Span = Pick<CareValues, 'kind' | 'start' | 'end'>;

const dayBefore = (time: Instant) => instantAt(plusDays(dayOf(time), -1), timeOf(time));

/** An end earlier on the clock than the start is on the next day, if that gives a likely length. */
export function likelyEnd({ kind, start, end }: Span): Instant {
  const nextDay = overnightEnd(start, end);
  return isForgotten({ kind, start }, nextDay) ? pickedEnd(start, end) : nextDay;
}

/** A bedtime that is still to come means yesterday's. An end that nobody chose follows the start. */
export function withStart(values: CareValues, picked: Instant): CareValues {
  const isSameDay = dayOf(picked) === dayOf(values.start);
  const isStillToCome = isSameDay && Date.parse(picked) > Date.now();
  const start = isStillToCome && topicOf(values) === 'sleep' ? dayBefore(picked) : picked;
  if (values.end === values.start) return { ...values, start, end: start };
  const end = isSameDay ? likelyEnd({ ...values, start }) : pickedEnd(start, values.end);
  return { ...values, start, end };
}

/** A sleep that ended this morning began last night, even if it is added after tonight's bedtime. */
export function withEnd(values: CareValues, picked: Instant): CareValues {
  const { kind, start } = values;
  if (dayOf(picked) !== dayOf(values.end)) return { ...values, end: pickedEnd(start, picked) };

  const end = likelyEnd({ kind, start, end: picked });
  const isEarlierThatDay = dayOf(end) === dayOf(start) && millisecondsBetween(start, end) < 0;
  const lastNight = { ...values, start: dayBefore(start), end };
  const isLastNight = kind === 'sleep' && isEarlierThatDay && !isForgotten(lastNight, end);
  return isLastNight ? lastNight : { ...values, end };
}

export const careEntryFrom = (values: CareValues): CareEntry => ({
  childId: values.childId,
  kind: values.kind,
  feedType: values.kind === 'feed' ? values.feedType : null,
  diaper: values.kind === 'diaper' ? values.diaper : null,
  ml: isBottle(values) ? storedValue(values.amount) : null,
  start: values.start,
  end: hasEnd(values) ? values.end : null,
  note: values.note.trim(),
  private: values.private,
});

export function lengthHint({ start, end }: Pick<CareValues, 'start' | 'end'>) {
  const length = millisecondsBetween(start, end);
  return length > 0 ? `${durationText(length)} in all` : undefined;
}

/** A rule for a form's `end`. */
export const WITHIN_A_DAY = {
  name: 'within-a-day',
  message: 'That is a day or more after the start',
  test: (end: string | null | undefined, { parent }: TestContext) =>
    !end || millisecondsBetween((parent as CareValues).start, end) < millisecondsInDay,
};

/**
 * Checks only the fields that are in view. Stored times may break a rule, as when they lie ahead of
 * this phone's clock, and that mustn't block other changes.
 */
export function careSchema(entry: StoredRecord<'careEntry'> | null, birthDateOf: BirthDateOf) {
  const { start: storedStart, end: storedEnd } = entry?.data ?? {};
  const timeRule = (time: Instant) =>
    time === storedStart || time === storedEnd ? instant().required() : pastInstant();

  function startRule({ childId, start }: CareValues) {
    const isStored = start === storedStart && childId === entry?.childId;
    return isStored ? mixed() : timeRule(start).test(sinceBirth(birthDateOf));
  }

  function endRule(values: CareValues) {
    const isStored = values.start === storedStart && values.end === storedEnd;
    if (isStored || !hasEnd(values)) return mixed();
    return endInstant().concat(timeRule(values.end)).test(WITHIN_A_DAY);
  }

  return careEntrySchema.pick(['note']).shape({
    amount: lazy((_, { parent }) => (isBottle(parent as CareValues) ? measurement() : mixed())),
    start: lazy((_, { parent }) => startRule(parent as CareValues)),
    end: lazy((_, { parent }) => endRule(parent as CareValues)),
  });
}
