import { kickSessionText } from '@plumlet/core/pregnancy/wording';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const summarizeKickSession = ({ id, data }: StoredRecord<'kickSession'>): EntrySummary => ({
  icon: 'footsteps-outline',
  tint: 'pink',
  title: kickSessionText(data),
  open: (navigation) => navigation.navigate('KickCounter', data.end ? { id } : undefined),
});
