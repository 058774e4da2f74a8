import { emailConfirmationSchema } from '@plumlet/core/api/account';

import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useForm } from '../../hooks/useForm';
import { CodeField } from './CodeField';
import { NewCodeButton } from './NewCodeButton';

export function ConfirmEmailForm() {
  const { api, sync } = useAccount();
  const showSnackbar = useSnackbar();
  const form = useForm({
    initialValues: { code: '' },
    schema: emailConfirmationSchema,
    async onSubmit(values) {
      await api.post('/account/email/confirm', values);
      showSnackbar('Your address is confirmed');
      await sync.records();
    },
  });

  async function sendNewCode() {
    await api.post('/account/email/code');
    form.change({ code: '' });
  }

  return (
    <>
      <CodeField returnKeyType="done" onSubmitEditing={form.submit} {...form.textField('code')} />
      <ProblemNotice problem={form.problem} />
      <Button label="Confirm" busy={form.isSubmitting} onPress={form.submit} />
      <NewCodeButton send={sendNewCode} />
    </>
  );
}
