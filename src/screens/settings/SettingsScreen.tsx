import { Card } from '../../components/Card';
import { FamilyBar } from '../../components/FamilyBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../contexts/FamilyContext';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { user } = useFamily();
  return (
    <Screen bar={<FamilyBar />}>
      <Card padding="rows">
        <Row icon="person-outline" title={user.displayName} detail={user.email} />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
