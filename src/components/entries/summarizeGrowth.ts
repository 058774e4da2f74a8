import { growthTitle } from '@plumlet/core/care/growth';
import type { UnitSystem } from '@plumlet/core/records/personal';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const summarizeGrowth = (
  { id, data }: StoredRecord<'growthEntry'>,
  units: UnitSystem,
): EntrySummary => ({
  icon: 'ruler',
  tint: 'yellow',
  title: growthTitle(data, units),
  open: (navigation) => navigation.navigate('GrowthEditor', { id }),
});
