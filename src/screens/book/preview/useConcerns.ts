import type { Volume } from '@plumlet/core/book/types';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useAccount } from '../../../contexts/AccountContext';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { concernSteps, type Concern } from '../../../services/book/concerns';
import { inSlices } from '../../../services/book/inSlices';
import { filesOnlyOnThisPhone } from '../../../services/book/journal';
import { sleep } from '../../../services/book/sleep';
import { fetchAwaitedFiles } from '../../../services/sync/AwaitedFiles';

const POLL_MS = 15_000;

/**
 * Checks a volume once it is on the screen, since that means drawing all of its pages. It waits for
 * the `draft` of a whole book. Offline, it knows only of the files that this phone has yet to upload.
 */
export function useConcerns(volume: Volume, draft: BookDraft | undefined): Concern[] {
  const account = useAccount();
  const { showBoundary } = useErrorBoundary();
  const [checked, setChecked] = useState<{ volume: Volume; concerns: Concern[] }>();
  const { data: here } = useStoreQuery({
    key: ['filesOnlyOnThisPhone'],
    topics: ['uploads', 'memory', 'birthStory'],
    read: filesOnlyOnThisPhone,
  });
  const { data: anywhere } = useQuery({
    queryKey: ['awaitedFiles'],
    queryFn: () => fetchAwaitedFiles(account),
    meta: { topics: ['uploads'] },
    refetchInterval: POLL_MS,
  });

  useEffect(() => {
    if (!draft) return;
    const superseded = new AbortController();
    const steps = concernSteps(volume, draft, new Set([...(here ?? []), ...(anywhere ?? [])]));
    sleep(1)
      .then(() => inSlices(steps, superseded.signal))
      .then((concerns) => concerns && setChecked({ volume, concerns }), showBoundary);
    return () => superseded.abort();
  }, [volume, draft, here, anywhere, showBoundary]);

  return checked?.volume.number === volume.number ? checked.concerns : [];
}
