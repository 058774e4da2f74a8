import { useSyncExternalStore } from 'react';

// Polling several times a second keeps a stopwatch from skipping a number. It renders only once.
const POLL_MS = 250;

const thisSecond = () => Math.floor(Date.now() / 1000) * 1000;

function onTick(check: () => void) {
  const timer = setInterval(check, POLL_MS);
  return () => clearInterval(timer);
}

/** The time in milliseconds, updated each second. Use it in the smallest part that ticks. */
export const useNow = () => useSyncExternalStore(onTick, thisSecond);
