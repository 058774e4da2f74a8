import { useEffect, useEffectEvent } from 'react';

export function useOnMount(callback: () => void) {
  const onMount = useEffectEvent(callback);
  useEffect(() => {
    onMount();
  }, []);
}
