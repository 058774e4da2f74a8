import { countOf } from '@plumlet/core/calendar/wording';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAbortableAction } from '../../hooks/useAbortableAction';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { sizeText } from '../../services/media/sizeText';
import {
  DAYS_KEPT_AFTER_SENDING,
  freeSpace,
  readSpace,
  type Space,
} from '../../services/media/space';
import { usesMobileData } from '../../services/media/UploadQueue';
import { radius, space as spacing } from '../../styles/tokens';

export function StorageScreen() {
  // Measuring every file is too slow to repeat after each upload.
  const query = useStoreQuery({ key: ['space'], topics: [], read: readSpace });
  return (
    <Screen bar={<TopBar title="Storage and data" />}>
      <Loaded query={query}>
        {(space) => (
          <>
            <ScreenHeading
              eyebrow="Photos, clips and voice notes"
              title={`${sizeText(space.totalBytes)} on this phone`}
            />
            <SpaceCard space={space} />
            <FreeUp spareBytes={space.spareBytes} onEnd={query.refetch} />
          </>
        )}
      </Loaded>
      <Card padding="rows">
        <MobileDataRow />
      </Card>
    </Screen>
  );
}

function SpaceCard({ space: { totalBytes, spareBytes, thumbnailBytes } }: { space: Space }) {
  const amount = (bytes: number) => <AppText variant="label">{sizeText(bytes)}</AppText>;
  return (
    <Card padding="rows">
      <Row
        icon="cloud-done-outline"
        title="Backed up"
        detail="Full-size copies that can go"
        trailing={amount(spareBytes)}
      />
      <Row
        icon="phone-portrait-outline"
        tint="yellow"
        title="Needed here"
        detail={`Unsent, sent in the last ${DAYS_KEPT_AFTER_SENDING} days, or recently deleted`}
        trailing={amount(totalBytes - spareBytes - thumbnailBytes)}
      />
      <Row
        icon="images-outline"
        tint="violet"
        title="Small pictures"
        detail="So the journal opens offline"
        trailing={amount(thumbnailBytes)}
      />
    </Card>
  );
}

function FreeUp({ spareBytes, onEnd }: { spareBytes: number; onEnd: () => Promise<unknown> }) {
  const account = useAccount();
  const [freedBytes, setFreedBytes] = useState(0);
  const { run, abort, isBusy, result, problem } = useAbortableAction((signal) => {
    setFreedBytes(0);
    return freeSpace(account, { signal, onProgress: setFreedBytes }).finally(onEnd);
  });

  if (isBusy) return <Freeing fraction={spareBytes && freedBytes / spareBytes} onStop={abort} />;
  return (
    <>
      <ProblemNotice problem={problem} />
      {result && <Notice icon="checkmark-circle-outline">{outcomeText(result)}</Notice>}
      {spareBytes > 0 && (
        <>
          <Button label={`Free up ${sizeText(spareBytes)}`} onPress={run} />
          <AppText variant="caption" align="center">
            Only what the server confirms it has is removed. Opening one in full then needs a
            connection.
          </AppText>
        </>
      )}
    </>
  );
}

function outcomeText({ freedBytes, keptCount }: Awaited<ReturnType<typeof freeSpace>>) {
  const kept = keptCount > 0 ? ` We kept ${countOf(keptCount, 'file')} that the server lacks.` : '';
  return `${sizeText(freedBytes)} freed.${kept}`;
}

function Freeing({ fraction, onStop }: { fraction: number; onStop: () => void }) {
  useFocusEffect(useServices().keepAwake);
  return (
    <Card tint="violet">
      <AppText variant="strong">Checking each file with the server…</AppText>
      <ProgressBar
        aria-label="Freeing space"
        animatedValue={Math.min(1, fraction)}
        style={styles.track}
      />
      <Button tone="quiet" label="Stop" onPress={onStop} />
    </Card>
  );
}

function MobileDataRow() {
  const { database } = useAccount();
  const { data: isOn } = useStoreQuery({
    key: ['usesMobileData'],
    topics: [usesMobileData.topic],
    read: () => usesMobileData.read(database),
  });
  const choose = useQuickAction((value: boolean) =>
    database.write((transaction) => usesMobileData.write(transaction, value)),
  );
  return (
    <SwitchRow
      icon="cellular-outline"
      tint="pink"
      title="Send everything on mobile data"
      detail={isOn ? 'Nothing waits for Wi-Fi' : 'Clips and large batches wait for Wi-Fi'}
      value={isOn ?? false}
      onChange={choose}
    />
  );
}

const styles = StyleSheet.create({ track: { height: spacing.sm, borderRadius: radius.round } });
