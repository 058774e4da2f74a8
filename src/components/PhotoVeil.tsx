import { StyleSheet, View } from 'react-native';

import { useColors } from '../styles/theme';

/** Dims the small photo beneath it at night. */
export function PhotoVeil() {
  const backgroundColor = useColors().photoVeil;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor, pointerEvents: 'none' }]} />;
}
