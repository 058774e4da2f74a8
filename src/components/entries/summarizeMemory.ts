import { photosOf, type Memory, type MemoryType } from '@plumlet/core/records/memory';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const MEMORY_APPEARANCE: Record<
  MemoryType,
  Pick<EntrySummary, 'icon' | 'tint' | 'title'>
> = {
  photo: { icon: 'camera-outline', tint: 'teal', title: 'Photos' },
  voice: { icon: 'mic-outline', tint: 'pink', title: 'A voice note' },
  letter: { icon: 'mail-outline', tint: 'violet', title: 'A letter' },
  moment: { icon: 'sunny-outline', tint: 'yellow', title: 'A moment' },
};

export const MEMORY_PLURALS: Record<MemoryType, string> = {
  photo: 'Photos',
  voice: 'Voice notes',
  letter: 'Letters',
  moment: 'Moments',
};

/** A memory's title, or failing that its first words, or failing those its type. */
export const headlineOf = ({ title, text, type }: Pick<Memory, 'title' | 'text' | 'type'>) =>
  title.trim() || text.trim().split('\n', 1)[0]?.slice(0, 120) || MEMORY_APPEARANCE[type].title;

export const summarizeMemory = ({ id, data }: StoredRecord<'memory'>): EntrySummary => ({
  ...MEMORY_APPEARANCE[data.type],
  title: headlineOf(data),
  photoId: photosOf(data)[0]?.id,
  special: data.special,
  open: (navigation) => navigation.navigate('Memory', { id }),
});
