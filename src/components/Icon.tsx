import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorRole } from '../styles/colors';
import { useColors } from '../styles/theme';

/** What Ionicons lacks. Paper bundles the font that these come from anyway. */
const MATERIAL_NAMES = [
  'alpha-l-circle-outline',
  'alpha-r-circle-outline',
  'baby-bottle-outline',
  'bowl-mix-outline',
  'diaper-outline',
  'emoticon-poop-outline',
  'ruler',
] as const;

type MaterialName = (typeof MATERIAL_NAMES)[number];

export type IconName = keyof typeof Ionicons.glyphMap | MaterialName;

export const ICON_FONT_FILES = { ...Ionicons.font, ...MaterialCommunityIcons.font };

const isMaterial = (name: IconName): name is MaterialName =>
  MATERIAL_NAMES.some((material) => material === name);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'ink', label }: Props) {
  const colors = useColors();
  const props = {
    size,
    color: colors[color],
    // The two fonts differ in their own line heights.
    style: { lineHeight: size },
    role: label ? ('img' as const) : undefined,
    'aria-label': label,
    'aria-hidden': !label,
  };
  if (isMaterial(name)) return <MaterialCommunityIcons name={name} {...props} />;
  return <Ionicons name={name} {...props} />;
}
