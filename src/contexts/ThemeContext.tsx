import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { THEME_CHOICES, type ThemeChoice } from '../services/device/appearance';
import type { Secrets } from '../services/device/secrets';
import { darkTheme, lightTheme } from '../styles/theme';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

// Kept with the secrets, which are the one store that belongs to the phone and not to an account.
const STORED_AS = 'theme';

async function readChoice(secrets: Secrets): Promise<ThemeChoice> {
  const stored = await secrets.get(STORED_AS).catch(() => null);
  return THEME_CHOICES.find((choice) => choice === stored) ?? 'system';
}

interface ThemeSetting {
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => Promise<void>;
}

const ThemeContext = createContext<ThemeSetting | null>(null);

export const useThemeSetting = () => useRequiredContext(ThemeContext);

/** Draws nothing until the choice is read, so the splash never gives way to the wrong theme. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance, secrets } = useServices();
  const [choice, setChoice] = useState<ThemeChoice | null>(null);
  const systemScheme = useColorScheme();
  const theme = (choice === 'system' ? systemScheme : choice) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => void readChoice(secrets).then(setChoice), [secrets]);

  useEffect(() => {
    if (choice) appearance.setTheme(choice);
  }, [appearance, choice]);

  useEffect(() => {
    if (choice) appearance.setBackground(theme.colors.background).catch(console.warn);
  }, [appearance, choice, theme]);

  const setting = useMemo(() => {
    async function choose(chosen: ThemeChoice) {
      await secrets.set(STORED_AS, chosen);
      setChoice(chosen);
    }
    return choice && { choice, choose };
  }, [choice, secrets]);

  if (!setting) return null;
  return (
    <ThemeContext value={setting}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
