import type { Build, PressFile } from '@plumlet/core/api/book';
import type { Volume } from '@plumlet/core/book/types';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAbortableAction } from '../../../hooks/useAbortableAction';
import { sharePressFile } from '../../../services/book/pressFiles';

interface Props {
  volume: Volume;
  build: Build;
  beforeSave: () => Promise<void>;
}

export function PressFiles(props: Props) {
  return (
    <>
      <AppText>
        Your book is ready, at full print quality. Keep it, send it to family, or take both files to
        any printer.
      </AppText>
      <SaveButton {...props} file="interior" label="Save the pages" />
      <SaveButton {...props} file="cover" label="Save the cover" />
    </>
  );
}

function SaveButton({ label, beforeSave, ...toShare }: Props & { file: PressFile; label: string }) {
  const account = useAccount();
  const { sharing } = useServices();
  const [megabytes, setMegabytes] = useState(0);

  const save = useAbortableAction(async (signal) => {
    await beforeSave();
    await sharePressFile(account, sharing, toShare, {
      signal,
      onProgress: (bytes) => setMegabytes(Math.floor(bytes / 1e6)),
    }).finally(() => setMegabytes(0));
  });

  return (
    <>
      <ProblemNotice problem={save.problem} />
      <Button
        tone={toShare.file === 'interior' ? 'primary' : 'soft'}
        icon="download-outline"
        label={megabytes > 0 ? `${megabytes} MB so far` : label}
        busy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
}
