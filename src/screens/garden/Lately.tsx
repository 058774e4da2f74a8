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
import { isStory, type Story } from '../../services/journal/stories';
import { TIMELINE_KINDS } from '../../services/journal/timeline';
import { space } from '../../styles/tokens';
import { StoryTile } from './StoryTile';

/** With larger text, a word wouldn't fit under a square, so the memories are rows too. */
const LARGEST_TEXT_IN_TILES = 1.3;

function useLately() {
  const { journals } = useFamily();
  const journal = useJournal();
  return useStoreQuery({
    key: ['lately', journals, journal.id],
    topics: TIMELINE_KINDS,
    read: ({ database }) => readLately(database, journals, journal),
  });
}

/** The latest memories, as pictures. */
export function LatelyMemories({ hasHeading }: { hasHeading: boolean }) {
  const journal = useJournal();
  const latest = useLately();
  const stories = latest.data?.filter(isStory) ?? [];

  const hasHadLoss =
    dayOfLatestLoss(journal.dates) ?? journal.children.some(({ restingSince }) => restingSince);
  if (hasHadLoss && latest.data && stories.length === 0) return null;

  return (
    <View style={styles.lately}>
      {hasHeading && <AppText variant="heading">Lately</AppText>}
      <Loaded query={latest}>
        {() => (stories.length > 0 ? <Stories stories={stories} /> : <FirstMemoryOffer />)}
      </Loaded>
    </View>
  );
}

export function LatelyLogs() {
  const entries = useLately().data?.filter((item) => !isStory(item)) ?? [];
  return entries.length > 0 && <Rows items={entries} />;
}

function Stories({ stories }: { stories: Story[] }) {
  const hasRoomForTiles = useWindowDimensions().fontScale <= LARGEST_TEXT_IN_TILES;
  if (!hasRoomForTiles) return <Rows items={stories} />;
  return (
    <>
      <View style={styles.tiles}>
        {stories.map((story) => (
          <View key={story.id} style={styles.tile}>
            <StoryTile story={story} />
          </View>
        ))}
      </View>
      <RetryBadge stories={stories.map(({ data }) => data)} />
    </>
  );
}

function Rows({ items }: { items: TimelineItem[] }) {
  return (
    <Card padding="rows">
      {items.map((item) =>
        item.kind === 'careDay' ? (
          <CareDayRow key={item.id} careDay={item} />
        ) : (
          <EntryRow key={item.id} entry={item} />
        ),
      )}
    </Card>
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
  tiles: { flexDirection: 'row', marginHorizontal: -space.xs },
  tile: { width: `${100 / LATELY_COUNT}%`, paddingHorizontal: space.xs },
});
