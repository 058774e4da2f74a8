import { FamilyBar } from '../../components/FamilyBar';
import { Screen } from '../../components/Screen';
import { GardenCard } from './GardenCard';
import { Lately } from './Lately';
import { QuickTiles } from './QuickTiles';

export function GardenScreen() {
  return (
    <Screen bar={<FamilyBar />}>
      <GardenCard />
      <QuickTiles />
      <Lately />
    </Screen>
  );
}
