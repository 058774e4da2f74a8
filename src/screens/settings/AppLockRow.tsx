import { Platform } from 'react-native';

import { ProblemNotice } from '../../components/ProblemNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppLock } from '../../contexts/AppLockContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';

const DETAIL =
  Platform.OS === 'android'
    ? 'Fingerprint, face or PIN. Also blocks screenshots'
    : 'Face ID, Touch ID or your passcode';

export function AppLockRow() {
  const lock = useAppLock();
  const isOn = useObservable(lock.state) !== 'off';
  const toggle = useAction((toOn: boolean) => (toOn ? lock.turnOn() : lock.turnOff()));
  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        tint="violet"
        title="App lock"
        detail={DETAIL}
        value={isOn}
        onChange={toggle.run}
      />
      <ProblemNotice problem={toggle.problem} />
    </>
  );
}
