import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorRole } from '../styles/colors';
import { useColors } from '../styles/theme';
import { MAX_TEXT_SCALE, textStyles } from '../styles/typography';

type Variant = keyof typeof textStyles;

const VARIANT_COLORS: Partial<Record<Variant, ColorRole>> = {
  caption: 'secondaryInk',
  eyebrow: 'tealInk',
};

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, children, ...props }: Props) {
  const colors = useColors();
  const colorRole = color ?? VARIANT_COLORS[variant] ?? 'ink';
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[textStyles[variant], { color: colors[colorRole], textAlign: align ?? 'auto' }, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
