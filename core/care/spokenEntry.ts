import { boolean, object, string, type InferType } from 'yup';

import { dayOf } from '../calendar/days';
import { instant, RANGES, uuid, within } from '../records/fields';
import { CARE_ACTIONS } from './actions';
import { isInCare, wasInCareOn, type Baby } from './babies';

/** What the native code in plugins/native/ leaves in the voice inbox. */
export const spokenEntrySchema = object({
  id: uuid().required(),
  /** Who was signed in when it was spoken. */
  userId: uuid().required(),
  action: string().oneOf(CARE_ACTIONS).required(),
  ml: within(RANGES.bottleMl).integer().nullable(),
  /** As the parent said or typed it. The assistant is never told the children's names. */
  childName: string(),
  spokenAt: instant().required(),
  /** It came by a link that any app on the phone can send. */
  needsConfirming: boolean(),
}).required();

export type SpokenEntry = InferType<typeof spokenEntrySchema>;

const isSameName = (a: string, b: string) =>
  a.localeCompare(b, 'en', { sensitivity: 'base' }) === 0;

/** The one baby that the words can have meant, if there is one, and whom a parent may choose. */
export function whoseEntry({ childName = '', spokenAt }: SpokenEntry, babies: Baby[]) {
  const day = dayOf(spokenAt);
  // A rest has no time of day, so the words may have come before it.
  const possible = babies.filter((baby) => wasInCareOn(baby, day) || baby.restingSince === day);
  const name = childName.trim();
  const meant = name ? possible.filter(({ label }) => isSameName(label, name)) : possible;
  const baby = meant.length === 1 ? meant.find((only) => wasInCareOn(only, day)) : undefined;
  return { baby, choices: possible.filter(isInCare) };
}
