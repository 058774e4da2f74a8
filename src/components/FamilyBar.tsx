import { journalLabel } from '@plumlet/core/family/labels';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFamily } from '../contexts/FamilyContext';
import { useJournal } from '../contexts/JournalContext';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { JournalSheet } from './JournalSheet';
import { PlumletMark } from './PlumletMark';
import { Tappable } from './Tappable';
import { Bar, BAR_TEXT_SCALE } from './TopBar';

/** The bar over each tab. */
export function FamilyBar() {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const name = journalLabel(useJournal(), useFamily().journals);
  const [isSwitching, setSwitching] = useState(false);

  return (
    <Bar>
      <Tappable
        aria-label={`${name}: switch or add a child`}
        onPress={() => setSwitching(true)}
        style={[styles.target, styles.name]}
      >
        <View style={styles.pill}>
          <PlumletMark size={26} />
          <AppText
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
          <Icon name="chevron-down" size={16} color="ink" />
        </View>
      </Tappable>
      <Tappable
        aria-label="Family"
        onPress={() => navigation.navigate('Family')}
        style={styles.target}
      >
        <View style={styles.disc}>
          <Icon name="people" size={18} color="onAction" />
        </View>
      </Tappable>
      {isSwitching && <JournalSheet onClose={() => setSwitching(false)} />}
    </Bar>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    pill: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.xs + 1,
      paddingLeft: space.sm,
      paddingRight: space.md,
      borderRadius: radius.round,
      backgroundColor: colors.violetFill,
    },
    name: { flexShrink: 1 },
    target: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.md },
    disc: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.action,
    },
  });
