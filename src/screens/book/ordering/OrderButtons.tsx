import type { BookInput, Volume } from '@plumlet/core/book/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import type { Concern } from '../../../services/book/concerns';
import { sharedJournalStamp } from '../../../services/book/journal';
import type { Previewed } from '../../../services/book/pressFiles';
import { ConcernCards } from '../preview/Concerns';
import { Ordering } from './Ordering';
import { PressFiles } from './PressFiles';
import { Pressing } from './Pressing';

interface Props {
  volume: Volume;
  input: BookInput;
  disabled: boolean;
  concerns: Concern[];
  onConcern: (concern: Concern) => void;
}

/** The journal as it was when the preview came into view. A sync doesn't move this on. */
function useSeenJournal() {
  const { data, refetch } = useStoreQuery({
    key: ['seenJournal'],
    topics: [],
    read: sharedJournalStamp,
  });
  const lookAgain = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(lookAgain);
  return { journalStamp: data, lookAgain };
}

export function OrderButtons({ volume, input, disabled, concerns, onConcern }: Props) {
  const { journalStamp, lookAgain } = useSeenJournal();
  const [task, setTask] = useState<{ name: 'order' | 'save'; previewed: Previewed } | null>(null);
  const close = () => setTask(null);

  function begin(name: 'order' | 'save') {
    if (journalStamp !== undefined) setTask({ name, previewed: { volume, input, journalStamp } });
  }

  function closeToLookAgain() {
    lookAgain();
    close();
  }

  function showConcern(concern: Concern) {
    close();
    onConcern(concern);
  }

  const isWaiting = disabled || journalStamp === undefined;
  return (
    <>
      <Button
        icon="bag-handle-outline"
        label="Order print"
        disabled={isWaiting}
        onPress={() => begin('order')}
      />
      <Button
        tone="soft"
        icon="download-outline"
        label="Save the PDF, free"
        disabled={isWaiting}
        onPress={() => begin('save')}
      />
      {task?.name === 'order' && (
        <Sheet title="Order a printed book" onClose={close}>
          <Ordering previewed={task.previewed} onLookAgain={closeToLookAgain} onLeave={close}>
            <ConcernCards concerns={concerns} onPress={showConcern} />
          </Ordering>
        </Sheet>
      )}
      {task?.name === 'save' && (
        <Sheet title="Your book as a PDF" onClose={close}>
          <Pressing previewed={task.previewed} onLookAgain={closeToLookAgain}>
            {(build) => <PressFiles volume={task.previewed.volume} build={build} />}
          </Pressing>
        </Sheet>
      )}
    </>
  );
}
