import { chapterOn } from '@plumlet/core/family/chapters';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { GardenScene } from '../../components/garden/GardenScene';
import { FLOWER_COUNT } from '../../components/garden/MemoryFlowers';
import { Icon } from '../../components/Icon';
import { ScreenHeading } from '../../components/ScreenHeading';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { chapterRoute } from '../../navigation/chapterRoute';
import { readLatestSpecial } from '../../services/journal/stories';
import { space } from '../../styles/tokens';

export function GardenCard() {
  const navigation = useNavigation();
  const { today } = useFamily();
  const { dates, chapters } = useJournal();
  const { stage, resting, caption } = gardenOn(dates, today);
  const special = useStoreQuery({
    key: ['latestSpecial'],
    topics: ['memory'],
    read: ({ database }) => readLatestSpecial(database, FLOWER_COUNT),
  });

  const openChapter = () =>
    navigation.navigate('Tabs', chapterRoute(chapterOn(chapters, today).id));

  return (
    <Card padding="none">
      <GardenScene stage={stage} resting={resting} specialMemories={special.data} />
      <Tappable onPress={openChapter} style={styles.caption}>
        <View style={styles.words}>
          <ScreenHeading eyebrow="Your garden" title={caption} />
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryInk" />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
