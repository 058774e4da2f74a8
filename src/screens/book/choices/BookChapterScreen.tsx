import { withChapter } from '@plumlet/core/book/draftEdits';
import type { Book, BookMemory } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import { photosOf } from '@plumlet/core/records/memory';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { factLine, whenBeneath } from '../../../components/entries/byline';
import { MEMORY_APPEARANCE } from '../../../components/entries/summarizeMemory';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { RecyclingList } from '../../../components/RecyclingList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import { TopBar } from '../../../components/TopBar';
import { useFamily } from '../../../contexts/FamilyContext';
import type { ScreenProps } from '../../../navigation/routes';
import { withMemory, withPhoto, type Contents } from '../../../services/book/choices';
import { Selection } from '../../../services/book/Selection';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { PhotoChoice, PhotoChoices } from '../PhotoChoice';
import { UndoButton } from '../UndoButton';
import { useBook, useEditBookDraft } from '../useBook';

export function BookChapterScreen({ route }: ScreenProps<'BookChapter'>) {
  const state = useBook();
  const { contents, laidOut, error } = state;
  // Only the layout knows which photos a shortened book has.
  const isKnown = contents && !error && (laidOut || !contents.input.draft.length);
  return (
    <Screen bar={<TopBar title="In the book" right={<UndoButton />} />} scrolls={false}>
      {isKnown ? (
        <MemoryChoices chapterId={route.params.id} contents={contents} book={laidOut?.book} />
      ) : (
        <BookWait state={state} />
      )}
    </Screen>
  );
}

interface Props {
  chapterId: string;
  contents: Contents;
  book?: Book;
}

function MemoryChoices({ chapterId, contents, book }: Props) {
  const styles = useStyles(themedStyles);
  const editBookDraft = useEditBookDraft();
  const { draft } = contents.input;
  const selection = useMemo(() => new Selection(draft, book), [draft, book]);
  const choice = contents.chapters.find(({ chapter }) => chapter.id === chapterId);
  if (!choice)
    return <EmptyState icon="book-outline" message="This chapter has no memories now." />;

  const { chapter, isTicked, memories } = choice;
  const tickChapter = () => editBookDraft((latest) => withChapter(latest, chapterId, true));
  const thinned = memories.flatMap((memory) => selection.thinnedPhotoIdsOf(memory)).length;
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
      {thinned > 0 && (
        <Notice icon="images-outline">
          {`For about ${draft.length} pages, the book leaves out ${countOf(thinned, 'photo')} here. Any that you tick will stay.`}
        </Notice>
      )}
    </View>
  );
  return (
    <RecyclingList
      data={memories}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MemoryChoice memory={item} selection={selection} />}
      ListHeaderComponent={heading}
      contentContainerStyle={styles.list}
    />
  );
}

function MemoryChoice({ memory, selection }: { memory: BookMemory; selection: Selection }) {
  const family = useFamily();
  const styles = useStyles(themedStyles);
  const editBookDraft = useEditBookDraft();
  const { data } = memory;
  const title = headlineOf(data, family.dateWords);
  const isChosen = selection.hasMemory(memory);
  const photos = selection.isTicked(memory) ? photosOf(data) : [];
  const privacy = isChosen ? 'private, and in the book' : 'private';
  const icon = data.private ? 'lock-closed' : MEMORY_APPEARANCE[data.type].icon;

  const toggle = () => editBookDraft((latest) => withMemory(latest, memory, !isChosen));

  return (
    <View style={styles.memory}>
      <Tappable role="checkbox" aria-checked={isChosen} onPress={toggle}>
        <Row
          leading={<TickMark isTicked={isChosen} />}
          title={title}
          detail={factLine(whenBeneath(title, data.occurredAt, family), data.private && privacy)}
          lines={2}
          trailing={<Icon name={icon} size={18} color="secondaryInk" />}
        />
      </Tappable>
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoChoices>
            {photos.map((photo, index) => {
              const { id } = photo;
              const isIn = selection.hasPhoto(id);
              return (
                <PhotoChoice
                  key={id}
                  photo={photo}
                  role="checkbox"
                  label={`Photo ${index + 1} of ${title}`}
                  isChosen={isIn}
                  onPress={() => editBookDraft((latest) => withPhoto(latest, id, !isIn))}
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
