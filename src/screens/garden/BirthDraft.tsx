import { DraftOffer } from '../../components/DraftOffer';
import { useJournal } from '../../contexts/JournalContext';
import { useNewBirthStory } from '../birth/useBirthStory';

/** Until the story is saved, the garden is still expecting. So Home leads back to its draft. */
export function BirthDraft() {
  const { id, begin } = useNewBirthStory();
  if (useJournal().stage !== 'pregnant') return null;
  return <DraftOffer name={id} title="Carry on with the birth story" onPress={begin} />;
}
