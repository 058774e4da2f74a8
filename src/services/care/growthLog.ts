import { dayOf } from '@plumlet/core/calendar/days';
import { storiesOf, type FamilyChild } from '@plumlet/core/family/children';
import type { GrowthEntry } from '@plumlet/core/records/logs';

import type { Account } from '../session/account';

/** The entries, newest first, and the values for the line, which begins with the birth story's. */
export async function readGrowthLog({ records }: Account, child: FamilyChild) {
  const entries = (await records.latest('growthEntry')).filter(
    ({ childId }) => childId === child.id,
  );
  const birth = storiesOf(child, await records.latest('birthStory'))[0]?.data;
  const atBirth: GrowthEntry[] = birth
    ? [{ date: dayOf(birth.bornAt), weightG: birth.weightG, lengthCm: birth.lengthCm }]
    : [];
  return { entries, measured: [...atBirth, ...entries.map(({ data }) => data).reverse()] };
}
