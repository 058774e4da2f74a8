import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

interface Arrival {
  /** Ends work that would otherwise go on, such as a recording. */
  hurry?: () => void;
}

/** Holds back saving and leaving until the photos or recording on their way have reached a form. */
export function useArrivals() {
  const navigation = useNavigation();
  const [arrivals, setArrivals] = useState<Arrival[]>([]);
  const heldBack = useRef<(() => void) | null>(null);
  const [isHoldingBack, setHoldingBack] = useState(false);
  const isWaiting = arrivals.length > 0;

  useEffect(() => {
    if (isWaiting) return;
    heldBack.current?.();
    heldBack.current = null;
  }, [isWaiting]);

  async function waitFor(work: Promise<unknown>, hurry?: Arrival['hurry']) {
    const arrival = { hurry };
    setArrivals((all) => [...all, arrival]);
    try {
      await work;
    } catch (error) {
      // The form stays open, so that the parent sees what went wrong.
      heldBack.current = null;
      throw error;
    } finally {
      setArrivals((all) => all.filter((other) => other !== arrival));
      setHoldingBack(false);
    }
  }

  function afterArrivals(action: () => void) {
    if (!isWaiting) return action();
    heldBack.current = action;
    setHoldingBack(true);
    arrivals.forEach(({ hurry }) => hurry?.());
  }

  usePreventRemove(isWaiting, ({ data }) => afterArrivals(() => navigation.dispatch(data.action)));

  return { isWaiting, isHoldingBack, waitFor, afterArrivals };
}
