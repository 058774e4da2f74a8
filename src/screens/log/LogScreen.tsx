import { FamilyBar } from '../../components/FamilyBar';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../contexts/JournalContext';
import { BabyTools } from '../baby/BabyTools';
import { TryingTools } from '../cycle/TryingTools';
import { PregnancyTools } from '../pregnancy/PregnancyTools';
import { RestingTree } from '../stages/RestOptions';

/** The current stage's tools come first, and what earlier stages left behind follows. */
export function LogScreen() {
  const { stage } = useJournal();
  return (
    <Screen bar={<FamilyBar />}>
      {stage === 'trying' ? (
        <>
          <TryingTools />
          <PregnancyTools />
        </>
      ) : (
        <>
          <BabyTools />
          <PregnancyTools />
          <TryingTools />
          <RestingTree />
        </>
      )}
    </Screen>
  );
}
