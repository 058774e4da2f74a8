import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';

import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { useAccount } from '../../contexts/AccountContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { deleteMemory, restoreMemory } from '../../services/journal/recentlyDeleted';

export function DeleteRow({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const deletion = useAction(async () => {
    await deleteMemory(account, id);
    onDeleted();
    showSnackbar('Moved to Recently deleted', () => restoreMemory(account, id));
  });

  return (
    <>
      <Row
        icon="trash-outline"
        tint="pink"
        title="Delete"
        detail={`You can bring it back for ${DAYS_KEPT_AFTER_DELETION} days`}
        trailing={false}
        onPress={deletion.run}
      />
      <ProblemNotice problem={deletion.problem} />
    </>
  );
}
