import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { STORY_KINDS } from '../services/journal/stories';
import { readSavedPhoto } from '../services/photos/savedPhoto';

export function useSavedPhoto(id: string | undefined) {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['savedPhoto', id],
    queryFn: id ? () => readSavedPhoto(database, id) : skipToken,
    meta: { topics: STORY_KINDS },
  });
}
