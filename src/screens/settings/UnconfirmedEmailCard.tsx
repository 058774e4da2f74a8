import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';

export function UnconfirmedEmailCard() {
  const navigation = useNavigation();
  if (!useFamily().user.isUnconfirmed) return null;
  return (
    <Card tint="yellow" padding="rows">
      <Row
        icon="mail-unread-outline"
        tint="yellow"
        title="Confirm your email address"
        detail="Until then, you can reset your password only on a phone that you’ve signed in on."
        onPress={() => navigation.navigate('Email')}
      />
    </Card>
  );
}
