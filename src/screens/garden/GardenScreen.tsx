import { photosOf } from '@plumlet/core/records/memory';

import { Button } from '../../components/Button';
import { FamilyBar } from '../../components/FamilyBar';
import { Screen } from '../../components/Screen';
import { CareCard } from '../baby/CareCard';
import { RunningTimers } from '../baby/RunningTimers';
import { useBabiesInCare } from '../baby/useBabiesInCare';
import { BirthDraft } from './BirthDraft';
import { CutOffRecording } from './CutOffRecording';
import { FamilyNews } from './FamilyNews';
import { GardenCard } from './GardenCard';
import { LatelyLogs, LatelyMemories } from './Lately';
import { LookBackCard } from './LookBackCard';
import { MemoryTiles } from './MemoryTiles';
import { StageTools } from './StageTools';
import { useCareCardAway } from './useCareCardAway';
import { useHomeLayout } from './useHomeLayout';
import { useLookBack } from './useLookBack';

export function GardenScreen() {
  const hasBabyInCare = useBabiesInCare().length > 0;
  const careCard = useCareCardAway();
  const { isSmall, isLatelyFirst } = useHomeLayout();
  const lookBack = useLookBack();
  // One that is words alone waits below Lately, so that it doesn't push the photos out of sight.
  const looksBackFirst = lookBack && photosOf(lookBack.data).length > 0;
  const lately = <LatelyMemories hasHeading={!isSmall} />;

  return (
    <Screen bar={<FamilyBar />}>
      <CutOffRecording />
      <GardenCard />
      <FamilyNews />
      <BirthDraft />
      <MemoryTiles />
      {careCard.isAway && <RunningTimers />}
      {isLatelyFirst && lately}
      <StageTools />
      {!careCard.isLoading && !careCard.isAway && <CareCard onPutAway={careCard.putAway} />}
      {lookBack && looksBackFirst && <LookBackCard memory={lookBack} />}
      {!isLatelyFirst && lately}
      <LatelyLogs />
      {lookBack && !looksBackFirst && <LookBackCard memory={lookBack} />}
      {hasBabyInCare && careCard.isAway && (
        <Button
          tone="quiet"
          icon="baby-bottle-outline"
          label="Bring the care card back"
          onPress={careCard.bringBack}
        />
      )}
    </Screen>
  );
}
