import { useEffect } from 'react';
import { View } from 'react-native';

/** Does at once what it is told. Tests find it by its test id, which is there while it has a player. */
export function ClipView({ source, listener }) {
  useEffect(() => {
    listener.onOpen({
      play: () => listener.onPhase('playing'),
      pause: () => listener.onPhase('paused'),
      seekTo: () => {},
    });
    return () => listener.onClose();
  }, [listener]);
  return <View testID="clip" source={source} />;
}
