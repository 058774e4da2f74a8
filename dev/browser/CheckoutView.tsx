import { useEffect, useEffectEvent } from 'react';

import type { CheckoutViewProps } from '../../src/services/device/CheckoutView';

export function CheckoutView({ url, onLoad, onFailure, onAppLink, onPopup }: CheckoutViewProps) {
  const fail = useEffectEvent(onFailure);
  // A frame doesn't say when its page fails to load.
  useEffect(() => void fetch(url, { mode: 'no-cors' }).catch(() => fail()), [url]);
  // For tours, since a frame opens other apps and popups by itself.
  useEffect(
    () => void Object.assign(globalThis, { askForApp: onAppLink, askForPopup: onPopup }),
    [onAppLink, onPopup],
  );

  return <iframe title="Checkout" src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
