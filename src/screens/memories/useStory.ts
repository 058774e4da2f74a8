import { isBirthStoryId } from '@plumlet/core/records/ids';

import { useRecord } from '../../hooks/useRecord';
import type { StoryKind } from '../../services/journal/stories';

/** A memory, or the birth story, whose id is the name of its kind. */
export const useStory = (id: string) =>
  useRecord<StoryKind>(isBirthStoryId(id) ? 'birthStory' : 'memory', id);
