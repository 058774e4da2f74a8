import { readDraftsToOffer } from '../services/store/Draft';
import { useStoreQuery } from './useStoreQuery';

/** Tells, by a draft's name, whether a form was left unsaved. */
export function useHasDraft() {
  const { data: names = [] } = useStoreQuery({
    key: ['draftsToOffer'],
    topics: ['drafts', 'pregnancy'],
    read: ({ database }) => readDraftsToOffer(database),
  });
  return (name: string) => names.includes(name);
}
