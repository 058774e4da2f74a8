import { object, string, type InferType } from 'yup';

import { instant, RANGES, uuid, within } from '../records/fields';
import { CARE_ACTIONS } from './actions';

/** What the native code in plugins/native/ leaves in the voice inbox. */
export const spokenEntrySchema = object({
  id: uuid().required(),
  /** Who was signed in when it was spoken. */
  userId: uuid().required(),
  action: string().oneOf(CARE_ACTIONS).required(),
  ml: within(RANGES.bottleMl).integer().nullable(),
  spokenAt: instant().required(),
}).required();

export type SpokenEntry = InferType<typeof spokenEntrySchema>;
