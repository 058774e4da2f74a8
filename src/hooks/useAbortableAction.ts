import { useEffect, useRef } from 'react';

import { useAction } from './useAction';

/** `useAction` for long work, which is told to stop by `abort` or when its component unmounts. */
export function useAbortableAction<Result>(action: (signal: AbortSignal) => Promise<Result>) {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const state = useAction(() => {
    controller.current = new AbortController();
    return action(controller.current.signal);
  });

  return { ...state, abort: () => controller.current?.abort() };
}
