import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_TEXT_SCALE, textStyles } from '../styles/typography';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, children, ...props }: Props) {
  const base = textStyles[variant];
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[base, { color: color ?? base.color, textAlign: align ?? 'auto' }, style]}
      {...props}
    >
      {children}
    </Text>
  );
}
