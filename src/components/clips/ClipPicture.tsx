import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { ClipPlayer } from '../../services/clips/ClipPlayer';

/** Covers a clip's still with its moving picture, while its player is open. */
export function ClipPicture({ player }: { player: ClipPlayer }) {
  const { ClipView } = useServices();
  const source = useSyncExternalStore(player.state.subscribe, () => player.state.get().source);
  return source && <ClipView source={source} listener={player} />;
}
