import { babiesOf, isInCare } from '@plumlet/core/care/babies';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { KeepInView } from '../../components/ScreenScroll';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readCareStatus } from '../../services/care/careStatus';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { CareButtons } from './CareButtons';

/** Each twin has their own buttons, so that nothing takes a tap to choose one first. */
export function CareCard() {
  const styles = useStyles(themedStyles);
  const babies = babiesOf([useJournal()]).filter(isInCare);
  if (babies.length === 0) return null;
  return (
    <KeepInView>
      <Card padding="rows" style={styles.card}>
        {babies.map(({ id, label }, index) => (
          <View key={id} style={[styles.baby, index > 0 && styles.divided]}>
            <BabyCare childId={id} name={babies.length > 1 ? label : undefined} />
          </View>
        ))}
      </Card>
    </KeepInView>
  );
}

function BabyCare({ childId, name }: { childId: string; name?: string }) {
  const query = useStoreQuery({
    key: ['careStatus', childId],
    topics: ['careEntry'],
    read: ({ database }) => readCareStatus(database, childId),
  });
  return (
    <Loaded query={query}>
      {(status) => <CareButtons childId={childId} name={name} status={status} />}
    </Loaded>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    // Five buttons have to fit across the narrowest phone.
    card: { paddingHorizontal: space.sm, paddingVertical: 2 },
    baby: { paddingVertical: space.sm, gap: space.xs + 2 },
    divided: { borderTopWidth: 1, borderColor: colors.hairline },
  });
