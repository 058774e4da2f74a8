import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSnackbarMessage, type SnackbarMessage } from '../contexts/SnackbarContext';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** Takes a row of its own in a screen, rather than floating, so that it covers no control. */
export function Snackbar() {
  const message = useSnackbarMessage();
  return message && <ScreenMessage {...message} />;
}

function ScreenMessage(message: SnackbarMessage) {
  const styles = useStyles(themedStyles);
  if (!useIsFocused()) return null;
  return (
    <View style={styles.row}>
      <MessageBar {...message} />
    </View>
  );
}

export function MessageBar({ text, onUndo }: SnackbarMessage) {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.snackbar}>
      <AppText color="onSnackbar" style={styles.text}>
        {text}
      </AppText>
      {onUndo && (
        <Tappable onPress={onUndo} style={styles.undo}>
          <AppText variant="label" color="snackbarAction">
            Undo
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
    snackbar: {
      minHeight: TOUCH_SIZE,
      flexDirection: 'row',
      paddingHorizontal: space.lg,
      borderRadius: radius.button,
      backgroundColor: colors.snackbar,
    },
    text: { flex: 1, alignSelf: 'center', paddingVertical: space.sm },
    undo: { justifyContent: 'center', paddingHorizontal: space.lg, marginRight: -space.lg },
  });
