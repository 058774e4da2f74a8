import { volumeName } from '@plumlet/core/book/pages/titles';
import type { Book, Volume } from '@plumlet/core/book/types';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useOpenBook } from '../../../contexts/BookContext';
import { space } from '../../../styles/tokens';

interface Props {
  book: Book;
  chosen: Volume;
}

export function VolumeChips({ book: { volumes }, chosen }: Props) {
  const { turnTo } = useOpenBook();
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
          label={volumeName(volume)}
          selected={volume === chosen}
          onPress={() => turnTo({ volume: volume.number, page: 'cover' })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
