import { chapterIdIn } from '@plumlet/core/records/ids';
import { ALL_KINDS, type Kind } from '@plumlet/core/records/kinds';
import { StackActions, useNavigation } from '@react-navigation/native';

import { rejectionText } from '../../components/entries/byline';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readOriginal } from '../../services/journal/keptCopies';
import { keptUntil } from '../../services/journal/recentlyDeleted';
import type { StoredRecord } from '../../services/store/storedRecord';

/** Explains a memory that was deleted, refused by the server, or kept from a crossed edit. */
export function MemoryNotices({ record }: { record: StoredRecord<'memory'> }) {
  const { dateWords } = useFamily();
  const { deletedAt, keptFromId } = record.data;
  return (
    <>
      {deletedAt ? (
        <Notice tint="yellow" icon="trash-outline">
          {`You deleted this. It’s kept for you until ${dateWords.fullDate(keptUntil(deletedAt))}.`}
        </Notice>
      ) : null}
      {record.rejection ? (
        <Notice tint="pink" icon="cloud-offline-outline">
          {rejectionText(record.rejection)}
        </Notice>
      ) : null}
      {keptFromId && record.space === 'personal' ? <WhyItWasKept otherId={keptFromId} /> : null}
      <KeptCopyNotice recordId={record.id} />
    </>
  );
}

function WhyItWasKept({ otherId }: { otherId: string }) {
  const navigation = useNavigation();
  const { data: other } = useStoreQuery({
    key: ['original', otherId],
    topics: ALL_KINDS,
    read: ({ database }) => readOriginal(database, otherId),
  });
  const waysToOpen: Partial<Record<Kind, () => void>> = {
    memory: () => navigation.dispatch(StackActions.push('Memory', { id: otherId })),
    addedLines: () =>
      other?.kind === 'addedLines' &&
      navigation.dispatch(StackActions.push('Memory', { id: other.data.memoryId })),
    birthStory: () => navigation.navigate('BirthStory', { id: otherId }),
    chapterDetails: () => navigation.navigate('ChapterEditor', { id: chapterIdIn(otherId) }),
    careEntry: () => navigation.navigate('CareEditor', { id: otherId }),
    child: () => navigation.navigate('NameAndDates'),
    bookDraft: () => navigation.navigate('BookWords'),
  };
  const openOther = other && waysToOpen[other.kind];
  return (
    <Notice
      tint="violet"
      icon="copy-outline"
      action={openOther ? { label: 'See the other version', onPress: openOther } : undefined}
    >
      This was changed on two phones at once, so we kept this version too, just for you. No words
      were lost.
    </Notice>
  );
}
