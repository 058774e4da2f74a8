import { useSyncExternalStore } from 'react';

function clock({ stepMs, pollMs }: { stepMs: number; pollMs: number }) {
  return {
    read: () => Math.floor(Date.now() / stepMs) * stepMs,
    onTick: (check: () => void) => {
      const timer = setInterval(check, pollMs);
      return () => clearInterval(timer);
    },
  };
}

// Polling several times a second keeps a stopwatch from skipping a number. It renders only once.
const seconds = clock({ stepMs: 1000, pollMs: 250 });
const minutes = clock({ stepMs: 60_000, pollMs: 60_000 });

/** The time in milliseconds, updated each second. Use it in the smallest part that ticks. */
export const useNow = () => useSyncExternalStore(seconds.onTick, seconds.read);

/** The time in milliseconds, updated each minute. */
export const useMinute = () => useSyncExternalStore(minutes.onTick, minutes.read);
