import { useRef, useState } from 'react';

import { problemText } from '../services/problemText';

/** Runs something that a parent asked for, once at a time, and words its failure for them. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  // A double tap lands before the render that disables the button.
  const isRunning = useRef(false);

  function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(null);
    action(...args)
      .catch((error: unknown) => setProblem(problemText(error)))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }

  return { run, isBusy, problem };
}
