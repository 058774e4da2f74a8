import { BIRTH } from '@plumlet/core/family/chapterOutlines';
import { chapterDates } from '@plumlet/core/family/chapters';
import type { JournalChapter } from '@plumlet/core/family/journals';
import { SCENE } from '@plumlet/core/garden/scene';
import { chapterDetailsId } from '@plumlet/core/records/ids';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StoryCard } from '../../components/entries/StoryCard';
import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { DraftOffer } from '../../components/DraftOffer';
import { IconButton } from '../../components/IconButton';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import { useShelf } from '../../hooks/useShelf';
import type { MemoriesTabProps } from '../../navigation/routes';
import { CHAPTER_PAGE_SIZE, readChapter } from '../../services/journal/chapterContents';
import { memoryOf, STORY_KINDS, type Story } from '../../services/journal/stories';
import { radius, space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { BirthStoryCards } from '../birth/BirthStoryCards';
import { ChapterRow } from './ChapterRow';
import { NotFound } from './NotFound';
import { StrayWordsCard } from './StrayWordsCard';

export function ChapterScreen({ route, navigation }: MemoriesTabProps<'Chapter'>) {
  const { id } = route.params;
  const chapter = useJournal().chapters.find((each) => each.id === id);
  if (!chapter) return <NotFound what="Chapter" />;

  const buttons = (
    <>
      <IconButton
        icon="share-outline"
        label="Share this chapter"
        onPress={() => navigation.navigate('ShareChapter', { id })}
      />
      <IconButton
        icon="create-outline"
        label="Edit this chapter"
        onPress={() => navigation.navigate('ChapterEditor', { id })}
      />
    </>
  );
  return (
    <Screen bar={<TopBar title={chapter.label} right={buttons} />} scrolls={false}>
      <StoryList
        key={id}
        chapter={chapter}
        onOpenChapter={(next) => navigation.setParams({ id: next })}
      />
      <AddButton
        label="Add a memory to this chapter"
        onPress={() => navigation.navigate('MemoryEditor', { chapterId: id })}
      />
    </Screen>
  );
}

interface ChapterProps {
  chapter: JournalChapter;
  onOpenChapter: (chapterId: string) => void;
}

function StoryList({ chapter, onOpenChapter }: ChapterProps) {
  const journal = useJournal();
  const stories = useInfiniteRecords({
    key: ['chapter', chapter.id, chapter.from, chapter.to, journal.chapters.map(({ id }) => id)],
    topics: STORY_KINDS,
    firstBatchSize: CHAPTER_PAGE_SIZE,
    read: ({ database }, batch) => readChapter(database, journal, chapter, batch),
  });

  return (
    <Loaded query={stories}>
      {(data) => (
        <AppList
          data={data.filter(({ kind }) => kind !== 'birthStory')}
          keyExtractor={({ id }) => id}
          getItemType={(story) => memoryOf(story).type}
          renderItem={renderCard}
          onEndReached={stories.readMore}
          ListHeaderComponent={<ChapterHeader chapter={chapter} />}
          ListEmptyComponent={<EmptyChapter chapter={chapter} />}
          ListFooterComponent={
            <View style={styles.foot}>
              {!stories.hasMore && <NextChapter chapter={chapter} onOpenChapter={onOpenChapter} />}
            </View>
          }
        />
      )}
    </Loaded>
  );
}

const renderCard = ({ item }: { item: Story }) => (
  <View style={styles.card}>
    <StoryCard story={item} />
  </View>
);

function ChapterHeader({ chapter }: { chapter: JournalChapter }) {
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  return (
    <View style={styles.head}>
      <ScreenHeading
        eyebrow={chapterDates(chapter, dateWords) || 'The beginning'}
        title={chapter.title}
      />
      {chapter.opening ? (
        <AppText variant="lead" style={styles.opening}>
          {chapter.opening}
        </AppText>
      ) : null}
      {chapter.strayWords?.map((words) => (
        <StrayWordsCard key={words.chapterId} {...words} />
      ))}
      <DraftOffer
        name={chapterDetailsId(chapter.id)}
        title="Finish your changes"
        onPress={() => navigation.navigate('ChapterEditor', { id: chapter.id })}
      />
      <KeptCopyNotice recordId={chapterDetailsId(chapter.id)} />
      {chapter.topic === BIRTH.topic && <BirthStoryCards />}
    </View>
  );
}

function EmptyChapter({ chapter }: { chapter: JournalChapter }) {
  const { today } = useFamily();
  return (
    <View style={styles.empty}>
      <ChapterPicture chapter={chapter} style={styles.picture} />
      <AppText align="center" color="secondaryInk">
        {chapter.to < today
          ? 'These pages stay open. If something from those days comes back to you, it has a place here.'
          : 'These pages are yours. A photo or a line is plenty, whenever you like.'}
      </AppText>
    </View>
  );
}

function NextChapter({ chapter, onOpenChapter }: ChapterProps) {
  const next = useShelf().data?.findLast((shelved) => shelved.chapter.from > chapter.from);
  if (!next) return null;
  return (
    <Card padding="rows" tint="violet">
      <ChapterRow
        {...next}
        detail={`Next · ${next.chapter.label}`}
        onPress={() => onOpenChapter(next.chapter.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.md },
  opening: { fontFamily: fonts.serifItalic, lineHeight: 25, marginBottom: space.xs },
  card: { paddingBottom: space.md },
  empty: { gap: space.lg, paddingBottom: space.xl },
  picture: { aspectRatio: SCENE.width / SCENE.height, borderRadius: radius.card },
  foot: { paddingBottom: ADD_BUTTON_CLEARANCE - space.lg },
});
