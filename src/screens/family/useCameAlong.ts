import { useStoreQuery } from '../../hooks/useStoreQuery';
import { countCameAlong } from '../../services/family/cameAlong';
import { hasUnknownChild } from '../../services/family/earlierChildren';
import { TIMELINE_KINDS } from '../../services/journal/timeline';

/** `count` is of what can be shared. With none, private entries may still wait for their child. */
export function useCameAlong() {
  const { data } = useStoreQuery({
    key: ['cameAlongCount'],
    topics: TIMELINE_KINDS,
    async read({ database }) {
      const count = await countCameAlong(database);
      return { count, isWaiting: count > 0 || (await hasUnknownChild(database)) };
    },
  });
  return data ?? { count: 0, isWaiting: false };
}
