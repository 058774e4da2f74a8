import { dayOfLatestLoss } from '@plumlet/core/family/stage';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CareDayRow } from '../../components/entries/CareDayRow';
import { EntryRow } from '../../components/entries/EntryRow';
import { Loaded } from '../../components/Loaded';
import { RetryBadge } from '../../components/RetryBadge';
import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { TimelineItem } from '../../services/journal/foldedTimeline';
import { LATELY_COUNT, readLately } from '../../services/journal/lately';
import { isStory } from '../../services/journal/stories';
import { TIMELINE_KINDS } from '../../services/journal/timeline';
import { space } from '../../styles/tokens';
import { StoryTile } from './StoryTile';

/** With larger text, a word wouldn't fit under a square, so the memories are rows too. */
const LARGEST_TEXT_IN_TILES = 1.3;

export function Lately() {
  const { journals } = useFamily();
  const journal = useJournal();
  const latest = useStoreQuery({
    key: ['lately', journals, journal.id],
    topics: TIMELINE_KINDS,
    read: ({ database }) => readLately(database, journals, journal),
  });

  const hasHadLoss =
    dayOfLatestLoss(journal.dates) ?? journal.children.some(({ restingSince }) => restingSince);
  if (hasHadLoss && latest.data?.length === 0) return null;

  return (
    <View style={styles.lately}>
      <AppText variant="heading">Lately</AppText>
      <Loaded query={latest}>
        {(items) => (items.length > 0 ? <Items items={items} /> : <FirstMemoryOffer />)}
      </Loaded>
    </View>
  );
}

function Items({ items }: { items: TimelineItem[] }) {
  const hasRoomForTiles = useWindowDimensions().fontScale <= LARGEST_TEXT_IN_TILES;
  const tiles = hasRoomForTiles ? items.filter(isStory) : [];
  const rows = hasRoomForTiles ? items.filter((item) => !isStory(item)) : items;
  return (
    <>
      {tiles.length > 0 && (
        <View style={styles.tiles}>
          {tiles.map((story) => (
            <View key={story.id} style={styles.tile}>
              <StoryTile story={story} />
            </View>
          ))}
        </View>
      )}
      <RetryBadge mediaIds={tiles.flatMap(({ data }) => data.mediaIds)} />
      {rows.length > 0 && (
        <Card padding="rows">
          {rows.map((item) =>
            item.kind === 'careDay' ? (
              <CareDayRow key={item.id} careDay={item} />
            ) : (
              <EntryRow key={item.id} entry={item} />
            ),
          )}
        </Card>
      )}
    </>
  );
}

function FirstMemoryOffer() {
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <Row
        icon="sunny-outline"
        tint="yellow"
        title="Keep a first memory"
        detail="A photo or a line is plenty, whenever you like."
        onPress={() => navigation.navigate('MemoryEditor', {})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  lately: { gap: space.sm },
  tiles: { flexDirection: 'row', marginHorizontal: -space.xs, marginBottom: space.xs },
  tile: { width: `${100 / LATELY_COUNT}%`, paddingHorizontal: space.xs },
});
