import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../contexts/SnackbarContext';
import { problemText } from '../services/problemText';

/** For taps that must all count: each runs, even during the last. A snackbar shows any error. */
export function useQuickAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const showSnackbar = useSnackbar();
  const { mutate } = useMutation({
    mutationFn: (args: Args) => action(...args),
    onError: (error) => showSnackbar(problemText(error)),
  });
  return (...args: Args) => mutate(args);
}
