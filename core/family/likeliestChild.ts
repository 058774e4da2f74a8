import { daysBetween } from '../calendar/days';
import type { FamilyChild } from './children';
import { MAX_DAYS_EARLY } from './dateRules';
import { journalOf, type Journal } from './journals';
import { currentPregnancy } from './stage';

const dateOf = ({ dates }: Journal) => dates.birthDate ?? currentPregnancy(dates)?.dueDate;

function mayBeOneBirth(a: Journal, b: Journal) {
  const [first, second] = [dateOf(a), dateOf(b)];
  return first && second
    ? Math.abs(daysBetween(first, second)) <= MAX_DAYS_EARLY
    : first === second;
}

/** Who a child that was added twice, or by mistake, most likely is. Undefined for an only child. */
export function likeliestChild(child: FamilyChild, journals: Journal[]): FamilyChild | undefined {
  const youngestFirst = [...journals].reverse().flatMap(({ children }) => children);
  const others = youngestFirst.filter(({ id }) => id !== child.id);
  const ofSameBirth = others.filter(({ id }) =>
    mayBeOneBirth(journalOf(journals, child.id), journalOf(journals, id)),
  );
  return (
    others.find(({ name }) => name && name.toLowerCase() === child.name.toLowerCase()) ??
    ofSameBirth.find(({ position }) => position === child.position) ??
    ofSameBirth[0] ??
    others[0]
  );
}
