import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FamilyBar } from '../../components/FamilyBar';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { useJournal } from '../../contexts/JournalContext';
import type { MemoriesTabProps } from '../../navigation/routes';
import { space } from '../../styles/tokens';
import { Firsts } from './firsts/Firsts';
import { AllPhotos } from './photos/AllPhotos';
import { Shelf } from './Shelf';

type MemoriesView = 'chapters' | 'photos' | 'firsts';

const VIEWS: Option<MemoriesView>[] = [
  { value: 'chapters', label: 'Chapters' },
  { value: 'photos', label: 'Photos' },
  { value: 'firsts', label: 'Firsts' },
];

export function MemoriesScreen({ navigation }: MemoriesTabProps<'Shelf'>) {
  const [view, setView] = useState<MemoriesView>('chapters');
  const { id } = useJournal();
  return (
    <Screen bar={<FamilyBar />} scrolls={false}>
      <View style={styles.views}>
        <SegmentedControl label="Show" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'chapters' && <Shelf navigation={navigation} />}
      {view === 'photos' && <AllPhotos key={id} />}
      {view === 'firsts' && <Firsts key={id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
});
