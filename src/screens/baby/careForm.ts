import {
  dayOf,
  instantAt,
  now,
  plusDays,
  timeOf,
  type Day,
  type Instant,
} from '@plumlet/core/calendar/days';
import { overnightEnd, pickedEnd } from '@plumlet/core/calendar/pickedTimes';
import { isRunning, isTimed, topicOf } from '@plumlet/core/care/timers';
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
import { lazy, mixed } from 'yup';

/** Holds an answer for every kind, so that looking at another kind loses nothing. */
export interface CareValues {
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
export function careValues(entry: CareEntry | undefined, day: Day, units: UnitSystem): CareValues {
  const start = entry?.start ?? instantAt(day, timeOf(now()));
  const isStillGoing = entry !== undefined && isRunning(entry);
  return {
    kind: entry?.kind ?? 'feed',
    feedType: entry?.feedType ?? 'bottle',
    diaper: entry?.diaper ?? 'wet',
    amount: measurementInput('bottleMl', entry?.ml, units),
    start,
    end: entry?.end ?? (isStillGoing ? now() : start),
    isStillGoing,
    note: entry?.note ?? '',
    private: entry?.private ?? false,
  };
}

export const isBottle = ({ kind, feedType }: CareValues) =>
  kind === 'feed' && feedType === 'bottle';

export const hasEnd = (values: CareValues) => isTimed(values) && !values.isStillGoing;

/** A bedtime that is still to come means yesterday's. An end that nobody chose follows the start. */
export function withStart(values: CareValues, picked: Instant): CareValues {
  const isStillToCome = dayOf(picked) === dayOf(values.start) && Date.parse(picked) > Date.now();
  const start =
    isStillToCome && topicOf(values) === 'sleep'
      ? instantAt(plusDays(dayOf(picked), -1), timeOf(picked))
      : picked;
  return {
    ...values,
    start,
    end: values.end === values.start ? start : pickedEnd(start, values.end),
  };
}

export function withEnd(values: CareValues, picked: Instant): CareValues {
  const endOf = values.kind === 'sleep' ? overnightEnd : pickedEnd;
  return { ...values, end: endOf(values.start, picked) };
}

export const careEntryFrom = (values: CareValues): CareEntry => ({
  kind: values.kind,
  feedType: values.kind === 'feed' ? values.feedType : null,
  diaper: values.kind === 'diaper' ? values.diaper : null,
  ml: isBottle(values) ? storedValue(values.amount) : null,
  start: values.start,
  end: hasEnd(values) ? values.end : null,
  note: values.note.trim(),
  private: values.private,
});

/** Checks only the fields that are in view. */
export function careSchema(entry: CareEntry | undefined) {
  // A stored time may lie ahead of this phone's clock, and that mustn't block other changes.
  const timeRule = (time: unknown) =>
    time === entry?.start || time === entry?.end ? instant() : pastInstant();
  return careEntrySchema.pick(['note']).shape({
    amount: lazy((_, { parent }) => (isBottle(parent as CareValues) ? measurement() : mixed())),
    start: lazy(timeRule),
    end: lazy((end, { parent }) =>
      hasEnd(parent as CareValues) ? endInstant().concat(timeRule(end)) : mixed(),
    ),
  });
}
