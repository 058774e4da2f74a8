import { chapterOn } from '@plumlet/core/family/chapters';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { MAX_FLOWERS } from '@plumlet/core/garden/layout';
import { plantOn } from '@plumlet/core/garden/plantOn';
import { siblingNews, siblingsBeside } from '@plumlet/core/garden/siblings';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { factLine } from '../../components/entries/byline';
import { GardenScene } from '../../components/garden/GardenScene';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readLatestSpecial } from '../../services/journal/stories';
import { space, TOUCH_SIZE } from '../../styles/tokens';

export function GardenCard() {
  const navigation = useNavigation();
  const { journals, today } = useFamily();
  const journal = useJournal();
  const { dates, chapters } = journal;
  const { caption, resting } = gardenOn(dates, today);
  const siblings = siblingsBeside(journal, journals);
  const chapter = chapterOn(chapters, today);
  // Before a birth, the caption already says what the chapter's label would.
  const namesChapter = journal.stage === 'baby' && !resting;
  const aside = siblingNews(siblings, today) ?? (namesChapter ? chapter.label : null);
  const special = useStoreQuery({
    key: ['latestSpecial', journals],
    topics: ['memory'],
    read: ({ database }) => readLatestSpecial(database, journals, MAX_FLOWERS),
  });

  return (
    <Card padding="none">
      <GardenScene
        plant={plantOn(journal, today)}
        siblings={siblings}
        specialMemories={special.data}
      />
      <Tappable
        aria-label={factLine('Your garden', caption, aside)}
        accessibilityHint="Opens this chapter"
        onPress={() => navigation.navigate('Chapter', { id: chapter.id })}
        style={styles.caption}
      >
        <AppText variant="heading">{caption}</AppText>
        {aside && <AppText variant="caption">{aside}</AppText>}
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
