import { credentialsSchema } from '@plumlet/core/api/account';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { PasswordField } from '../../components/PasswordField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const session = useSession();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: credentialsSchema,
    onSubmit: (credentials) => session.signIn(credentials),
  });

  return (
    <Screen bar={<TopBar title="Your account" />}>
      <ScreenHeading eyebrow="Welcome back" title="Your garden is here" />
      <EmailField {...form.textField('email')} />
      <PasswordField
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.textField('password')}
      />
      <ProblemNotice problem={form.problem} />
      <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
      <Button
        tone="quiet"
        label="I can’t remember my password"
        onPress={() => navigation.navigate('AskForCode', { email: form.values.email })}
      />
    </Screen>
  );
}
