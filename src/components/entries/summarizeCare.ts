import { careTitle, careTypeOf, type CareType } from '@plumlet/core/care/wording';
import type { UnitSystem } from '@plumlet/core/records/personal';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const CARE_APPEARANCE: Record<CareType, Pick<EntrySummary, 'icon' | 'tint'>> = {
  feed: { icon: 'baby-bottle-outline', tint: 'pink' },
  breastL: { icon: 'alpha-l-circle-outline', tint: 'pink' },
  breastR: { icon: 'alpha-r-circle-outline', tint: 'pink' },
  bottle: { icon: 'baby-bottle-outline', tint: 'pink' },
  solids: { icon: 'bowl-mix-outline', tint: 'pink' },
  diaper: { icon: 'diaper-outline', tint: 'teal' },
  wet: { icon: 'water-outline', tint: 'teal' },
  dirty: { icon: 'emoticon-poop-outline', tint: 'teal' },
  both: { icon: 'diaper-outline', tint: 'teal' },
  sleep: { icon: 'moon-outline', tint: 'violet' },
  nap: { icon: 'partly-sunny-outline', tint: 'violet' },
};

export const summarizeCare = (
  { id, data }: StoredRecord<'careEntry'>,
  units: UnitSystem,
): EntrySummary => ({
  ...CARE_APPEARANCE[careTypeOf(data)],
  title: careTitle(data, units),
  note: data.note,
  open: (navigation) => navigation.navigate('CareEditor', { id }),
});
