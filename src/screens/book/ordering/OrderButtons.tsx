import type { BookInput, Volume } from '@plumlet/core/book/types';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { Concern } from '../../../services/book/concerns';
import type { Previewed } from '../../../services/book/pressFiles';
import { ConcernCards } from '../preview/Concerns';
import { Progress } from '../Progress';
import { BookBuild } from './BookBuild';
import { Ordering } from './Ordering';
import { PressFiles } from './PressFiles';

const TITLES = { order: 'Order a printed book', save: 'Your book as a PDF' };

interface Props {
  volume: Volume;
  input: BookInput;
  /** False while a change is still being laid out. */
  isCurrent: boolean;
  concerns: Concern[];
  onConcern: (concern: Concern) => void;
}

export function OrderButtons({ volume, input, isCurrent, concerns, onConcern }: Props) {
  const [task, setTask] = useState<{ name: keyof typeof TITLES; previewed?: Previewed } | null>(
    null,
  );
  const close = () => setTask(null);

  // The pages are fixed once the parent's last change is laid out, and stay so whatever syncs in.
  if (task && !task.previewed && isCurrent) {
    setTask({ ...task, previewed: { volume, input } });
  }

  function showConcern(concern: Concern) {
    close();
    onConcern(concern);
  }

  const ordering = (previewed: Previewed) => (
    <Ordering previewed={previewed} onLookAgain={close} onLeave={close}>
      <ConcernCards concerns={concerns} onPress={showConcern} />
    </Ordering>
  );
  const saving = (previewed: Previewed) => (
    <BookBuild previewed={previewed} onLookAgain={close}>
      {(getBuild) => <PressFiles volume={previewed.volume} getBuild={getBuild} />}
    </BookBuild>
  );

  return (
    <>
      <Button
        icon="bag-handle-outline"
        label="Order print"
        onPress={() => setTask({ name: 'order' })}
      />
      <Button
        tone="soft"
        icon="download-outline"
        label="Save the PDF, free"
        onPress={() => setTask({ name: 'save' })}
      />
      {task && (
        <Sheet title={TITLES[task.name]} onClose={close}>
          {task.previewed ? (
            (task.name === 'order' ? ordering : saving)(task.previewed)
          ) : (
            <Progress name="Checking your pages…" progress={0} />
          )}
        </Sheet>
      )}
    </>
  );
}
