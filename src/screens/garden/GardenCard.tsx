import { chapterOn } from '@plumlet/core/family/chapters';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { MAX_FLOWERS } from '@plumlet/core/garden/layout';
import { plantOn } from '@plumlet/core/garden/plantOn';
import { siblingNews, siblingsBeside } from '@plumlet/core/garden/siblings';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GardenScene } from '../../components/garden/GardenScene';
import { Icon } from '../../components/Icon';
import { ScreenHeading } from '../../components/ScreenHeading';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readLatestSpecial } from '../../services/journal/stories';
import { space } from '../../styles/tokens';

export function GardenCard() {
  const navigation = useNavigation();
  const { journals, today } = useFamily();
  const journal = useJournal();
  const { dates, chapters } = journal;
  const { caption } = gardenOn(dates, today);
  const siblings = siblingsBeside(journal, journals);
  const news = siblingNews(siblings, today);
  const special = useStoreQuery({
    key: ['latestSpecial', journals],
    topics: ['memory'],
    read: ({ database }) => readLatestSpecial(database, journals, MAX_FLOWERS),
  });

  const openChapter = () => navigation.navigate('Chapter', { id: chapterOn(chapters, today).id });

  return (
    <Card padding="none">
      <GardenScene
        plant={plantOn(journal, today)}
        siblings={siblings}
        specialMemories={special.data}
      />
      <Tappable onPress={openChapter} style={styles.caption}>
        <View style={styles.words}>
          <ScreenHeading eyebrow="Your garden" title={caption} />
          {news && <AppText variant="caption">{news}</AppText>}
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
