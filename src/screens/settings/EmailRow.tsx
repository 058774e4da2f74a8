import { emailToConfirm } from '@plumlet/core/api/account';

import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';

export function EmailRow({ onPress }: { onPress: () => void }) {
  const { user } = useFamily();
  const awaited = emailToConfirm(user);
  return (
    <Row
      icon="mail-outline"
      tint="yellow"
      title="Email address"
      detail={awaited ? `${awaited} is waiting for its code` : user.email}
      onPress={onPress}
    />
  );
}
