import type { DateWords } from '@plumlet/core/calendar/wording';
import { photosOf, type MemoryType } from '@plumlet/core/records/memory';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const MEMORY_APPEARANCE: Record<MemoryType, Pick<EntrySummary, 'icon' | 'tint'>> = {
  photo: { icon: 'camera-outline', tint: 'teal' },
  voice: { icon: 'mic-outline', tint: 'pink' },
  letter: { icon: 'mail-outline', tint: 'violet' },
  moment: { icon: 'sunny-outline', tint: 'yellow' },
};

export const MEMORY_PLURALS: Record<MemoryType, string> = {
  photo: 'Photos',
  voice: 'Voice notes',
  letter: 'Letters',
  moment: 'Moments',
};

export const summarizeMemory = (
  { id, data }: StoredRecord<'memory'>,
  dateWords: DateWords,
): EntrySummary => ({
  ...MEMORY_APPEARANCE[data.type],
  title: headlineOf(data, dateWords),
  photoId: photosOf(data)[0]?.id,
  special: data.special,
  open: (navigation) => navigation.navigate('Memory', { id }),
});
