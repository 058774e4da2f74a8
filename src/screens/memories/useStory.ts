import { isBirthStoryId } from '@plumlet/core/records/ids';

import { useRecord } from '../../hooks/useRecord';
import type { StoryKind } from '../../services/journal/stories';

/** A memory or a birth story, which its id tells apart. */
export const useStory = (id: string) =>
  useRecord<StoryKind>(isBirthStoryId(id) ? 'birthStory' : 'memory', id);
