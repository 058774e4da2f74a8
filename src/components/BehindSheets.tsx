import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useHoldSnackbar } from '../contexts/SnackbarContext';

const CountSheetContext = createContext((_change: 1 | -1) => {});

/** Keeps TalkBack off the screens while a sheet is open. On iOS the sheet's `aria-modal` does that. */
export function BehindSheets({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const count = useCallback((change: number) => setSheetCount((before) => before + change), []);
  useHoldSnackbar(sheetCount > 0);
  const isCovered = sheetCount > 0 && Platform.OS === 'android';
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      <CountSheetContext value={count}>{children}</CountSheetContext>
    </View>
  );
}

export function useCoverScreens() {
  const count = use(CountSheetContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
