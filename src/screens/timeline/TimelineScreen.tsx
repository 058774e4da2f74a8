import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EarlierButton, SHOW_EARLIER } from '../../components/EarlierButton';
import { EmptyState } from '../../components/EmptyState';
import { FamilyBar } from '../../components/FamilyBar';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { DayList } from './DayList';
import { JumpSheet } from './JumpSheet';
import { TypeChips, type TypeFilter } from './TypeChips';
import { useTimeline } from './useTimeline';

/** Each journal starts with its own filter and position. */
export const TimelineScreen = () => <Timeline key={useJournal().id} />;

function Timeline() {
  const styles = useStyles(themedStyles);
  const { today } = useFamily();
  const { chapters } = useJournal();
  const [filter, setFilter] = useState<TypeFilter | null>(null);
  // Counted, so that a second jump to one chapter goes back there too.
  const [jump, setJump] = useState<{ chapterId?: string; count: number }>({ count: 0 });
  const jumpTo = (chapterId?: string) => setJump({ chapterId, count: jump.count + 1 });
  const [isJumping, setJumping] = useState(false);
  // Jumping to the present chapter is going back to today.
  const pastChapter = chapters.find(({ id, to }) => id === jump.chapterId && to < today);

  const timeline = useTimeline({ types: filter?.types, lastDay: pastChapter?.to });
  const { showEarlier } = timeline;

  if (timeline.data?.earlier.length === 0 && !filter && !pastChapter)
    return <EmptyTimeline onShowEarlier={showEarlier} />;
  return (
    <Screen bar={<FamilyBar />} scrolls={false}>
      <View style={styles.tools}>
        <View style={styles.fills}>
          <TypeChips chosen={filter} onChoose={setFilter} />
        </View>
        <IconButton
          icon="calendar-outline"
          label="Jump to a chapter"
          color="action"
          onPress={() => setJumping(true)}
          style={styles.jump}
        />
      </View>
      {pastChapter && (
        <View style={styles.jumpBanner}>
          <AppText variant="strong" style={styles.fills}>
            Jumped to “{pastChapter.label}”
          </AppText>
          <Button tone="quiet" label="Back to today" onPress={() => jumpTo()} style={styles.back} />
        </View>
      )}
      <Loaded query={timeline}>
        {({ earlier, later }) => {
          // The list would open on some other chapter's days.
          if (pastChapter && (earlier[0]?.happenedAt ?? '') < pastChapter.from) {
            return (
              <NoneInChapter
                label={pastChapter.label}
                filter={filter}
                onShowAll={() => setFilter(null)}
              />
            );
          }
          if (earlier.length + later.length > 0) {
            return (
              <DayList
                key={`${filter?.label} ${jump.count}`}
                earlier={earlier}
                later={later}
                onStartReached={timeline.readLater}
                onEndReached={timeline.readEarlier}
                onShowEarlier={showEarlier}
              />
            );
          }
          if (showEarlier) return <EarlierButton onPress={showEarlier} />;
          return <EmptyState icon="time-outline" message="It’s quiet here. Try another type." />;
        }}
      </Loaded>
      {isJumping && <JumpSheet onJump={jumpTo} onClose={() => setJumping(false)} />}
    </Screen>
  );
}

interface NoneInChapterProps {
  label: string;
  filter: TypeFilter | null;
  onShowAll: () => void;
}

function NoneInChapter({ label, filter, onShowAll }: NoneInChapterProps) {
  const noun = filter?.noun ?? filter?.label.toLowerCase() ?? 'entries';
  return (
    <EmptyState
      icon="time-outline"
      message={`There are no ${noun} from the days of “${label}”.`}
      action={filter ? { label: 'Show all types', onPress: onShowAll } : undefined}
    />
  );
}

function EmptyTimeline({ onShowEarlier }: { onShowEarlier?: () => void }) {
  const navigation = useNavigation();
  if (onShowEarlier) {
    return (
      <Screen bar={<FamilyBar />}>
        <EmptyState
          icon="time-outline"
          message="Everything you kept is here, whenever you want it."
          action={{ label: SHOW_EARLIER, onPress: onShowEarlier }}
        />
      </Screen>
    );
  }
  return (
    <Screen bar={<FamilyBar />}>
      <EmptyState
        icon="time-outline"
        message="What you keep will gather here, day by day."
        action={{ label: 'Keep a memory', onPress: () => navigation.navigate('MemoryEditor', {}) }}
      />
    </Screen>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    tools: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: space.xs,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    fills: { flex: 1 },
    jump: { width: 64, borderLeftWidth: 1, borderRadius: 0, borderColor: colors.hairline },
    jumpBanner: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.gutter,
      paddingRight: space.xs,
      backgroundColor: colors.violetFill,
    },
    back: { maxWidth: '50%' },
  });
