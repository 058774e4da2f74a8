import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EarlierButton } from '../../components/EarlierButton';
import { CareDayRow } from '../../components/entries/CareDayRow';
import { EntryRow } from '../../components/entries/EntryRow';
import { StoryCard } from '../../components/entries/StoryCard';
import { TwoWayList } from '../../components/TwoWayList';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { TimelineItem } from '../../services/journal/foldedTimeline';
import { isStory, memoryOf, type Story } from '../../services/journal/stories';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

/** A day's heading, or one of the entries beneath it. */
type DayListItem = { kind: 'day'; id: Day } | TimelineItem;

interface Props {
  /** The list opens on the first of these. Newest first. */
  earlier: TimelineItem[];
  /** After a jump, what lies above that place. Oldest first. */
  later: TimelineItem[];
  onStartReached: () => void;
  onEndReached: () => void;
  /** Given while the list stops short of an ended pregnancy. */
  onShowEarlier?: () => void;
}

export function DayList({ earlier, later, onStartReached, onEndReached, onShowEarlier }: Props) {
  const { items, headingIndices } = useMemo(
    () => underDayHeadings([...later].reverse().concat(earlier)),
    [earlier, later],
  );
  const linesAbove = useMemo(() => underDayHeadings(later).items.length, [later]);

  return (
    <TwoWayList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={(item) =>
        item.kind !== 'day' && isStory(item) ? memoryOf(item).type : item.kind
      }
      renderItem={renderItem}
      stickyHeaderIndices={headingIndices}
      opensAt={linesAbove}
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      ListFooterComponent={onShowEarlier && <EarlierButton onPress={onShowEarlier} />}
    />
  );
}

const dayOfItem = (item: TimelineItem) =>
  dayOf(item.kind === 'careDay' ? item.happenedAt : (item.happenedAt ?? item.updatedAt));

function underDayHeadings(entries: TimelineItem[]) {
  const items: DayListItem[] = [];
  const headingIndices: number[] = [];
  let lastDay: Day | undefined;
  for (const entry of entries) {
    const day = dayOfItem(entry);
    if (day !== lastDay) {
      headingIndices.push(items.length);
      items.push({ kind: 'day', id: day });
    }
    items.push(entry);
    lastDay = day;
  }
  return { items, headingIndices };
}

function renderItem({ item, target }: ListRenderItemInfo<DayListItem>) {
  if (item.kind === 'day') return <DayHeading day={item.id} isStuck={target === 'StickyHeader'} />;
  if (item.kind === 'careDay') return <CareDayRow careDay={item} showsDay={false} />;
  if (!isStory(item)) return <EntryRow entry={item} showsDay={false} />;
  return <StoryLine story={item} />;
}

function StoryLine({ story }: { story: Story }) {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.card}>
      <StoryCard story={story} showsDay={false} />
    </View>
  );
}

function DayHeading({ day, isStuck }: { day: Day; isStuck: boolean }) {
  const styles = useStyles(themedStyles);
  const { today, dateWords } = useFamily();
  const { dates } = useJournal();
  return (
    // The list draws a second copy at its top, outside its own gutters.
    <View aria-hidden={isStuck} style={[styles.heading, isStuck && styles.stuck]}>
      <AppText variant="heading">{dateWords.friendlyDate(day, today)}</AppText>
      <AppText variant="eyebrow">{ageLabel(dates, day)}</AppText>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { paddingVertical: space.xs + 2 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: space.md,
      paddingTop: space.md,
      paddingBottom: space.xs + 2,
      backgroundColor: colors.background,
    },
    stuck: { paddingHorizontal: space.gutter },
  });
