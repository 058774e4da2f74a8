import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useFamily } from '../../contexts/FamilyContext';

/** The address that the parent gave last, set apart so that a slip in it is seen. */
export function EmailCard() {
  const navigation = useNavigation();
  const { user } = useFamily();
  return (
    <Card tint="teal" style={styles.card}>
      <AppText variant="strong" align="center">
        {user.newEmail ?? user.email}
      </AppText>
      <Button tone="quiet" label="Change" onPress={() => navigation.navigate('ChangeEmail')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } });
