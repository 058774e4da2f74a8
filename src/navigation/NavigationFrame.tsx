import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BehindSheets } from '../components/BehindSheets';
import { SnackbarProvider } from '../contexts/SnackbarContext';
import { navigationTheme } from '../styles/theme';

/** Sheets are drawn here, above every screen, so they see only the contexts around this frame. */
export function NavigationFrame({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <BottomSheetModalProvider>
          <BehindSheets>{children}</BehindSheets>
        </BottomSheetModalProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
