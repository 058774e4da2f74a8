import { briefChapterDates } from '@plumlet/core/family/briefChapterDates';
import type { JournalChapter } from '@plumlet/core/family/journals';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../../../components/AddButton';
import { AppText } from '../../../components/AppText';
import { EarlierButton } from '../../../components/EarlierButton';
import { Loaded } from '../../../components/Loaded';
import { TwoWayList } from '../../../components/TwoWayList';
import { useFamily } from '../../../contexts/FamilyContext';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import type { GridLine } from './gridLines';
import { GridRow } from './GridRow';
import { useGridLines } from './useGridLines';

interface Props {
  /** Newest first. */
  chapters: JournalChapter[];
  /** The chapter to open on. */
  startId?: string;
  /** Given while an ended pregnancy is held back. */
  onShowEarlier?: () => void;
}

export function Grid({ chapters, startId, onShowEarlier }: Props) {
  const query = useGridLines(chapters, startId);
  return (
    <Loaded query={query}>
      {(sides) => (
        <LineList
          {...sides}
          onStartReached={query.readLater}
          onEndReached={query.readEarlier}
          onShowEarlier={query.hasEarlier ? undefined : onShowEarlier}
        />
      )}
    </Loaded>
  );
}

interface ListProps extends Pick<Props, 'onShowEarlier'> {
  later: GridLine[];
  /** The list opens on the first of these. */
  earlier: GridLine[];
  onStartReached: () => void;
  onEndReached: () => void;
}

function LineList({ later, earlier, onStartReached, onEndReached, onShowEarlier }: ListProps) {
  const styles = useStyles(themedStyles);
  const { lines, headingIndices } = useMemo(() => {
    const lines = [...later, ...earlier];
    return {
      lines,
      headingIndices: lines.flatMap(({ kind }, index) => (kind === 'heading' ? index : [])),
    };
  }, [later, earlier]);

  return (
    <TwoWayList
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderLine}
      stickyHeaderIndices={headingIndices}
      opensAt={later.length}
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListFooterComponent={onShowEarlier && <EarlierButton onPress={onShowEarlier} />}
    />
  );
}

function renderLine({ item, target }: ListRenderItemInfo<GridLine>) {
  if (item.kind === 'photos') return <GridRow photos={item.photos} />;
  return <ChapterHeading chapter={item.chapter} isStuck={target === 'StickyHeader'} />;
}

function ChapterHeading({ chapter, isStuck }: { chapter: JournalChapter; isStuck: boolean }) {
  const styles = useStyles(themedStyles);
  const { dateWords } = useFamily();
  return (
    // The list draws a second copy at its top.
    <View aria-hidden={isStuck} style={styles.heading}>
      <View style={styles.when}>
        <AppText variant="eyebrow">{chapter.label}</AppText>
        <AppText variant="caption">{briefChapterDates(chapter, dateWords)}</AppText>
      </View>
      <AppText variant="heading" numberOfLines={1}>
        {chapter.title}
      </AppText>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    content: { paddingBottom: ADD_BUTTON_CLEARANCE },
    heading: {
      gap: 2,
      paddingHorizontal: space.gutter,
      paddingVertical: space.sm + 2,
      backgroundColor: colors.background,
    },
    when: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
  });
