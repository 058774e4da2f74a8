import { useState, type ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import type { Form } from '../hooks/useForm';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ProblemNotice } from './ProblemNotice';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  form: Pick<Form<never>, 'isChanged' | 'isSubmitting' | 'problem' | 'submit'>;
  /** Puts Save beside the title, for a form whose end is out of sight. */
  isLong?: boolean;
  /** Adds a Delete button. The sheet closes when this succeeds. */
  onDelete?: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. It asks before what was typed is thrown away. */
export function FormSheet({ title, form, isLong, onDelete, onClose, children }: Props) {
  const [isLeaving, setLeaving] = useState(false);
  const deletion = useAction(async () => {
    await onDelete?.();
    onClose();
  });

  if (isLeaving) {
    return (
      <ConfirmSheet
        title="Close without saving?"
        message="What you changed here won’t be kept."
        confirmLabel="Don’t save"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    );
  }

  const save = <Button label="Save" busy={form.isSubmitting} onPress={form.submit} />;
  return (
    <Sheet
      title={title}
      action={isLong && save}
      onClose={form.isChanged ? () => setLeaving(true) : onClose}
    >
      <ProblemNotice problem={form.problem ?? deletion.problem} />
      {children}
      {!isLong && save}
      {onDelete && (
        <Button tone="danger" label="Delete" busy={deletion.isBusy} onPress={deletion.run} />
      )}
    </Sheet>
  );
}
