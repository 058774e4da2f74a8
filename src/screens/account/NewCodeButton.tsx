import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';

interface Props {
  label?: string;
  send: () => Promise<unknown>;
}

export function NewCodeButton({ label = 'Send a new code', send }: Props) {
  const showSnackbar = useSnackbar();
  const sending = useAction(async () => {
    await send();
    showSnackbar('A new code is on its way');
  });

  return (
    <>
      <ProblemNotice problem={sending.problem} />
      <Button tone="quiet" label={label} busy={sending.isBusy} onPress={sending.run} />
    </>
  );
}
