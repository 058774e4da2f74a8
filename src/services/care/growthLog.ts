import { dayOf } from '@plumlet/core/calendar/days';
import type { GrowthEntry } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';

/** The entries, newest first, and the values for the line, which begins with the birth story's. */
export async function readGrowthLog({ records }: Account) {
  const entries = await records.latest('growthEntry');
  const birth = (await records.get('birthStory', 'birthStory'))?.data;
  const atBirth: GrowthEntry[] = birth
    ? [{ date: dayOf(birth.bornAt), weightG: birth.weightG, lengthCm: birth.lengthCm }]
    : [];
  return { entries, measured: [...atBirth, ...entries.map(({ data }) => data).reverse()] };
}
