import { firstsFor } from '@plumlet/core/writing/firsts';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readAllFirsts } from '../../services/journal/firsts';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Offers "First…" titles, and never in place of one that the parent typed. */
export function FirstChips({ form }: { form: MemoryForm }) {
  const { title } = form.values;
  const { journals } = useFamily();
  const kept = useStoreQuery({
    key: ['allFirsts', form.journal.id, journals.map(({ dates }) => dates)],
    topics: ['memory'],
    read: ({ database }) => readAllFirsts(database, journals, form.journal),
  }).data;
  if (!kept) return null;

  const keptTitles = kept.filter(({ id }) => id !== form.memoryId).map(({ data }) => data.title);
  const firsts = firstsFor(form.chapter, keptTitles);
  if (firsts.length === 0 || (title && !firsts.includes(title))) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {firsts.map((first) => (
        <Chip
          key={first}
          label={first}
          selected={first === title}
          onPress={() =>
            form.change(
              first === title
                ? { title: '', first: form.isForFirst }
                : { title: first, first: true },
            )
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
