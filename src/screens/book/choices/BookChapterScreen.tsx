import { withChapter, withListed } from '@plumlet/core/book/draftEdits';
import type { BookInput, BookMemory } from '@plumlet/core/book/types';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { photosOf } from '@plumlet/core/records/memory';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { whenBeneath } from '../../../components/entries/byline';
import { MEMORY_APPEARANCE } from '../../../components/entries/summarizeMemory';
import { Icon } from '../../../components/Icon';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { RecyclingList } from '../../../components/RecyclingList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import { TopBar } from '../../../components/TopBar';
import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import type { ScreenProps } from '../../../navigation/routes';
import { chapterChoices, isMemoryChosen, withMemory } from '../../../services/book/choices';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { PhotoChoice, PhotoChoices } from '../PhotoChoice';
import { useBookInput, useEditBookDraft } from '../useBook';

export function BookChapterScreen({ route }: ScreenProps<'BookChapter'>) {
  return (
    <Screen bar={<TopBar title="In the book" />} scrolls={false}>
      <Loaded query={useBookInput()}>
        {(input) => <MemoryChoices chapterId={route.params.id} input={input} />}
      </Loaded>
    </Screen>
  );
}

function MemoryChoices({ chapterId, input }: { chapterId: string; input: BookInput }) {
  const styles = useStyles(themedStyles);
  const editBookDraft = useEditBookDraft();
  const choices = chapterChoices(input, useJournal().chapters);
  const choice = choices.find(({ chapter }) => chapter.id === chapterId);
  if (!choice)
    return <EmptyState icon="book-outline" message="This chapter has no memories now." />;

  const { chapter, isTicked, memories } = choice;
  const tickChapter = () => editBookDraft((draft) => withChapter(draft, chapterId, true));
  const heading = (
    <View style={styles.heading}>
      <ScreenHeading eyebrow={chapter.label} title={chapter.title}>
        Whatever you untick stays in your journal.
      </ScreenHeading>
      {!isTicked && (
        <Notice tint="yellow" action={{ label: 'Put it in the book', onPress: tickChapter }}>
          This whole chapter is left out.
        </Notice>
      )}
    </View>
  );
  return (
    <RecyclingList
      data={memories}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MemoryChoice memory={item} draft={input.draft} />}
      ListHeaderComponent={heading}
      contentContainerStyle={styles.list}
    />
  );
}

function MemoryChoice({ memory, draft }: { memory: BookMemory; draft: BookDraft }) {
  const family = useFamily();
  const styles = useStyles(themedStyles);
  const editBookDraft = useEditBookDraft();
  const { data } = memory;
  const title = headlineOf(data, family.dateWords);
  const isChosen = isMemoryChosen(draft, memory);
  const photos = isChosen ? photosOf(data) : [];
  const privacy = isChosen ? ' · private, and in the book' : ' · private';
  const icon = data.private ? 'lock-closed' : MEMORY_APPEARANCE[data.type].icon;

  return (
    <View style={styles.memory}>
      <Tappable
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => editBookDraft((latest) => withMemory(latest, memory, !isChosen))}
      >
        <Row
          leading={<TickMark isTicked={isChosen} />}
          title={title}
          detail={whenBeneath(title, data.occurredAt, family) + (data.private ? privacy : '')}
          lines={2}
          trailing={<Icon name={icon} size={18} color="secondaryInk" />}
        />
      </Tappable>
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoChoices>
            {photos.map(({ id }, index) => {
              const isIn = !draft.leftOutIds?.includes(id);
              return (
                <PhotoChoice
                  key={id}
                  id={id}
                  role="checkbox"
                  label={`Photo ${index + 1} of ${title}`}
                  isChosen={isIn}
                  onPress={() =>
                    editBookDraft((latest) => withListed(latest, 'leftOutIds', id, isIn))
                  }
                />
              );
            })}
          </PhotoChoices>
        </View>
      )}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    list: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
    heading: { gap: space.sm, paddingBottom: space.md },
    memory: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
    photos: { paddingLeft: space.xxl + 6, paddingBottom: space.sm },
  });
