import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_FILES } from './src/components/Icon';
import { SystemBars } from './src/components/SystemBars';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SessionProvider } from './src/contexts/SessionContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorScreen } from './src/screens/account/ErrorScreen';
import type { Services } from './src/services/Services';
import { FONT_FILES } from './src/styles/typography';

// The splash stays until the root navigator knows which screen comes first.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  if (!hasFonts && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <SystemBars />
              <SessionProvider>
                <ErrorBoundary
                  onError={() => hideSplash()}
                  fallbackRender={({ error, resetErrorBoundary }) => (
                    <ErrorScreen error={error} onRetry={resetErrorBoundary} />
                  )}
                >
                  <RootNavigator />
                </ErrorBoundary>
              </SessionProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
