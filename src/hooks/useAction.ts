import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import { problemText } from '../services/problemText';

/** Runs something that a parent asked for, once at a time. `problem` is its error, worded for them. */
export function useAction<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
) {
  const queries = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, isSuccess, isError, data, error } = useMutation({
    mutationKey,
    mutationFn: (args: Args) => action(...args),
  });
  const problem = useMemo(() => error && problemText(error), [error]);

  function run(...args: Args) {
    // A double tap lands before the render that disables the button.
    if (!queries.isMutating({ mutationKey })) mutate(args);
  }

  return { run, isBusy: isPending, hasEnded: isSuccess || isError, result: data, error, problem };
}
