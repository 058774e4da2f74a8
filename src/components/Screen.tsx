import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { space } from '../styles/tokens';
import { ScreenScroll } from './ScreenScroll';
import { Snackbar } from './Snackbar';

interface Props {
  bar: ReactNode;
  children: ReactNode;
  /** False when the children scroll by themselves, as a list does. They then get no padding. */
  scrolls?: boolean;
  /** Stays at the bottom, within a thumb's reach. */
  footer?: ReactNode;
}

/** A bar over content that keeps clear of the keyboard and the home bar. */
export function Screen({ bar, children, scrolls = true, footer }: Props) {
  const styles = useStyles(themedStyles);
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
      {bar}
      {scrolls ? (
        <ScreenScroll>{children}</ScreenScroll>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      <Snackbar />
      {footer && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footerFrame}
          contentContainerStyle={styles.footer}
        >
          {footer}
        </ScrollView>
      )}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    // With large text on a small phone, a footer would leave no room for the content.
    footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
    footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
  });
