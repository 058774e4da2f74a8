import { monthsBetween, type Day } from '../calendar/days';
import type { Journal } from '../family/journals';
import { gardenOn, type Garden } from './gardenOn';

/** All that a journal's plant is drawn from. */
export interface Plant extends Pick<Garden, 'stage' | 'resting'> {
  /** From the birth on. */
  tree?: FruitTree;
}

export interface FruitTree {
  /** Since the birth. A resting tree keeps those that it had reached. */
  months: number;
  plumlets: number;
  /** One for each twin who has rested since before the birth. */
  blossoms: number;
}

/** One for each child who was born, whether or not they rest now, or who is on the way. */
export const plumletCount = ({ children }: Pick<Journal, 'children'>) =>
  Math.max(children.filter((child) => child.birthDate || !child.restingSince).length, 1);

export function plantOn({ dates, children }: Journal, day: Day): Plant {
  const { stage, resting } = gardenOn(dates, day);
  if (!dates.birthDate) return { stage, resting };

  const months = Math.max(monthsBetween(dates.birthDate, dates.restingSince ?? day), 0);
  const plumlets = plumletCount({ children });
  return { stage, resting, tree: { months, plumlets, blossoms: children.length - plumlets } };
}
