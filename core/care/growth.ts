import type { Day } from '../calendar/days';
import type { GrowthEntry } from '../records/logs';
import type { UnitSystem } from '../records/personal';
import { measurementText } from '../units/wording';

export const GROWTH_MEASURES = [
  { field: 'weightG', measure: 'babyWeightG', label: 'Weight' },
  { field: 'lengthCm', measure: 'lengthCm', label: 'Length' },
  { field: 'headCm', measure: 'headCm', label: 'Head' },
] as const;

export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

export interface GrowthPoint {
  date: Day;
  value: number;
  /** From 0 on the first day to 1 on the last. */
  across: number;
  /** From 0 at the lowest value to 1 at the highest. */
  up: number;
}

/** "7.2 kg, 66 cm, head 43 cm". */
export function growthTitle({ weightG, lengthCm, headCm }: GrowthEntry, units: UnitSystem): string {
  const parts = [
    weightG && measurementText('babyWeightG', weightG, units),
    lengthCm && measurementText('lengthCm', lengthCm, units),
    headCm &&
      `${weightG || lengthCm ? 'head' : 'Head'} ${measurementText('headCm', headCm, units)}`,
  ];
  return parts.filter(Boolean).join(', ') || 'Growth';
}

/** The child's own values of one measure, oldest first, spaced by their dates. */
export function growthLine(entries: GrowthEntry[], field: GrowthMeasure['field']): GrowthPoint[] {
  const points = entries
    .flatMap(({ date, [field]: value }) => (value ? [{ date, time: Date.parse(date), value }] : []))
    .sort((a, b) => a.time - b.time);
  const across = scaleOf(points.map(({ time }) => time));
  const up = scaleOf(points.map(({ value }) => value));
  return points.map(({ date, time, value }) => ({
    date,
    value,
    across: across(time),
    up: up(value),
  }));
}

function scaleOf(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return (value: number) => (min === max ? 0.5 : (value - min) / (max - min));
}
