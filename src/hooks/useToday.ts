import { today } from '@plumlet/core/calendar/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onTimePassing(check: () => void) {
  const timer = setInterval(check, 30_000);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today's date, which changes at midnight while the app stays open. */
export const useToday = () => useSyncExternalStore(onTimePassing, today);
