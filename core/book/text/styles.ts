import { INK, SOFT_INK, type Theme } from '../themes';
import type { Face, TextItem } from '../types';

/** Each face's name in @expo-google-fonts, under which the app registers it. */
export const FONT_NAMES: Record<Face, string> = {
  text: 'Literata_400Regular',
  italic: 'Literata_400Regular_Italic',
  heading: 'Literata_600SemiBold',
  label: 'Montserrat_600SemiBold',
};

export interface TextStyle extends Pick<TextItem, 'role' | 'face' | 'size' | 'tracking' | 'color'> {
  /** From one baseline to the next. */
  leading: number;
}

const style = (role: TextItem['role'], face: Face, size: number, leading: number): TextStyle => ({
  role,
  face,
  size,
  leading,
  tracking: face === 'label' ? size * 0.14 : 0,
  color: role === 'caption' || role === 'folio' ? SOFT_INK : INK,
});

export const STYLES = {
  display: style('heading', 'text', 36, 44),
  title: style('heading', 'text', 26, 33),
  smallTitle: style('heading', 'heading', 15, 21),
  lead: style('body', 'italic', 14, 22),
  body: style('body', 'text', 12, 19),
  caption: style('caption', 'italic', 10.5, 14),
  label: style('label', 'label', 7.75, 13),
  smallLabel: style('label', 'label', 7, 11),
  folio: style('folio', 'text', 8.5, 12),
};

export const resized = (base: TextStyle, size: number): TextStyle => ({
  ...base,
  size,
  leading: (base.leading * size) / base.size,
  tracking: (base.tracking * size) / base.size,
});

export const accented = (base: TextStyle, theme: Theme): TextStyle => ({
  ...base,
  color: theme.accent,
});
