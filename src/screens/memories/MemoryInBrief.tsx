import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { summarize } from '../../components/entries/summarize';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../contexts/FamilyContext';
import { useRecord } from '../../hooks/useRecord';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

/** The memory that lines are being added to, or what becomes of them now that it has gone. */
export function MemoryInBrief({ id }: { id: string }) {
  const family = useFamily();
  const { data: memory } = useRecord('memory', id);
  if (memory === undefined) return null;
  if (memory === null) {
    return (
      <Notice tint="yellow" icon="lock-closed-outline">
        This memory isn’t in your journal any more. What you write here is kept as a private memory
        of your own.
      </Notice>
    );
  }

  return (
    <View style={styles.row}>
      <EntryPicture {...summarize(memory, family)} size={64} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {titleOf(memory.data, family.dateWords)}
        </AppText>
        {memory.data.text ? (
          <AppText color="secondaryInk" numberOfLines={2} style={styles.text}>
            {memory.data.text}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  text: { fontFamily: fonts.serif },
});
