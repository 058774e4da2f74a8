import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { ClipPlayer } from '../../services/clips/ClipPlayer';

/** The player of the clip in view. It closes when the app is put away, and so before it locks. */
export function useClipPlayer(clipId: string | undefined): ClipPlayer | null {
  const { media } = useAccount();
  const { playback } = useServices();
  const player = useMemo(
    () => (clipId ? new ClipPlayer(clipId, media, playback) : null),
    [clipId, media, playback],
  );

  useEffect(() => {
    if (!player) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') player.close();
    });
    return () => {
      subscription.remove();
      player.close();
    };
  }, [player]);

  return player;
}
