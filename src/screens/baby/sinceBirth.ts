import { dayOf, type Day } from '@plumlet/core/calendar/days';
import type { TestContext } from 'yup';

export type BirthDateOf = (childId: string) => Day | undefined;

/** Refuses a day or a time before the birth of the child that the form's `childId` names. */
export const sinceBirth = (birthDateOf: BirthDateOf) => ({
  name: 'since-birth',
  message: 'That is before the birth',
  test(value: string | undefined, { parent }: TestContext) {
    const birthDate = birthDateOf((parent as { childId: string }).childId);
    return !value || !birthDate || dayOf(value) >= birthDate;
  },
});
