import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { endPartnership } from '../../services/family/changeFamily';

const WHAT_STAYS = 'Care logs, growth and the birth story stay here.';

export function PartingSheet({ otherName, onClose }: { otherName: string; onClose: () => void }) {
  const navigation = useNavigation();
  const account = useAccount();
  const wording = useFamily().isOwner
    ? {
        title: `Remove ${otherName}?`,
        message: `Their access ends at once. The memories and lines they added go with them, with their photos, clips and voice notes, and leave your journal and book. ${WHAT_STAYS}`,
        confirmLabel: 'Remove',
      }
    : {
        title: 'Leave this family?',
        message: `Your access ends at once. The memories and lines you added go with you as private ones, and ${otherName} no longer sees them. ${WHAT_STAYS}`,
        confirmLabel: 'Leave',
      };

  function exportFirst() {
    onClose();
    navigation.navigate('Export');
  }

  return (
    <ConfirmSheet {...wording} onConfirm={() => endPartnership(account)} onClose={onClose}>
      <Button tone="soft" icon="download-outline" label="Export first" onPress={exportFirst} />
    </ConfirmSheet>
  );
}
