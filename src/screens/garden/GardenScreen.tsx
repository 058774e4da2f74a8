import { FamilyBar } from '../../components/FamilyBar';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../contexts/JournalContext';
import { CareCard } from '../baby/CareCard';
import { CutOffRecording } from './CutOffRecording';
import { FamilyNews } from './FamilyNews';
import { GardenCard } from './GardenCard';
import { Lately } from './Lately';
import { QuickTiles } from './QuickTiles';

export function GardenScreen() {
  const { stage } = useJournal();
  return (
    <Screen bar={<FamilyBar />}>
      <CutOffRecording />
      <GardenCard />
      <FamilyNews />
      {stage === 'baby' && <CareCard />}
      <QuickTiles />
      <Lately />
    </Screen>
  );
}
