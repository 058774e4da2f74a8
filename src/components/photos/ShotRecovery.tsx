import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOnMount } from '../../hooks/useOnMount';

/** Keeps what the camera took while the app was killed, even if no form is opened this time. */
export function ShotRecovery() {
  const { shots } = useAccount();
  const { photos } = useServices();
  useOnMount(() => void shots.recover(photos).catch(console.warn));
  return null;
}
