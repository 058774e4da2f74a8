import { millisecondsBetween } from '@plumlet/core/calendar/days';
import { minutesAndSeconds } from '@plumlet/core/pregnancy/contractions';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const summarizeContraction = ({ id, data }: StoredRecord<'contraction'>): EntrySummary => ({
  icon: 'stopwatch-outline',
  tint: 'violet',
  title: data.end
    ? `Contraction, ${minutesAndSeconds(millisecondsBetween(data.start, data.end))}`
    : 'Contraction',
  open: (navigation) => navigation.navigate('ContractionTimer', data.end ? { id } : undefined),
});
