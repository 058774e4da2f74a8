import { PLUMLET_MARK } from '@plumlet/core/garden/shapes';
import { SvgXml } from 'react-native-svg';

export function PlumletMark({ size }: { size: number }) {
  return <SvgXml xml={PLUMLET_MARK} width={size} height={size} />;
}
