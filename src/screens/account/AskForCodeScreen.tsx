import { codeRequestSchema } from '@plumlet/core/api/passwords';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { AwaitedCodeNotice } from './AwaitedCodeNotice';

export function AskForCodeScreen({ navigation, route }: ScreenProps<'AskForCode'>) {
  const session = useSession();
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: codeRequestSchema,
    async onSubmit({ email }) {
      await session.askForResetCode(email);
      navigation.navigate('EnterCode', { email: email.trim() });
    },
  });

  return (
    <Screen bar={<TopBar title="New password" />}>
      <ScreenHeading eyebrow="It happens" title="Let’s get you back in">
        We’ll email you a code. Your journal stays just as it is.
      </ScreenHeading>
      <AwaitedCodeNotice />
      <EmailField returnKeyType="send" onSubmitEditing={form.submit} {...form.textField('email')} />
      <ProblemNotice problem={form.problem} />
      <Button label="Email me a code" busy={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
