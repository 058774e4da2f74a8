import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmEmailForm } from './ConfirmEmailForm';
import { EmailCard } from './EmailCard';

/** Once the address is confirmed, the navigator drops this screen. */
export function ConfirmNewAccountScreen({ navigation }: ScreenProps<'ConfirmNewAccount'>) {
  const { user } = useFamily();
  return (
    <Screen
      bar={<TopBar title="Your email" left={null} />}
      footer={<Button tone="soft" label="Later" onPress={() => navigation.replace('Notice')} />}
    >
      <ScreenHeading eyebrow="Your account is ready" title="Is this your address?">
        We’ve emailed it a code. Once it’s confirmed, it can get you back in on any phone.
      </ScreenHeading>
      <EmailCard />
      <ConfirmEmailForm key={user.email} />
    </Screen>
  );
}
