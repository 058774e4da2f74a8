import { FamilyBar } from '../../components/FamilyBar';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { QuickTiles } from '../garden/QuickTiles';

export function LogScreen() {
  return (
    <Screen bar={<FamilyBar />}>
      <PageHeading eyebrow="Log" title="Note it down" />
      <QuickTiles />
    </Screen>
  );
}
