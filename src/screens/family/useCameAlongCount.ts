import { useStoreQuery } from '../../hooks/useStoreQuery';
import { countCameAlong } from '../../services/family/cameAlong';
import { TIMELINE_KINDS } from '../../services/journal/timeline';

export const useCameAlongCount = () =>
  useStoreQuery({
    key: ['cameAlongCount'],
    topics: TIMELINE_KINDS,
    read: ({ database }) => countCameAlong(database),
  }).data;
