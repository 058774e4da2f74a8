import { withChapter } from '@plumlet/core/book/draftEdits';
import type { BookInput } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import { useJournal } from '../../../contexts/JournalContext';
import { chapterChoices, isMemoryChosen, type ChapterChoice } from '../../../services/book/choices';
import { space, TOUCH_SIZE } from '../../../styles/tokens';
import { CodesSwitch } from '../ordering/CodesSwitch';
import { useEditBookDraft } from '../useBook';

function summaryOf({ chapter, isTicked, memories }: ChapterChoice, draft: BookDraft): string {
  if (!isTicked) return `${chapter.label} · left out`;
  const chosen = memories.filter((memory) => isMemoryChosen(draft, memory)).length;
  const some = chosen < memories.length ? `${chosen} of ` : '';
  return `${chapter.label} · ${some}${countOf(memories.length, 'memory', 'memories')}`;
}

export function ChapterChoices({ input }: { input: BookInput }) {
  const navigation = useNavigation();
  const editBookDraft = useEditBookDraft();
  const choices = chapterChoices(input, useJournal().chapters);

  if (choices.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        message="A chapter joins the book with its first memory."
        action={{ label: 'Add a memory', onPress: () => navigation.navigate('MemoryEditor', {}) }}
      />
    );
  }
  return (
    <>
      <CodesSwitch draft={input.draft} />
      <AppText color="secondaryInk">
        Tick the chapters to print. Open one to choose among its memories and photos.
      </AppText>
      <Card padding="rows">
        {choices.map((choice) => {
          const { chapter, isTicked } = choice;
          return (
            <View key={chapter.id} style={styles.choice}>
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
                  detail={summaryOf(choice, input.draft)}
                  onPress={() => navigation.navigate('BookChapter', { id: chapter.id })}
                />
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', marginLeft: -space.xs, gap: space.sm },
  tick: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  chapter: { flex: 1 },
});
