import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';

export function FamilyScreen() {
  const { family } = useFamily();
  return (
    <Screen bar={<TopBar title="Family" />}>
      <Card padding="rows">
        {family?.members.map(({ id, displayName }) => (
          <Row key={id} icon="person-outline" title={displayName} />
        ))}
      </Card>
    </Screen>
  );
}
