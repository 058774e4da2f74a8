import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';

/** Someone with no garden has no Settings tab, and can still export and delete from here. */
export function AccountMenu() {
  const navigation = useNavigation();
  const { user } = useFamily();
  const [isOpen, setOpen] = useState(false);

  function open(screen: 'Export' | 'DeleteAccount') {
    setOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton icon="person-circle-outline" label="Your account" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Your account" onClose={() => setOpen(false)}>
          <AppText>Signed in as {user.email}</AppText>
          <Card padding="rows">
            <Row icon="download-outline" title="Export all" onPress={() => open('Export')} />
            <Row
              icon="trash-outline"
              tint="pink"
              title="Delete account"
              onPress={() => open('DeleteAccount')}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
