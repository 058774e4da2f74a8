import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { Tappable } from '../../../components/Tappable';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';

/** Larger text than this needs the whole width for a tile's name. */
const MAX_SCALE_SIDE_BY_SIDE = 1.2;

export function ChoiceTiles({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles(themedStyles);
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {children}
      </View>
    </Field>
  );
}

interface Props {
  name: string;
  detail?: string;
  isChosen: boolean;
  onPress: () => void;
  /** Its picture. */
  children?: ReactNode;
}

/** One of a few choices that are easier shown than named. */
export function ChoiceTile({ name, detail, isChosen, onPress, children }: Props) {
  const styles = useStyles(themedStyles);
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SCALE_SIDE_BY_SIDE;
  return (
    <Tappable
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={[styles.tile, !isSideBySide && styles.wholeWidth, isChosen && styles.chosen]}
    >
      {children}
      <View>
        <AppText variant="label" align="center" color={isChosen ? 'violetInk' : 'ink'}>
          {name}
        </AppText>
        {detail && (
          <AppText variant="caption" align="center">
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    tile: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.xs,
      paddingVertical: space.md,
      borderWidth: 2,
      borderRadius: radius.tile,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    wholeWidth: { flexBasis: '100%' },
    chosen: { borderColor: colors.action, backgroundColor: colors.violetFill },
  });
