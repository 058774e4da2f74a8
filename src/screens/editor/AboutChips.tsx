import { childIdsOf, journalsOfMemory, type Journal } from '@plumlet/core/family/journals';
import { journalLabel } from '@plumlet/core/family/labels';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Which journals the memory shows in. A family with one journal isn't asked. */
export function AboutChips({ form }: { form: MemoryForm }) {
  const { journals } = useFamily();
  if (journals.length < 2) return null;
  const chosen = journalsOfMemory(journals, form.values);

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
        {journals.map((journal) => (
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
