import { childIdsOf, journalsOfMemory, type Journal } from '@plumlet/core/family/journals';
import { journalLabel } from '@plumlet/core/family/labels';
import { restingPregnancy } from '@plumlet/core/family/stage';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Which journals the memory shows in. A family with one journal isn't asked. */
export function AboutChips({ form }: { form: MemoryForm }) {
  const { journals } = useFamily();
  const open = useJournal();
  const chosen = journalsOfMemory(journals, form.values);
  // A sibling's memory doesn't bring up a pregnancy that ended.
  const offered = journals.filter(
    (journal) =>
      journal.id === open.id || chosen.includes(journal) || !restingPregnancy(journal.dates),
  );
  if (offered.length < 2) return null;

  function toggle(journal: Journal) {
    const next = chosen.includes(journal)
      ? chosen.filter((each) => each !== journal)
      : [...chosen, journal];
    if (next.length > 0) form.change({ childIds: next.flatMap(childIdsOf) });
  }

  return (
    <View style={styles.about}>
      <AppText variant="label">Who is it about?</AppText>
      <ChipGroup>
        {offered.map((journal) => (
          <Chip
            key={journal.id}
            label={journalLabel(journal, journals)}
            selected={chosen.includes(journal)}
            onPress={() => toggle(journal)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ about: { paddingTop: space.sm } });
