import { passwordResetSchema, RESET_CODE_MINUTES } from '@plumlet/core/api/passwords';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../contexts/SessionContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { CodeField } from './CodeField';
import { NewCodeButton } from './NewCodeButton';

const schema = passwordResetSchema.pick(['code', 'newPassword']);

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>) {
  const { email, closesOpener } = route.params;
  const session = useSession();
  const showSnackbar = useSnackbar();
  const [wasSignedIn] = useState(session.account !== null);
  const form = useForm({
    initialValues: { code: '', newPassword: '' },
    schema,
    async onSubmit(typed) {
      await session.resetPassword(typed);
      if (!wasSignedIn) return;
      showSnackbar('Your password is changed');
      navigation.pop(closesOpener ? 2 : 1);
    },
  });

  async function sendNewCode() {
    await session.askForResetCode(email);
    form.change({ code: '' });
  }

  const sent = wasSignedIn
    ? `A code is on its way to ${email}.`
    : `If ${email} has an account, a code is on its way.`;
  return (
    <Screen bar={<TopBar title="New password" />}>
      <ScreenHeading eyebrow="Nearly there" title="Check your email">
        {`${sent} It works for ${RESET_CODE_MINUTES} minutes.`}
      </ScreenHeading>
      <CodeField {...form.textField('code')} />
      <PasswordField
        isNew
        label="New password"
        hint="At least 8 characters"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.textField('newPassword')}
      />
      <ProblemNotice problem={form.problem} />
      <Button
        label={wasSignedIn ? 'Save password' : 'Save and sign in'}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <NewCodeButton send={sendNewCode} />
      {!wasSignedIn && (
        <AppText variant="caption" align="center">
          No code? If you never confirmed your address, ask on a phone that you have signed in on
          before.
        </AppText>
      )}
    </Screen>
  );
}
