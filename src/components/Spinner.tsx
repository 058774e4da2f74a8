import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorRole } from '../styles/colors';
import { useColors } from '../styles/theme';

interface Props extends ActivityIndicatorProps {
  color?: ColorRole;
}

export function Spinner({ color = 'action', ...props }: Props) {
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} {...props} />;
}
