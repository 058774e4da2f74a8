import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { DeniedNotice } from '../../components/DeniedNotice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { expectsNotifications } from '../../services/notifications/permission';

export function NotificationsRow() {
  const { records } = useAccount();
  const { notifications } = useServices();
  const profile = useFamily();
  const [isAllowed, setAllowed] = useState(true);

  // The parent may come back from the system's settings with another answer.
  useEffect(() => {
    const check = () => void notifications.isAllowed().then(setAllowed, console.warn);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [notifications]);

  const toggle = useAction(async (toOn: boolean) => {
    await records.update('settings', 'settings', { notifications: toOn });
    if (toOn) setAllowed(await notifications.askPermission());
  });

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        tint="yellow"
        title="Notifications"
        detail="A quiet note when your partner adds a special moment"
        value={profile.settings.notifications ?? true}
        onChange={toggle.run}
      />
      <ProblemNotice problem={toggle.problem} />
      {expectsNotifications(profile) && !isAllowed && (
        <DeniedNotice>This phone has Plumlet’s notifications turned off.</DeniedNotice>
      )}
    </>
  );
}
