import { FamilyBar } from '../../components/FamilyBar';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { BabyTools } from '../baby/BabyTools';
import { QuickTiles } from '../garden/QuickTiles';

export function LogScreen() {
  return (
    <Screen bar={<FamilyBar />}>
      <BabyTools />
      <PageHeading eyebrow="Log" title="Note it down" />
      <QuickTiles />
    </Screen>
  );
}
