import { registrationSchema } from '@plumlet/core/api/account';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { PasswordField } from '../../components/PasswordField';
import { PolicyButton } from '../../components/PolicyButton';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import { failedWith } from '../../services/api/ApiFailure';
import { TakenEmailCard } from './TakenEmailCard';

export function CreateAccountScreen() {
  const session = useSession();
  const [takenEmail, setTakenEmail] = useState<string | null>(null);
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '', code: '' },
    schema: registrationSchema,
    onSubmit: (registration) =>
      session.register(registration).catch((error: unknown) => {
        if (failedWith(error, 'email_taken')) setTakenEmail(registration.email);
        throw error;
      }),
  });

  return (
    <Screen bar={<TopBar title="New account" />}>
      <ScreenHeading eyebrow="Welcome" title="Let’s begin">
        An account keeps your journal safe if you lose or change your phone.
      </ScreenHeading>
      <TextField label="Your name" autoComplete="given-name" {...form.textField('displayName')} />
      <EmailField
        {...form.textField('email')}
        onChangeText={(email) => form.change({ email, code: '' })}
      />
      <PasswordField
        isNew
        label="Password"
        hint="At least 8 characters"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.textField('password')}
      />
      <ProblemNotice problem={form.problem} />
      {takenEmail === form.values.email && (
        <TakenEmailCard email={takenEmail} codeField={form.textField('code')} />
      )}
      <Button label="Create account" busy={form.isSubmitting} onPress={form.submit} />
      <PolicyButton />
    </Screen>
  );
}
