import { useEffect, useEffectEvent } from 'react';

import type { CheckoutViewProps } from '../../src/services/device/CheckoutView';

export function CheckoutView({ url, onFailure }: CheckoutViewProps) {
  const fail = useEffectEvent(onFailure);
  // A frame doesn't say when its page fails to load.
  useEffect(() => void fetch(url, { mode: 'no-cors' }).catch(() => fail()), [url]);

  return <iframe title="Checkout" src={url} style={{ flex: 1, border: 0 }} />;
}
