import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { retryAfterMsOf } from '../services/api/ApiFailure';
import type { Rendition } from '../services/media/MediaLibrary';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

/** Where a file is on the phone. One that isn't here yet is fetched for as long as it is in view. */
export function useMediaUri(id: string | null, rendition: Rendition) {
  const { media } = useAccount();
  return useQuery({
    queryKey: ['media', id, rendition],
    queryFn: id ? () => media.uriOf(id, rendition) : skipToken,
    retry: true,
    retryDelay: (failures, error) =>
      retryAfterMsOf(error) || Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS),
  });
}
