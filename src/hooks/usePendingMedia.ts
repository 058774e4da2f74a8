import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

interface PendingMedia {
  /** Ends work that would otherwise go on, such as a recording. */
  stop?: () => void;
}

/** Delays saving and leaving until pending photos or a recording have reached the form. */
export function usePendingMedia() {
  const navigation = useNavigation();
  const [pending, setPending] = useState<PendingMedia[]>([]);
  const queuedAction = useRef<(() => void) | null>(null);
  const [hasQueuedAction, setHasQueuedAction] = useState(false);
  const isWaiting = pending.length > 0;

  useEffect(() => {
    if (isWaiting) return;
    queuedAction.current?.();
    queuedAction.current = null;
  }, [isWaiting]);

  async function waitFor(work: Promise<unknown>, stop?: PendingMedia['stop']) {
    const media = { stop };
    setPending((all) => [...all, media]);
    try {
      await work;
    } catch (error) {
      // The form stays open, so that the parent sees what went wrong.
      queuedAction.current = null;
      throw error;
    } finally {
      setPending((all) => all.filter((other) => other !== media));
      setHasQueuedAction(false);
    }
  }

  function afterMedia(action: () => void) {
    if (!isWaiting) return action();
    queuedAction.current = action;
    setHasQueuedAction(true);
    pending.forEach(({ stop }) => stop?.());
  }

  usePreventRemove(isWaiting, ({ data }) => afterMedia(() => navigation.dispatch(data.action)));

  return { isWaiting, hasQueuedAction, waitFor, afterMedia };
}
