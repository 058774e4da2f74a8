import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBabiesInCare } from '../baby/useBabiesInCare';
import { useStageTools } from './StageTools';

/** The least height, between the system's bars, at which Lately still shows beneath each of these. */
const HEIGHT_FOR = { stageTools: 600, careCard: 740 };

/** The logs come before Lately only where they leave its pictures in sight, or labour may begin. */
export function useHomeLayout() {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const babyCount = useBabiesInCare().length;
  const isBirthNear = useStageTools().includes('ContractionTimer');
  const isSmall = height < HEIGHT_FOR.stageTools;
  // No phone has room for the buttons of twins and for the pictures too.
  const isCareInTheWay = babyCount > 1 || (babyCount === 1 && height < HEIGHT_FOR.careCard);
  return { isSmall, isLatelyFirst: !isBirthNear && (isSmall || isCareInTheWay) };
}
