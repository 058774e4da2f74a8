import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

/** Like the system's own bars, ours grow less than the content does with large text. */
export const BAR_TEXT_SCALE = 1.3;

/** The band under the status bar. */
export function Bar({ children }: { children?: ReactNode }) {
  const styles = useStyles(themedStyles);
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top + space.sm }]}>{children}</View>;
}

interface TopBarProps {
  title: string;
  /** In place of the back button. */
  left?: ReactNode;
  right?: ReactNode;
}

export function TopBar({ title, left = <BackButton />, right }: TopBarProps) {
  const styles = useStyles(themedStyles);
  return (
    <Bar>
      <View style={styles.side}>{left}</View>
      <AppText
        variant="button"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.right]}>{right}</View>
    </Bar>
  );
}

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

interface FormBarProps {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  isSaving?: boolean;
}

export function FormBar({ title, onCancel, onSave, isSaving }: FormBarProps) {
  const styles = useStyles(themedStyles);
  function submit() {
    // The keyboard would hide the reason for a save that fails.
    Keyboard.dismiss();
    onSave();
  }

  const cancel = (
    <Tappable onPress={() => onCancel()} style={styles.target}>
      <AppText variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        Cancel
      </AppText>
    </Tappable>
  );
  const save = (
    <Tappable aria-label="Save" disabled={isSaving} onPress={submit} style={styles.target}>
      <View style={styles.save}>
        {isSaving ? (
          <Spinner color="onAction" />
        ) : (
          <AppText variant="strong" color="onAction" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            Save
          </AppText>
        )}
      </View>
    </Tappable>
  );
  return <TopBar title={title} left={cancel} right={save} />;
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: space.sm,
      paddingBottom: space.sm,
      backgroundColor: colors.bar,
    },
    side: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, flexDirection: 'row' },
    right: { justifyContent: 'flex-end' },
    title: { flex: 1, textAlign: 'center' },
    target: { minWidth: 92, justifyContent: 'center', paddingHorizontal: space.md },
    save: {
      alignItems: 'center',
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.button,
      backgroundColor: colors.action,
    },
  });
