import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import { problemText } from '../services/problemText';

/** Runs something that a parent asked for, once at a time, and words its failure for them. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const queries = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, error } = useMutation({
    mutationKey,
    mutationFn: (args: Args) => action(...args),
  });

  function run(...args: Args) {
    // A double tap lands before the render that disables the button.
    if (!queries.isMutating({ mutationKey })) mutate(args);
  }

  return { run, isBusy: isPending, problem: useMemo(() => error && problemText(error), [error]) };
}
