import { withChapter } from '@plumlet/core/book/draftEdits';
import { countOf } from '@plumlet/core/calendar/wording';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import type { ChapterChoice, Contents } from '../../../services/book/choices';
import type { LaidOut } from '../../../services/book/OpenBook';
import { Selection } from '../../../services/book/Selection';
import { space, TOUCH_SIZE } from '../../../styles/tokens';
import { CodesSwitch } from '../ordering/CodesSwitch';
import { useEditBookDraft } from '../useBook';
import { ClosingChoices } from './ClosingChoices';
import { LengthChoices, SpanChoices } from './SizeChoices';

/** What goes into the book. */
export function ChaptersTab({ contents, laidOut }: { contents: Contents; laidOut?: LaidOut }) {
  const navigation = useNavigation();
  const { chapters, spans } = contents;
  const { draft } = contents.input;
  const book = laidOut?.book;
  const selection = useMemo(() => new Selection(draft, book), [draft, book]);

  if (chapters.length === 0) {
    return (
      <>
        <SpanChoices draft={draft} spans={spans} />
        <EmptyState
          icon="book-outline"
          message="A chapter joins the book with its first memory."
          action={{ label: 'Add a memory', onPress: () => navigation.navigate('MemoryEditor', {}) }}
        />
      </>
    );
  }
  return (
    <>
      <SpanChoices draft={draft} spans={spans} />
      <LengthChoices draft={draft} laidOut={laidOut} />
      <Field label="Chapters to print">
        <Card padding="rows">
          {chapters.map((choice) => (
            <ChapterRow key={choice.chapter.id} choice={choice} selection={selection} />
          ))}
        </Card>
      </Field>
      <ClosingChoices draft={draft} pages={book?.closingPages ?? []} />
      <CodesSwitch draft={draft} />
    </>
  );
}

function summaryOf({ chapter, isTicked, memories }: ChapterChoice, selection: Selection): string {
  if (!isTicked) return `${chapter.label} · left out`;
  const chosen = memories.filter((memory) => selection.hasMemory(memory)).length;
  const some = chosen < memories.length ? `${chosen} of ` : '';
  return `${chapter.label} · ${some}${countOf(memories.length, 'memory', 'memories')}`;
}

function ChapterRow({ choice, selection }: { choice: ChapterChoice; selection: Selection }) {
  const navigation = useNavigation();
  const editBookDraft = useEditBookDraft();
  const { chapter, isTicked } = choice;
  return (
    <View style={styles.choice}>
      <Tappable
        role="checkbox"
        aria-label={chapter.title}
        aria-checked={isTicked}
        onPress={() => editBookDraft((draft) => withChapter(draft, chapter.id, !isTicked))}
        style={styles.tick}
      >
        <TickMark isTicked={isTicked} />
      </Tappable>
      <View style={styles.chapter}>
        <Row
          title={chapter.title}
          detail={summaryOf(choice, selection)}
          onPress={() => navigation.navigate('BookChapter', { id: chapter.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', marginLeft: -space.md, gap: 2 },
  tick: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  chapter: { flex: 1 },
});
