import { isRunning } from '@plumlet/core/care/timers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useQuickAction } from '../../hooks/useQuickAction';
import type { CareStatus } from '../../services/care/careStatus';
import { space } from '../../styles/tokens';
import { BottleSheet } from './BottleSheet';
import { BUTTON_GAP, CareButton, StopButton } from './CareButton';
import { CareLine } from './CareLine';
import { useQuickLog } from './useQuickLog';

const SIDES = [
  { action: 'left', label: 'Left', careType: 'breastL' },
  { action: 'right', label: 'Right', careType: 'breastR' },
] as const;

interface Props {
  childId: string;
  /** Given for a twin. */
  name?: string;
  status: CareStatus;
  onPutAway?: () => void;
}

/** One tap for each kind of care, under a line that tells of the last ones. */
export function CareButtons({ childId, name, status, onPutAway }: Props) {
  const { feed, diaper, sleep, lastBottleMl } = status;
  const log = useQuickAction(useQuickLog(childId));
  const [isAskingAmount, setAskingAmount] = useState(false);

  return (
    <>
      <View style={styles.head}>
        <CareLine name={name} entries={[feed, diaper, sleep]} />
        {onPutAway && (
          <IconButton
            icon="chevron-up"
            label="Put the care card away"
            color="secondaryInk"
            onPress={onPutAway}
            style={styles.putAway}
          />
        )}
      </View>

      <View style={styles.buttons}>
        {SIDES.map(({ action, ...side }) =>
          feed && isRunning(feed) && feed.feedType === side.careType ? (
            <StopButton key={action} name={name} timer={feed} onPress={() => log('stopFeed')} />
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
      </View>

      <View style={styles.buttons}>
        <CareButton name={name} label="Wet" careType="wet" onPress={() => log('wet')} />
        <CareButton name={name} label="Dirty" careType="dirty" onPress={() => log('dirty')} />
        <CareButton name={name} label="Both" careType="both" onPress={() => log('both')} />
        {sleep && isRunning(sleep) ? (
          <StopButton name={name} timer={sleep} span={2} onPress={() => log('stopSleep')} />
        ) : (
          <>
            <CareButton name={name} label="Sleep" careType="sleep" onPress={() => log('sleep')} />
            <CareButton name={name} label="Nap" careType="nap" onPress={() => log('nap')} />
          </>
        )}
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

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  putAway: { marginHorizontal: -space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP, marginBottom: BUTTON_GAP },
});
