import type { ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProblemNotice } from './ProblemNotice';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when this succeeds, and shows the problem when it doesn't. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that can't simply be undone. */
export function ConfirmSheet(props: Props) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Not now',
    onConfirm,
    onClose,
    children,
  } = props;
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {children}
      <ProblemNotice problem={confirm.problem} />
      <Button tone="danger" label={confirmLabel} busy={confirm.isBusy} onPress={confirm.run} />
      <Button tone="quiet" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
