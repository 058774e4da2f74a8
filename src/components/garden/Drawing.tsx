import { moonlit } from '@plumlet/core/garden/night';
import { useMemo } from 'react';
import { SvgXml } from 'react-native-svg';

import { useIsNight } from '../../styles/theme';

interface Props {
  xml: string;
  /** A sky has its own light, so night doesn't dim it. */
  isSky?: boolean;
}

/** A picture from the garden that fills its frame. At night it is seen by moonlight. */
export function Drawing({ xml, isSky }: Props) {
  const isDimmed = useIsNight() && !isSky;
  const shown = useMemo(() => (isDimmed ? moonlit(xml) : xml), [isDimmed, xml]);
  return <SvgXml xml={shown} width="100%" height="100%" />;
}
