import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 22, color = colors.ink, label }: Props) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
