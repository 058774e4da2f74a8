import { emailChangeSchema } from '@plumlet/core/api/account';

import { EmailField } from '../../components/EmailField';
import { FormScreen } from '../../components/FormScreen';
import { PasswordField } from '../../components/PasswordField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { ForgotPasswordButton } from './ForgotPasswordButton';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { api, sync } = useAccount();
  const { user } = useFamily();
  const form = useForm({
    initialValues: { email: user.newEmail ?? user.email, password: '' },
    schema: emailChangeSchema,
    async onSubmit(values) {
      await api.post('/account/email', values);
      await sync.records();
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="New address" form={form}>
      <EmailField hint="We’ll email it a code" {...form.textField('email')} />
      <PasswordField
        label="Your password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.textField('password')}
      />
      {/* The code would go to the very address that needs correcting. */}
      {!user.isUnconfirmed && <ForgotPasswordButton />}
    </FormScreen>
  );
}
