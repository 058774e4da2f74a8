import { countOf } from '@plumlet/core/calendar/wording';
import type { Kind } from '@plumlet/core/records/kinds';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../contexts/AccountContext';
import { useAction } from '../hooks/useAction';
import { useFailedUploads } from '../hooks/useFailedUploads';
import { useObservable } from '../hooks/useObservable';
import { useStoreQuery } from '../hooks/useStoreQuery';
import type { TabRoutes } from '../navigation/routes';
import {
  backUpAgain,
  backUpOnAnyNetwork,
  obstacleText,
  readBackup,
  type Backup,
} from '../services/journal/backup';
import { sizeText } from '../services/media/sizeText';
import type { RejectedChange } from '../services/store/outbox';
import { awaitedFileIds } from '../services/sync/AwaitedFiles';
import { space } from '../styles/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { EntryRow } from './entries/EntryRow';
import { Loaded } from './Loaded';
import { ProblemNotice } from './ProblemNotice';
import { Row, type RowProps } from './Row';

/** Where a parent changes the records that aren't in the timeline. */
const WHERE_TO_EDIT: Partial<Record<Kind, { name: string; tab: keyof TabRoutes }>> = {
  memory: { name: 'A deleted memory', tab: 'Memories' },
  addedLines: { name: 'Lines that you added to a memory', tab: 'Memories' },
  chapterDetails: { name: 'A chapter’s title or cover', tab: 'Memories' },
  bookDraft: { name: 'Your keepsake book', tab: 'Memories' },
  child: { name: 'The baby’s name or birth date', tab: 'Settings' },
  pregnancy: { name: 'The due date', tab: 'Settings' },
  settings: { name: 'Your settings', tab: 'Settings' },
};

/** A card that says whether everything is backed up, and if not, what isn't and why. */
export function BackupStatus() {
  const backup = useStoreQuery({
    key: ['backup'],
    topics: ['queue', 'uploads', 'drafts', awaitedFileIds.topic],
    read: readBackup,
  });
  return (
    <Card padding="rows">
      <Loaded query={backup}>
        {(data) => (
          <>
            {data.entries + data.files > 0 ? (
              <WaitingRows backup={data} />
            ) : (
              <BackedUpRow backup={data} />
            )}
            {data.filesElsewhere > 0 && <ElsewhereRow count={data.filesElsewhere} />}
            {data.drafts > 0 && <DraftsRow count={data.drafts} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}

function BackedUpRow({ backup }: { backup: Backup }) {
  const failure = useObservable(useAccount().sync.recordsFailure);
  const { title, detail } = backedUpText(backup);
  return (
    <Row
      icon="cloud-done-outline"
      title={title}
      detail={failure ? obstacleText(failure) : detail}
    />
  );
}

function backedUpText({ filesElsewhere, drafts }: Backup) {
  if (filesElsewhere > 0) {
    return { title: 'What you saved here is backed up', detail: 'This phone has nothing to send.' };
  }
  return {
    title: drafts > 0 ? 'All that you’ve saved is backed up' : 'Everything is backed up',
    detail: 'Your words, photos, clips and voice notes are all safe.',
  };
}

function WaitingRows({ backup }: { backup: Backup }) {
  const account = useAccount();
  const recordsFailure = useObservable(account.sync.recordsFailure);
  const uploadsFailure = useObservable(account.sync.uploadsFailure);
  const failed = useFailedUploads(1);
  const retry = useAction(() => backUpAgain(account));
  const awaitsWifi = useObservable(account.uploads.awaitsWifi);
  const sendNow = useAction(() => backUpOnAnyNetwork(account));
  const { rejectedEntries, otherRejections } = backup;

  const failure = recordsFailure ?? uploadsFailure;
  const isBlocked = failed.length + rejectedEntries.length + otherRejections.length > 0;
  const progress = isBlocked ? 'Nothing is lost. Here is what’s in the way.' : 'Backing up now.';
  const status = awaitsWifi ? 'Clips and large batches of photos wait for Wi-Fi.' : progress;
  return (
    <>
      <Row
        icon={failure ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        tint="yellow"
        title={`${amountOf(backup)} only on this phone`}
        detail={failure ? obstacleText(failure) : status}
      />
      {awaitsWifi && !failure && (
        <View style={styles.retry}>
          <Button tone="soft" label="Send now" busy={sendNow.isBusy} onPress={sendNow.run} />
        </View>
      )}
      {rejectedEntries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {otherRejections.map((change) => (
        <RejectedRow key={change.id} change={change} />
      ))}
      {failed.length > 0 && (
        <ProblemRow
          title={`${countOf(failed.length, 'file')} couldn’t be uploaded`}
          detail={[...new Set(failed.map(({ problem }) => problem))].join(' ')}
        />
      )}
      {(failed.length > 0 || failure !== null) && (
        <View style={styles.retry}>
          <ProblemNotice problem={retry.problem} />
          <Button tone="soft" label="Retry backup" busy={retry.isBusy} onPress={retry.run} />
        </View>
      )}
    </>
  );
}

function ElsewhereRow({ count }: { count: number }) {
  return (
    <Row
      icon="phone-portrait-outline"
      tint="yellow"
      title={`${countOf(count, 'file')} only on another phone`}
      detail="Photos, clips and voice notes are backed up by the phone that added them. Open Plumlet there, on Wi-Fi."
    />
  );
}

function DraftsRow({ count }: { count: number }) {
  return (
    <Row
      icon="bookmark-outline"
      tint="violet"
      title={`${countOf(count, 'draft')} only on this phone`}
      detail="A draft is backed up once you save it."
    />
  );
}

function RejectedRow({ change }: { change: RejectedChange }) {
  const navigation = useNavigation();
  const { name, tab } = WHERE_TO_EDIT[change.kind] ?? { name: 'An entry in your log', tab: 'Log' };
  return (
    <ProblemRow
      title={name}
      detail={change.rejection}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
    />
  );
}

const ProblemRow = (row: RowProps) => <Row icon="alert-circle-outline" tint="pink" {...row} />;

/** "2 changes and 3 files (7.4 MB)". */
function amountOf({ entries, files, bytes }: Backup): string {
  const amounts = [
    entries > 0 && countOf(entries, 'change'),
    files > 0 && `${countOf(files, 'file')} (${sizeText(bytes).replace(' ', '\u00A0')})`,
  ];
  return amounts.filter(Boolean).join(' and ');
}

const styles = StyleSheet.create({ retry: { gap: space.sm, paddingVertical: space.sm } });
