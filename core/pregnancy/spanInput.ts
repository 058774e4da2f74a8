import { object, string } from 'yup';

import { millisecondsBetween, toInstant, type Instant } from '../calendar/days';
import { pastInstant } from '../family/dateRules';
import { RANGES } from '../records/fields';

const UNIT_MS = { seconds: 1000, minutes: 60_000 };
const WHOLE_NUMBER = /^\s*\d+\s*$/;

/** A timed span as a form holds it. It has a length, since a time picker can't set seconds. */
export interface SpanInput {
  start: Instant;
  length: string;
  unit: keyof typeof UNIT_MS;
  /** What the timer measured, which `length` shows rounded. */
  measuredMs: number;
}

interface Span {
  start: Instant;
  end?: Instant | null;
}

export function spanInput({ start, end }: Span, unit: SpanInput['unit']): SpanInput {
  const measuredMs = end ? millisecondsBetween(start, end) : 0;
  const length = end ? String(Math.round(measuredMs / UNIT_MS[unit])) : '';
  return { start, length, unit, measuredMs };
}

function endTime({ start, length, unit, measuredMs }: SpanInput): number {
  const isUntouched = Number(length) === Math.round(measuredMs / UNIT_MS[unit]);
  return Date.parse(start) + (isUntouched ? measuredMs : Number(length) * UNIT_MS[unit]);
}

export const storedSpan = (input: SpanInput) => ({
  start: input.start,
  end: toInstant(new Date(endTime(input))),
});

export const spanInputSchema = object({
  start: pastInstant(),
  length: string().test('length', (length = '', { parent, createError }) => {
    if (!WHOLE_NUMBER.test(length)) return createError({ message: 'Enter a whole number' });
    const hasEnded = endTime(parent as SpanInput) <= Date.now();
    return hasEnded || createError({ message: 'That would end at a time that hasn’t come yet' });
  }),
});

export const kickSessionInputSchema = spanInputSchema.shape({
  kicks: string().test(
    'kicks',
    `Enter a whole number from ${RANGES.kicks.text}`,
    (kicks = '') => WHOLE_NUMBER.test(kicks) && Number(kicks) <= RANGES.kicks.max,
  ),
});
