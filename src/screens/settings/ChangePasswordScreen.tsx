import { passwordChangeSchema } from '@plumlet/core/api/passwords';

import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { useAccount } from '../../contexts/AccountContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { ForgotPasswordButton } from './ForgotPasswordButton';

const EMPTY = { currentPassword: '', newPassword: '' };

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { api } = useAccount();
  const showSnackbar = useSnackbar();
  const form = useForm({
    initialValues: EMPTY,
    schema: passwordChangeSchema,
    async onSubmit(passwords) {
      await api.post('/account/password', passwords);
      showSnackbar('Your password is changed');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Password" form={form}>
      <PasswordField label="Current password" {...form.textField('currentPassword')} />
      {/* An empty form closes without a question, once the code has set a password. */}
      <ForgotPasswordButton closesOpener onLeave={() => form.change(EMPTY)} />
      <PasswordField
        isNew
        label="New password"
        hint="At least 8 characters"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.textField('newPassword')}
      />
      <Notice>You stay signed in here. Your other phones will ask for the new password.</Notice>
    </FormScreen>
  );
}
