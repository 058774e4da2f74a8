import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { BehindSheets, OpenSheetsProvider } from '../components/BehindSheets';
import { SnackbarProvider } from '../contexts/SnackbarContext';

/** Sheets are drawn here, above every screen, so they see only the contexts around this frame. */
export function NavigationFrame({ children }: { children: ReactNode }) {
  const {
    dark,
    colors: { primary, background },
  } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, primary, background } }),
    [dark, primary, background],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <OpenSheetsProvider>
          <BottomSheetModalProvider>
            <BehindSheets>{children}</BehindSheets>
          </BottomSheetModalProvider>
        </OpenSheetsProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
