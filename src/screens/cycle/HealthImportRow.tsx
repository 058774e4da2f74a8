import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  healthImport,
  refreshHealthImport,
  startHealthImport,
  stopHealthImport,
} from '../../services/cycle/healthImport';
import type { HealthAccess } from '../../services/device/health/HealthSource';
import { space } from '../../styles/tokens';

type Outcome = HealthAccess | 'failed' | 'off';

function hintAfter(outcome: Outcome | 'working', store: string): string | null {
  switch (outcome) {
    case 'denied':
      return `Plumlet isn’t allowed to read from ${store}. You can allow it there, then switch this on again.`;
    case 'nothingFound':
      return `${store} showed us no cycle data. If you keep some there, let Plumlet read it in its privacy settings, then switch this on again.`;
    case 'unavailable':
      return `${store} isn’t available on this phone. It may need installing or updating.`;
    case 'failed':
      return `We couldn’t import from ${store} just now. Your own notes are as you left them.`;
    default:
      return null;
  }
}

/** The switch for the health import. While on, it also imports whenever its screen comes into view. */
export function HealthImportRow() {
  const account = useAccount();
  const { isOwner } = useFamily();
  const { health } = useServices();
  const [outcome, setOutcome] = useState<Outcome | 'working'>('off');
  const { data: isOn = false } = useStoreQuery({
    key: ['healthImport'],
    topics: [healthImport.topic],
    read: async ({ database }) => (await healthImport.read(database)) !== null,
  });

  const follow = useCallback((work: Promise<Outcome>) => {
    setOutcome('working');
    work.then(setOutcome, () => setOutcome('failed'));
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (isOwner && isOn) follow(refreshHealthImport(account, health));
    }, [account, follow, health, isOn, isOwner]),
  );

  if (!isOwner) return null;
  const hint = hintAfter(outcome, health.name);
  return (
    <>
      <SwitchRow
        title="Import from health store"
        detail={`Reads cycle data from ${health.name}, and never writes to it`}
        icon="heart-outline"
        tint="pink"
        value={isOn}
        disabled={outcome === 'working'}
        onChange={(on) =>
          follow(on ? startHealthImport(account, health) : stopHealthImport(account))
        }
      />
      {hint && (
        <View aria-live="polite" style={styles.hint}>
          <Notice tint="yellow">{hint}</Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: space.sm } });
