import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { KeepInView } from '../../components/ScreenScroll';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { BUTTON_GAP } from './CareButton';
import { CareButtons } from './CareButtons';
import { useBabiesInCare, useCareStatus, type BabyInCare } from './useBabiesInCare';

interface Props {
  /** Given on Home. The Log tab always has the card. */
  onPutAway?: () => void;
}

/** Each twin has their own buttons, so that nothing takes a tap to choose one first. */
export function CareCard({ onPutAway }: Props) {
  const styles = useStyles(themedStyles);
  const babies = useBabiesInCare();
  if (babies.length === 0) return null;
  return (
    <KeepInView>
      <Card padding="none">
        {babies.map((baby, index) => (
          <View key={baby.childId} style={[styles.baby, index > 0 && styles.divided]}>
            <BabyCare {...baby} onPutAway={index === 0 ? onPutAway : undefined} />
          </View>
        ))}
      </Card>
    </KeepInView>
  );
}

function BabyCare(props: BabyInCare & Props) {
  const query = useCareStatus(props.childId);
  return <Loaded query={query}>{(status) => <CareButtons {...props} status={status} />}</Loaded>;
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    baby: { paddingHorizontal: space.sm, paddingBottom: space.sm - BUTTON_GAP },
    divided: { borderTopWidth: 1, borderColor: colors.hairline },
  });
