import { passwordResetSchema, RESET_CODE } from '@plumlet/core/api/passwords';

import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../contexts/SessionContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email, resetId } = route.params;
  const session = useSession();
  const showSnackbar = useSnackbar();
  const form = useForm({
    initialValues: { resetId, code: '', newPassword: '' },
    schema: passwordResetSchema,
    onSubmit: (reset) => session.resetPassword(reset),
  });
  const resend = useAction(async () => {
    form.change({ resetId: await session.askForCode(email), code: '' });
    showSnackbar('A new code is on its way');
  });

  return (
    <Screen bar={<TopBar title="New password" />}>
      <ScreenHeading eyebrow="Nearly there" title="Check your email">
        {`If ${email} has an account, a code is on its way. It works for ${RESET_CODE.minutes} minutes.`}
      </ScreenHeading>
      <TextField
        label="Code"
        hint={`${RESET_CODE.digits} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.textField('code')}
      />
      <PasswordField
        isNew
        label="New password"
        hint="At least 8 characters"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.textField('newPassword')}
      />
      <ProblemNotice problem={form.problem} />
      <Button label="Save and sign in" busy={form.isSubmitting} onPress={form.submit} />
      <ProblemNotice problem={resend.problem} />
      <Button tone="quiet" label="Send a new code" busy={resend.isBusy} onPress={resend.run} />
    </Screen>
  );
}
