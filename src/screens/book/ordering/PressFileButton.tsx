import type { PressFile } from '@plumlet/core/api/book';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAbortableAction } from '../../../hooks/useAbortableAction';
import { sharePressFile, type FileSource } from '../../../services/book/pressFiles';

interface Props {
  label: string;
  /** Null if the signal aborted. */
  getSource: (signal: AbortSignal) => Promise<FileSource | null> | FileSource;
  file: PressFile;
}

/** Downloads the pages or the cover, and offers the file to the share sheet. */
export function PressFileButton({ label, getSource, file }: Props) {
  const account = useAccount();
  const { sharing } = useServices();
  const [megabytes, setMegabytes] = useState(0);

  const save = useAbortableAction(async (signal) => {
    const source = await getSource(signal);
    if (!source) return;
    const onProgress = (bytes: number) => setMegabytes(Math.floor(bytes / 1e6));
    try {
      await sharePressFile(account, sharing, { ...source, file }, { signal, onProgress });
    } finally {
      setMegabytes(0);
    }
  });

  return (
    <>
      <ProblemNotice problem={save.problem} />
      <Button
        tone={file === 'interior' ? 'primary' : 'soft'}
        icon="download-outline"
        label={megabytes > 0 ? `${megabytes} MB so far` : label}
        busy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
}
