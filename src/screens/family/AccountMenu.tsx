import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { EmailRow } from '../settings/EmailRow';

/** Someone with no garden has no Settings tab, and looks after their account from here. */
export function AccountMenu() {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  function open(screen: 'Email' | 'Export' | 'DeleteAccount') {
    setOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton icon="person-circle-outline" label="Your account" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Your account" onClose={() => setOpen(false)}>
          <Card padding="rows">
            <EmailRow onPress={() => open('Email')} />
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
