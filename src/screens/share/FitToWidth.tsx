import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  width: number;
  contentWidth: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays its content out at its own width, and shows it scaled to another. */
export function FitToWidth({ width, contentWidth, style, children }: Props) {
  const [contentHeight, setContentHeight] = useState(0);
  const scale = width / contentWidth;
  return (
    <View style={[{ width, height: contentHeight * scale }, style]}>
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { width: contentWidth, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', transformOrigin: 'top left' },
});
