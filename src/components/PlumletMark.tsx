import { PLUMLET_MARK } from '@plumlet/core/garden/shapes';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function PlumletMark({ size }: { size: number }) {
  return (
    <View style={{ width: size, height: size }}>
      <SvgXml xml={PLUMLET_MARK} width="100%" height="100%" />
    </View>
  );
}
