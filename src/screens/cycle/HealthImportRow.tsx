import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/ScreenScroll';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  healthImport,
  refreshHealthImport,
  startHealthImport,
  stopHealthImport,
} from '../../services/cycle/healthImport';
import type { HealthAccess, HealthSource } from '../../services/device/health/HealthSource';
import type { Account } from '../../services/session/account';
import { space } from '../../styles/tokens';

type Outcome = HealthAccess | 'off';
type ImportStep = (account: Account, health: HealthSource) => Promise<Outcome>;

function hintAfter(outcome: Outcome | undefined, store: string): string | null {
  switch (outcome) {
    case 'denied':
      return `Plumlet isn’t allowed to read from ${store}. You can allow it there, then switch this on again.`;
    case 'nothingFound':
      return `${store} showed us no cycle data. If you keep some there, let Plumlet read it in its privacy settings, then switch this on again.`;
    case 'unavailable':
      return `${store} isn’t available on this phone. It may need installing or updating.`;
    default:
      return null;
  }
}

/** The switch for the health import. While on, it also imports whenever its screen comes into view. */
export function HealthImportRow() {
  const account = useAccount();
  const { showsCycleAndWeight } = useFamily();
  const { health } = useServices();
  const importing = useAction((step: ImportStep) => step(account, health));
  const { data: isOn = false } = useStoreQuery({
    key: ['healthImport'],
    topics: [healthImport.topic],
    read: async ({ database }) => (await healthImport.read(database)) !== null,
  });

  const shouldRefresh = useIsFocused() && showsCycleAndWeight && isOn;
  const refresh = useEffectEvent(() => importing.run(refreshHealthImport));
  useEffect(() => {
    if (shouldRefresh) refresh();
  }, [shouldRefresh]);

  if (!showsCycleAndWeight) return null;
  const hint = importing.problem
    ? `We couldn’t import from ${health.name} just now. ${importing.problem}`
    : hintAfter(importing.result, health.name);
  return (
    <>
      <SwitchRow
        title="Import from health store"
        detail={`Copies cycle days from ${health.name}. They are stored on the server, where no partner sees them`}
        icon="heart-outline"
        tint="pink"
        value={isOn}
        disabled={importing.isBusy}
        onChange={(on) => importing.run(on ? startHealthImport : stopHealthImport)}
      />
      {hint && (
        <ScrollIntoView key={hint} aria-live="polite" style={styles.hint}>
          <Notice tint="yellow">{hint}</Notice>
        </ScrollIntoView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: space.sm } });
