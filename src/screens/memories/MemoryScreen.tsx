import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOfMemory } from '@plumlet/core/family/chapters';
import { agesIn } from '@plumlet/core/family/labels';
import { nounOf } from '@plumlet/core/photos/wording';
import { photosOf, recordingOf } from '@plumlet/core/records/memory';
import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DraftOffer } from '../../components/DraftOffer';
import { bylineOf, factLine, timeOfMemory } from '../../components/entries/byline';
import { EntryMarks } from '../../components/entries/EntryMarks';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { RetryBadge } from '../../components/RetryBadge';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { VoicePlayer } from '../../components/voice/VoicePlayer';
import { useFamily } from '../../contexts/FamilyContext';
import { JournalOf, useJournal } from '../../contexts/JournalContext';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { memoryDraftName } from '../../services/store/memoryDrafts';
import type { StoredRecord } from '../../services/store/storedRecord';
import { space } from '../../styles/tokens';
import { AddedLines } from './AddedLines';
import { DeletedActions } from './DeletedActions';
import { DeleteRow } from './DeleteRow';
import { MemoryNotices } from './MemoryNotices';
import { MemoryPhoto } from './MemoryPhoto';
import { MemoryWords } from './MemoryWords';
import { NotFound } from './NotFound';

type Props = ScreenProps<'Memory'>;

export function MemoryScreen({ route, navigation }: Props) {
  const query = useRecord('memory', route.params.id);
  if (query.data) {
    return (
      <JournalOf childIds={query.data.data.childIds}>
        <MemoryView record={query.data} navigation={navigation} />
      </JournalOf>
    );
  }
  if (query.data === null) return <NotFound what="Memory" />;
  return (
    <Screen bar={<TopBar title="" />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function MemoryView({
  record,
  navigation,
}: { record: StoredRecord<'memory'> } & Pick<Props, 'navigation'>) {
  const family = useFamily();
  const { dateWords } = family;
  const { chapters } = useJournal();
  const { id, data: memory } = record;
  const day = dayOf(memory.occurredAt);
  const chapter = chapterOfMemory(chapters, memory);
  const recording = recordingOf(memory);
  const canChange = record.authorId === family.user.id && !memory.deletedAt;

  const [leadPhoto, ...morePhotos] = photosOf(memory).map((photo, index, { length }) => (
    <MemoryPhoto
      key={photo.id}
      photo={photo}
      label={`${nounOf(photo)} ${index + 1} of ${length}`}
      isFullWidth={index === 0}
      onPress={() => navigation.navigate('Photos', { id, photoId: photo.id })}
    />
  ));
  // An untitled memory has its date for a heading.
  const barTitle = memory.title.trim() ? dateWords.fullDate(day) : chapter.title;
  const edit = () => navigation.navigate('MemoryEditor', { id });
  const share = () => navigation.navigate('ShareMemory', { id });
  const buttons = !memory.deletedAt && (
    <>
      <IconButton icon="share-outline" label="Share as a picture" onPress={share} />
      {canChange && <IconButton icon="create-outline" label="Edit" onPress={edit} />}
    </>
  );

  return (
    <Screen
      bar={<TopBar title={barTitle} right={buttons} />}
      scrolls={false}
      footer={
        memory.deletedAt ? <DeletedActions id={id} onDeleted={() => navigation.goBack()} /> : null
      }
    >
      <ScrollView>
        {leadPhoto}
        <View style={styles.content}>
          <MemoryNotices record={record} />
          <View style={styles.head}>
            <View style={styles.titles}>
              <ScreenHeading
                eyebrow={agesIn(family.journals, memory) || chapter.label}
                title={titleOf(memory, dateWords)}
              />
              <AppText variant="caption">
                {factLine(timeOfMemory(memory.occurredAt, dateWords), bylineOf(record, family))}
              </AppText>
            </View>
            <EntryMarks isSpecial={memory.special} isPrivate={memory.private} />
          </View>
          {canChange && (
            <DraftOffer name={memoryDraftName(id)} title="Finish your changes" onPress={edit} />
          )}
          <RetryBadge stories={[memory]} givesReason />
          {recording && (
            <Card>
              <VoicePlayer recording={recording} />
            </Card>
          )}
          <MemoryWords memory={memory} />
          {!memory.deletedAt && <AddedLines memory={record} />}
          {morePhotos}
          {!memory.deletedAt && (
            <Card padding="rows" style={styles.more}>
              <Row
                icon="book-outline"
                tint="violet"
                title={chapter.title}
                detail={chapter.label}
                lines={2}
                onPress={() => navigation.navigate('Chapter', { id: chapter.id })}
              />
              {canChange && <DeleteRow id={id} onDeleted={() => navigation.goBack()} />}
            </Card>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.gutter },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, gap: 2 },
  more: { marginTop: space.sm },
});
