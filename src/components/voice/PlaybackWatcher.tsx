import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';

/** Keeps the screen on while a voice note plays, and stops it when the app is left. */
export function PlaybackWatcher() {
  const { playback, keepAwake } = useServices();
  const isPlaying = useSyncExternalStore(
    playback.now.subscribe,
    () => playback.now.get()?.phase === 'playing',
  );

  useEffect(() => (isPlaying ? keepAwake() : undefined), [isPlaying, keepAwake]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') playback.suspend();
    });
    return () => subscription.remove();
  }, [playback]);

  return null;
}
