import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import type { Rendition } from '../services/media/MediaLibrary';

/** Where a file is on the phone. One that isn't here yet is fetched for as long as it is in view. */
export function useMediaUri(id: string | null, rendition: Rendition) {
  const { media } = useAccount();
  return useQuery({
    queryKey: ['media', id, rendition],
    queryFn: id ? () => media.uriOf(id, rendition) : skipToken,
    retry: true,
  });
}
