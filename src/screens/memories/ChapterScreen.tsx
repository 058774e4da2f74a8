import { chapterDates } from '@plumlet/core/family/chapters';
import { chapterDetailsId } from '@plumlet/core/records/ids';
import { SCENE } from '@plumlet/core/garden/scene';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StoryCard } from '../../components/entries/StoryCard';
import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { IconButton } from '../../components/IconButton';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { usePagedRecords } from '../../hooks/usePagedRecords';
import { useShelf } from '../../hooks/useShelf';
import type { MemoriesTabProps } from '../../navigation/routes';
import { CHAPTER_PAGE_SIZE, readChapter } from '../../services/journal/chapterContents';
import type { FamilyChapter } from '@plumlet/core/family/familyFacts';
import { memoryOf, STORY_KINDS, type Story } from '../../services/journal/stories';
import { radius, space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { BirthStoryCard } from '../birth/BirthStoryCard';
import { ChapterRow } from './ChapterRow';
import { Gone } from './Gone';

export function ChapterScreen({ route, navigation }: MemoriesTabProps<'Chapter'>) {
  const { id } = route.params;
  const chapter = useFamily().chapters.find((each) => each.id === id);
  if (!chapter) return <Gone what="Chapter" />;

  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit this chapter"
      onPress={() => navigation.navigate('ChapterEditor', { id })}
    />
  );
  return (
    <Screen bar={<TopBar title={chapter.label} right={edit} />} scrolls={false}>
      <Pages key={id} chapter={chapter} onTurnTo={(next) => navigation.setParams({ id: next })} />
      <AddButton
        label="Add a memory to this chapter"
        onPress={() => navigation.navigate('MemoryEditor', { chapterId: id })}
      />
    </Screen>
  );
}

interface PagesProps {
  chapter: FamilyChapter;
  onTurnTo: (chapterId: string) => void;
}

function Pages({ chapter, onTurnTo }: PagesProps) {
  const { chapters } = useFamily();
  const stories = usePagedRecords({
    key: ['chapter', chapter.id, chapter.from, chapter.to, chapters.map(({ id }) => id)],
    topics: STORY_KINDS,
    firstPageSize: CHAPTER_PAGE_SIZE,
    read: ({ database }, page) => readChapter(database, chapters, chapter, page),
  });

  return (
    <Loaded query={stories}>
      {(data) => (
        <PagedList
          data={data.filter(({ kind }) => kind !== 'birthStory')}
          keyExtractor={({ id }) => id}
          getItemType={(story) => memoryOf(story).type}
          renderItem={renderCard}
          onEndReached={stories.readMore}
          ListHeaderComponent={<Opening chapter={chapter} />}
          ListEmptyComponent={<OpenPages chapter={chapter} />}
          ListFooterComponent={
            <View style={styles.foot}>
              {!stories.hasMore && <NextChapter chapter={chapter} onTurnTo={onTurnTo} />}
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

function Opening({ chapter }: { chapter: FamilyChapter }) {
  return (
    <View style={styles.head}>
      <PageHeading eyebrow={chapterDates(chapter) || 'The beginning'} title={chapter.title} />
      {chapter.opening ? (
        <AppText variant="lead" style={styles.opening}>
          {chapter.opening}
        </AppText>
      ) : null}
      <KeptCopyNotice recordId={chapterDetailsId(chapter.id)} />
      {chapter.id === 'birth' && <BirthStoryCard />}
    </View>
  );
}

function OpenPages({ chapter }: { chapter: FamilyChapter }) {
  const { today } = useFamily();
  return (
    <View style={styles.open}>
      <ChapterPicture chapter={chapter} style={styles.picture} />
      <AppText align="center" color="secondaryInk">
        {chapter.to < today
          ? 'These pages stay open. If something from those days comes back to you, it has a place here.'
          : 'These pages are yours. A photo or a line is plenty, whenever you like.'}
      </AppText>
    </View>
  );
}

function NextChapter({ chapter, onTurnTo }: PagesProps) {
  const next = useShelf().data?.findLast((shelved) => shelved.chapter.from > chapter.from);
  if (!next) return null;
  return (
    <Card padding="rows" tint="violet">
      <ChapterRow
        {...next}
        detail={`Next · ${next.chapter.label}`}
        onPress={() => onTurnTo(next.chapter.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.md },
  opening: { fontFamily: fonts.serifItalic, lineHeight: 25, marginBottom: space.xs },
  card: { paddingBottom: space.md },
  open: { gap: space.lg, paddingBottom: space.xl },
  picture: { aspectRatio: SCENE.width / SCENE.height, borderRadius: radius.card },
  foot: { paddingBottom: ADD_BUTTON_CLEARANCE - space.lg },
});
