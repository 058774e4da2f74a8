import { useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import type { ScreenProps } from '../../navigation/routes';
import { InviteFooter } from './InviteFooter';
import { Parents } from './Parents';
import { PartingSheet } from './PartingSheet';
import { WhoSeesWhat } from './WhoSeesWhat';

export function FamilyScreen({ navigation }: ScreenProps<'Family'>) {
  const { family, user, isOwner } = useFamily();
  const [isParting, setParting] = useState(false);
  const other = family?.members.find(({ id }) => id !== user.id);

  if (!other) {
    return (
      <Screen bar={<TopBar title="Family" />} footer={<InviteFooter />}>
        <ScreenHeading eyebrow="Your garden" title="There’s room for two" />
        <Parents />
        <WhoSeesWhat sharedTitle="A partner will see" />
        <Button
          tone="quiet"
          label="I have an invite code"
          onPress={() => navigation.navigate('JoinGarden')}
        />
      </Screen>
    );
  }

  return (
    <Screen bar={<TopBar title="Family" />}>
      <ScreenHeading eyebrow="Your garden" title="Growing together" />
      <Parents otherName={other.displayName} />
      <WhoSeesWhat sharedTitle="You both see" />
      <Button
        tone="danger"
        label={isOwner ? 'Remove partner' : 'Leave family'}
        onPress={() => setParting(true)}
      />
      {isParting && (
        <PartingSheet otherName={other.displayName} onClose={() => setParting(false)} />
      )}
    </Screen>
  );
}
