import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarMessage } from '../contexts/SnackbarContext';
import { useAndroidBack } from '../hooks/useAndroidBack';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { BehindSheets, useOpenSheetId } from './BehindSheets';
import { IconButton } from './IconButton';
import { MessageBar } from './Snackbar';
import { Tappable } from './Tappable';

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  /** Sits beside the title. */
  action?: ReactNode;
  /** A drag then turns the wheel, and only the handle pulls the sheet down. */
  hasWheelPicker?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short task over the screen. It is open while mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, action, hasWheelPicker, onClose, children }: Props) {
  const styles = useStyles(themedStyles);
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  // It hides the screen's snackbar, so it shows what is said while it is open, such as a failure.
  const message = useSnackbarMessage();
  const [earlierMessage] = useState(message);

  useEffect(() => {
    // The sheet would open behind a keyboard that belongs to the screen.
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);
  useAndroidBack(onClose);
  const sheetId = useOpenSheetId();

  return (
    <BottomSheetModal
      ref={sheet}
      // The library also calls this after an unmount, when another sheet may have taken its place.
      onDismiss={() => sheet.current && onClose()}
      // Otherwise a screen reader takes the whole sheet for one control.
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={!hasWheelPicker}
      keyboardBlurBehavior="restore"
      topInset={insets.top + space.lg}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <BehindSheets sheetId={sheetId}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
          >
            <View style={styles.head}>
              <AppText variant="heading" style={styles.title}>
                {title}
              </AppText>
              {action}
              <IconButton icon="close" label="Close" color="secondaryInk" onPress={onClose} />
            </View>
            {message && message !== earlierMessage && <MessageBar {...message} />}
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </BehindSheets>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** With the library's own press, a double tap would close the sheet that it had just opened. */
function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles(themedStyles);
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      style={[props.style, styles.backdrop]}
    >
      {/* A screen reader has the Close button, and mustn't find this under another sheet. */}
      <Tappable
        aria-label="Dismiss"
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        onPress={close}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.sheetBackdrop },
    background: { borderRadius: radius.sheet, backgroundColor: colors.surface },
    handle: { backgroundColor: colors.muted },
    content: { paddingHorizontal: space.gutter, gap: space.md },
    head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
    title: { flex: 1 },
  });
