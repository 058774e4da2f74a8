import { isRunning } from '@plumlet/core/care/timers';
import { statusText } from '@plumlet/core/care/wording';
import type { CareEntry } from '@plumlet/core/records/logs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFamily } from '../../contexts/FamilyContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import type { CareStatus } from '../../services/care/careStatus';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { BottleSheet } from './BottleSheet';
import { CareButton, StopButton, useCareButtonWidth } from './CareButton';
import { useQuickLog } from './useQuickLog';

const BUTTON_GAP = space.xs;

const SIDES = [
  { action: 'left', label: 'Left', careType: 'breastL' },
  { action: 'right', label: 'Right', careType: 'breastR' },
] as const;

interface Props {
  childId: string;
  /** Given for a twin. */
  name?: string;
  status: CareStatus;
}

/** One tap for each kind of care, under a line that tells of the last one. */
export function CareButtons({ childId, name, status }: Props) {
  const { feed, diaper, sleep, lastBottleMl } = status;
  const log = useQuickAction(useQuickLog(childId));
  const [isAskingAmount, setAskingAmount] = useState(false);

  return (
    <>
      <CareGroup entry={feed} emptyText="Feed" heading={name}>
        {SIDES.map(({ action, ...side }) =>
          feed && isRunning(feed) && feed.feedType === side.careType ? (
            <StopButton
              key={action}
              name={name}
              label="Stop the feed"
              since={feed.start}
              onPress={() => log('stopFeed')}
            />
          ) : (
            <CareButton key={action} name={name} {...side} onPress={() => log(action)} />
          ),
        )}
        <CareButton
          name={name}
          label="Bottle"
          careType="bottle"
          onPress={() => setAskingAmount(true)}
        />
        <CareButton name={name} label="Solids" careType="solids" onPress={() => log('solids')} />
      </CareGroup>

      <View style={styles.pair}>
        <CareGroup entry={diaper} emptyText="Diaper" buttons={3}>
          <CareButton name={name} label="Wet" careType="wet" onPress={() => log('wet')} />
          <CareButton name={name} label="Dirty" careType="dirty" onPress={() => log('dirty')} />
          <CareButton name={name} label="Both" careType="both" onPress={() => log('both')} />
        </CareGroup>
        <CareGroup entry={sleep} emptyText="Rest" buttons={2}>
          {sleep && isRunning(sleep) ? (
            <StopButton
              name={name}
              label={`Stop the ${sleep.kind}`}
              since={sleep.start}
              onPress={() => log('stopSleep')}
            />
          ) : (
            <>
              <CareButton name={name} label="Sleep" careType="sleep" onPress={() => log('sleep')} />
              <CareButton name={name} label="Nap" careType="nap" onPress={() => log('nap')} />
            </>
          )}
        </CareGroup>
      </View>

      {isAskingAmount && (
        <BottleSheet
          name={name}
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
  /** Shares that line, to save one. */
  heading?: string;
  /** How many buttons it makes room for, when it shares a row. */
  buttons?: number;
  children: ReactNode;
}

function CareGroup({ entry, emptyText, heading, buttons, children }: CareGroupProps) {
  const { units, today, dateWords } = useFamily();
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
      <View style={styles.line}>
        {heading && (
          <AppText variant="strong" role="heading" numberOfLines={1} style={styles.heading}>
            {heading}
          </AppText>
        )}
        <AppText variant="caption" color="ink" style={styles.status}>
          {entry ? statusText(entry, units, today, dateWords) : emptyText}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  topic: { justifyContent: 'flex-end', gap: BUTTON_GAP },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  heading: { flexShrink: 0, maxWidth: '50%' },
  status: { flexShrink: 1, fontFamily: fonts.semiBold },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
});
