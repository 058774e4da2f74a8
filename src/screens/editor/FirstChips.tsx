import { firstsFor } from '@plumlet/core/writing/firsts';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Offers "First…" titles, and never in place of one that the parent typed. */
export function FirstChips({ form }: { form: MemoryForm }) {
  const { title } = form.values;
  const firsts = firstsFor(form.chapter);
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
          onPress={() => form.change({ title: first === title ? '' : first })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
