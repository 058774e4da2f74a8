import { ongoingDueDay, MAX_DAYS_TO_DUE_DATE, pastDay } from '@plumlet/core/family/dateRules';
import type { Stage } from '@plumlet/core/family/stage';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { object, string } from 'yup';

export const STAGE_OPTIONS = [
  { value: 'trying', label: 'Trying' },
  { value: 'pregnant', label: 'Pregnant' },
  { value: 'baby', label: 'Baby born' },
] as const;

/** The date that each stage asks for. */
export const STAGE_DATES = {
  trying: {
    label: 'First day of your last period',
    hint: 'Optional, and only ever seen by you',
    daysAhead: 0,
    rule: pastDay().notRequired(),
  },
  pregnant: {
    label: 'Due date',
    hint: 'A best guess is fine. You can change it later.',
    daysAhead: MAX_DAYS_TO_DUE_DATE,
    rule: ongoingDueDay(),
  },
  baby: { label: 'Birth date', hint: undefined, daysAhead: 0, rule: pastDay() },
} satisfies Record<Stage, unknown>;

export const gardenStartSchema = object({
  date: string().when('stage', ([stage]) => STAGE_DATES[stage as Stage].rule),
  babyName: text(TEXT_LIMITS.name),
});
