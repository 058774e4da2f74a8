import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { AppLockContext } from '../../contexts/AppLockContext';
import { useServices } from '../../contexts/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { isBehindSystemScreen } from '../../services/device/systemScreens';
import { AppLock } from '../../services/lock/AppLock';
import { LockScreen } from './LockScreen';

/** Hides the journal, sheets and all, while it is locked. It stays mounted, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [lock] = useState(() => new AppLock(services));
  const state = useObservable(lock.state);
  const isOn = state !== 'unknown' && state !== 'off';
  const isHidden = state !== 'off' && state !== 'open';

  useEffect(() => {
    void lock.load().then(() => lock.onAppState(AppState.currentState));
    const subscription = AppState.addEventListener('change', (appState) => {
      void lock.onAppState(appState, isBehindSystemScreen());
    });
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    if (!isOn) return;
    services.privacyCover.turnOn().catch(console.warn);
    return () => void services.privacyCover.turnOff().catch(console.warn);
  }, [isOn, services]);

  return (
    <AppLockContext value={lock}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.journal, isHidden && styles.hidden]}
      >
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isHidden && <LockScreen isLocked={state === 'locked'} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  journal: { flex: 1 },
  hidden: { opacity: 0 },
});
