import { useEffect, useState } from 'react';

import { ClipView as OnPhone, type ClipViewProps } from '../../src/services/device/ClipView';
import { playableUri } from './clips';

/** The phone's view, once there is an address that a browser can play. */
export function ClipView({ source, listener }: ClipViewProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    playableUri(source).then(setUri, () => setUri(source.uri));
  }, [source]);
  return uri ? <OnPhone source={{ uri }} listener={listener} /> : null;
}
