import { isRunning } from '@plumlet/core/care/timers';
import { statusText } from '@plumlet/core/care/wording';
import type { CareEntry } from '@plumlet/core/records/logs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { KeepInView } from '../../components/ScreenScroll';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readCareStatus, type CareStatus } from '../../services/care/careStatus';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { BottleSheet } from './BottleSheet';
import { CareButton, StopButton, useCareButtonWidth } from './CareButton';
import { useQuickLog } from './useQuickLog';

const BUTTON_GAP = space.xs + 2;

const SIDES = [
  { action: 'left', label: 'Left', careType: 'breastL' },
  { action: 'right', label: 'Right', careType: 'breastR' },
] as const;

/** One tap for each kind of care, under a line that tells of the last one. */
export function CareCard() {
  const childId = useJournal().children[0].id;
  const status = useStoreQuery({
    key: ['careStatus', childId],
    topics: ['careEntry'],
    read: ({ database }) => readCareStatus(database, childId),
  });
  return (
    <KeepInView>
      <Card style={styles.card}>
        <Loaded query={status}>{(loaded) => <CareButtons childId={childId} {...loaded} />}</Loaded>
      </Card>
    </KeepInView>
  );
}

function CareButtons({
  childId,
  feed,
  diaper,
  sleep,
  lastBottleMl,
}: CareStatus & { childId: string }) {
  const log = useQuickAction(useQuickLog(childId));
  const [isAskingAmount, setAskingAmount] = useState(false);

  return (
    <>
      <CareGroup entry={feed} emptyText="Feed">
        {SIDES.map(({ action, ...side }) =>
          feed && isRunning(feed) && feed.feedType === side.careType ? (
            <StopButton
              key={action}
              label="Stop the feed"
              since={feed.start}
              onPress={() => log('stopFeed')}
            />
          ) : (
            <CareButton key={action} {...side} onPress={() => log(action)} />
          ),
        )}
        <CareButton label="Bottle" careType="bottle" onPress={() => setAskingAmount(true)} />
        <CareButton label="Solids" careType="solids" onPress={() => log('solids')} />
      </CareGroup>

      <View style={styles.pair}>
        <CareGroup entry={diaper} emptyText="Diaper" buttons={3}>
          <CareButton label="Wet" careType="wet" onPress={() => log('wet')} />
          <CareButton label="Dirty" careType="dirty" onPress={() => log('dirty')} />
          <CareButton label="Both" careType="both" onPress={() => log('both')} />
        </CareGroup>
        <CareGroup entry={sleep} emptyText="Rest" buttons={2}>
          {sleep && isRunning(sleep) ? (
            <StopButton
              label={`Stop the ${sleep.kind}`}
              since={sleep.start}
              onPress={() => log('stopSleep')}
            />
          ) : (
            <>
              <CareButton label="Sleep" careType="sleep" onPress={() => log('sleep')} />
              <CareButton label="Nap" careType="nap" onPress={() => log('nap')} />
            </>
          )}
        </CareGroup>
      </View>

      {isAskingAmount && (
        <BottleSheet
          childId={childId}
          lastMl={lastBottleMl}
          onClose={() => setAskingAmount(false)}
        />
      )}
    </>
  );
}

interface CareGroupProps {
  entry: CareEntry | null;
  /** The line to show before the first entry. */
  emptyText: string;
  /** How many buttons it makes room for, when it shares a row. */
  buttons?: number;
  children: ReactNode;
}

function CareGroup({ entry, emptyText, buttons, children }: CareGroupProps) {
  const { units, today } = useFamily();
  const buttonWidth = useCareButtonWidth();
  const share = buttons
    ? {
        flexGrow: buttons,
        flexShrink: 1,
        flexBasis: buttons * (buttonWidth + BUTTON_GAP) - BUTTON_GAP,
      }
    : null;
  return (
    <View style={[styles.topic, share]}>
      <AppText variant="caption" color="ink" style={styles.status}>
        {entry ? statusText(entry, units, today) : emptyText}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  topic: { justifyContent: 'flex-end', gap: BUTTON_GAP },
  status: { fontFamily: fonts.semiBold, paddingLeft: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
});
