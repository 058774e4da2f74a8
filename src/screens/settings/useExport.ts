import { useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAbortableAction } from '../../hooks/useAbortableAction';
import { exportAll, type ExportFiles, type ExportProgress } from '../../services/export/exportAll';

const whenAborted = (signal: AbortSignal) =>
  new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));

/** Its result is the exported files, or null once cancelled. Leaving the screen cancels it. */
export function useExport(onDone: (files: ExportFiles) => void) {
  const { dateWords } = useFamily();
  const account = useAccount();
  const services = useServices();
  const [progress, setProgress] = useState<ExportProgress>({ step: 'syncing' });

  const exporting = useAbortableAction(async (signal) => {
    function onProgress(next: ExportProgress) {
      if (!signal.aborted) setProgress(next);
    }
    // The backup that comes first can't be stopped, and Cancel mustn't wait for it.
    const files = await Promise.race([
      exportAll(account, services, { signal, onProgress, dateStyle: dateWords.style }),
      whenAborted(signal),
    ]);
    if (files) onDone(files);
    return files;
  });

  return { ...exporting, progress };
}
