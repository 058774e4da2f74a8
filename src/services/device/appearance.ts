import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** What the system draws for the app. */
export interface Appearance {
  /** Sets the theme of pickers, dialogs, the share sheet and the keyboard of iOS. */
  setTheme: (choice: ThemeChoice) => void;
  /** Colours the window, which shows behind a moving screen or keyboard. */
  setBackground: (color: string) => Promise<void>;
}

export const appearance: Appearance = {
  setTheme: (choice) =>
    SystemAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  setBackground: setBackgroundColorAsync,
};
