import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};

export const fonts = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_600SemiBold',
} satisfies Record<string, keyof typeof FONT_FILES>;

/** Text follows the system's size up to this, which every layout holds. iOS would go on to 3.5. */
export const MAX_TEXT_SCALE = 2;

const style = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = {
  title: style(fonts.bold, 23, 30),
  heading: style(fonts.bold, 18, 24),
  lead: style(fonts.regular, 16, 24),
  button: style(fonts.bold, 16, 22),
  strong: style(fonts.bold, 14, 20),
  label: style(fonts.semiBold, 14, 20),
  body: style(fonts.regular, 14, 21),
  caption: style(fonts.medium, 12, 17),
  eyebrow: {
    ...style(fonts.bold, 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  letter: style(fonts.serif, 18, 29),
} satisfies Record<string, TextStyle>;
