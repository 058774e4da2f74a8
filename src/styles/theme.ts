import { DefaultTheme as NavigationDefaults, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';

import { colors, tints } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...PaperDefaults,
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...PaperDefaults.colors,
    primary: colors.action,
    error: colors.danger,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: tints.violet.border,
    onSurface: colors.ink,
    onSurfaceVariant: colors.secondary,
    outlineVariant: colors.hairline,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.bar,
  },
};

export const navigationTheme: Theme = {
  ...NavigationDefaults,
  colors: { ...NavigationDefaults.colors, primary: colors.action, background: colors.white },
};
