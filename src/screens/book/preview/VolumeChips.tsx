import type { Book, Volume } from '@plumlet/core/book/types';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { space } from '../../../styles/tokens';

interface Props {
  book: Book;
  chosen: Volume;
  onChoose: (volume: Volume) => void;
}

export function VolumeChips({ book: { volumes }, chosen, onChoose }: Props) {
  if (volumes.length === 1) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {volumes.map((volume) => (
        <Chip
          key={volume.number}
          label={`Volume ${volume.number}`}
          selected={volume === chosen}
          onPress={() => onChoose(volume)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
