import { StyleSheet, View } from 'react-native';

import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <AppText variant="label" color={isChosen ? 'onAction' : 'ink'}>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: space.xs,
      borderRadius: radius.sheet,
      backgroundColor: colors.tealFill,
    },
    target: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_SIZE, paddingVertical: space.xs },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      borderRadius: radius.card,
    },
    chosen: { backgroundColor: colors.action },
  });
