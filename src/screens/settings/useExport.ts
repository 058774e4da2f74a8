import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { exportAll, type ExportFiles, type ExportProgress } from '../../services/export/exportAll';
import { problemText } from '../../services/problemText';

type ExportState =
  | { status: 'idle'; problem?: string }
  | { status: 'working'; progress: ExportProgress }
  | { status: 'done'; files: ExportFiles };

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(onDone: (files: ExportFiles) => void) {
  const account = useAccount();
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function start() {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    function show(next: ExportState) {
      if (!signal.aborted) setState(next);
    }

    try {
      const onProgress = (progress: ExportProgress) => show({ status: 'working', progress });
      const files = await exportAll(account, services, { signal, onProgress });
      show({ status: 'done', files });
      if (!signal.aborted) onDone(files);
    } catch (error) {
      if (!signal.aborted) setState({ status: 'idle', problem: problemText(error) });
    }
  }

  function cancel() {
    running.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, start: () => void start(), cancel };
}
