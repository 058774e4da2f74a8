import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import type { Sync } from '../services/sync/Sync';

export function useSyncWhileOpen(sync: Pick<Sync, 'start' | 'stop'>) {
  const { connectivity } = useServices();

  useEffect(() => {
    const followAppState = () =>
      AppState.currentState === 'background' ? sync.stop() : sync.start();
    followAppState();
    const appState = AppState.addEventListener('change', followAppState);
    const stopListening = connectivity.onReconnect(followAppState);
    return () => {
      appState.remove();
      stopListening();
      sync.stop();
    };
  }, [connectivity, sync]);
}
