import { deletionSchema } from '@plumlet/core/api/family';

import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { ForgotPasswordButton } from '../settings/ForgotPasswordButton';
import { Facts, type Fact } from './Facts';

const OWN: Fact[] = [
  ['images-outline', 'Your memories, photos, voice notes and private entries'],
  ['book-outline', 'Your book files and orders. Codes in books you printed stop playing'],
];

const GARDEN: Fact = ['leaf-outline', 'The garden, with every log and the birth story'];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const session = useSession();
  const { family, user, isOwner } = useFamily();
  const other = family?.members.find(({ id }) => id !== user.id);
  const form = useForm({
    initialValues: { password: '' },
    schema: deletionSchema,
    onSubmit: ({ password }) => session.deleteAccount(password),
  });
  const kept: Fact = isOwner
    ? ['heart-outline', 'All that they wrote and logged, as private']
    : ['heart-outline', 'The garden, with its care logs, growth and the birth story'];

  return (
    <Screen bar={<TopBar title="Delete account" />}>
      <ScreenHeading eyebrow="Before you go" title="This can’t be undone">
        Your account goes from our server and from your phones.
      </ScreenHeading>
      <Facts title="What is deleted" tint="pink" facts={isOwner ? [GARDEN, ...OWN] : OWN} />
      {other && <Facts title={`${other.displayName} keeps`} tint="teal" facts={[kept]} />}
      <Button
        tone="soft"
        icon="download-outline"
        label="Export first"
        onPress={() => navigation.navigate('Export')}
      />
      <PasswordField label="Your password" {...form.textField('password')} />
      <ForgotPasswordButton />
      <ProblemNotice problem={form.problem} />
      <Button
        tone="danger"
        label="Delete my account for good"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Screen>
  );
}
