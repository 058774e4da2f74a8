import { useMemo } from 'react';
import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { lightColors, type Colors } from './colors';
import { darkColors } from './darkColors';
import { fonts } from './typography';

type AppTheme = MD3Theme & { colors: Colors };

function createTheme(colors: Colors, { isDark }: { isDark: boolean }): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      // The names by which Paper's own components know our roles.
      primary: colors.action,
      onPrimary: colors.onAction,
      error: colors.danger,
      surfaceVariant: colors.violetBorder,
      onSurface: colors.ink,
      onSurfaceVariant: colors.secondaryInk,
      outlineVariant: colors.hairline,
    },
  };
}

export const lightTheme = createTheme(lightColors, { isDark: false });
export const darkTheme = createTheme(darkColors, { isDark: true });

export const useIsNight = () => useTheme().dark;

export const useColors = (): Colors => useTheme<AppTheme>().colors;

/** A component's styles in the current theme's colours. */
export function useStyles<Styles>(themedStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => themedStyles(colors), [themedStyles, colors]);
}
