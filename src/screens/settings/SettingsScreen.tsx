import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackupStatus } from '../../components/BackupStatus';
import { Card } from '../../components/Card';
import { FamilyBar } from '../../components/FamilyBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import { HealthImportRow } from '../cycle/HealthImportRow';
import { NameAndDatesRow } from '../stages/NameAndDatesRow';
import { AppLockRow } from './AppLockRow';
import { CycleAndWeightRow } from './CycleAndWeightRow';
import { EmailRow } from './EmailRow';
import { LookingBackRow } from './LookingBackRow';
import { NotificationsRow } from './NotificationsRow';
import { SignOutButton } from './SignOutButton';
import { ThemeField } from './ThemeField';
import { UnconfirmedEmailCard } from './UnconfirmedEmailCard';
import { UnitsField } from './UnitsField';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { user, family } = useFamily();
  const partner = family?.members.find(({ id }) => id !== user.id);

  return (
    <Screen bar={<FamilyBar />}>
      <BackupStatus />
      <UnconfirmedEmailCard />

      <Section title="Your garden">
        <Row
          icon="people-outline"
          tint="violet"
          title="Family"
          detail={partner ? `You and ${partner.displayName}` : 'Invite your partner'}
          onPress={() => navigation.navigate('Family')}
        />
        <NameAndDatesRow />
        <Row
          icon="trash-outline"
          tint="pink"
          title="Recently deleted"
          detail="Bring a memory back"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <LookingBackRow />
        <NotificationsRow />
        <UnitsField />
        <ThemeField />
      </Section>

      <Section title="Private, and yours">
        <AppLockRow />
        <CycleAndWeightRow />
        <HealthImportRow />
        <Row
          icon="shield-checkmark-outline"
          title="Who can read what"
          detail="What is stored, and the privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="phone-portrait-outline"
          tint="violet"
          title="Storage and data"
          detail="Free up space, and what waits for Wi-Fi"
          onPress={() => navigation.navigate('Storage')}
        />
        <Row
          icon="download-outline"
          tint="yellow"
          title="Export all"
          detail="Your journal, photos and logs in a zip"
          onPress={() => navigation.navigate('Export')}
        />
      </Section>

      <Section title="Your account">
        <Row
          icon="person-outline"
          title={user.displayName}
          detail="Your name"
          onPress={() => navigation.navigate('ChangeName')}
        />
        <EmailRow onPress={() => navigation.navigate('Email')} />
        <Row
          icon="key-outline"
          tint="violet"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="close-circle-outline"
          tint="pink"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <AppText variant="heading" style={styles.heading}>
        {title}
      </AppText>
      <Card padding="rows">{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
