import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { deleteForGood, restoreMemory } from '../../services/journal/recentlyDeleted';
import { space } from '../../styles/tokens';

/** What an author can do with a memory in Recently deleted. */
export function DeletedActions({ id, onDeleted }: { id: string; onDeleted?: () => void }) {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const [isConfirming, setConfirming] = useState(false);

  const restore = useAction(async () => {
    await restoreMemory(account, id);
    showSnackbar('It’s back in your journal');
  });

  async function deleteNow() {
    await deleteForGood(account, id);
    onDeleted?.();
  }

  return (
    <>
      <ProblemNotice problem={restore.problem} />
      <View style={styles.buttons}>
        <Button
          tone="quiet"
          label="Delete now"
          onPress={() => setConfirming(true)}
          style={styles.button}
        />
        <Button tone="soft" label="Restore" onPress={restore.run} style={styles.button} />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this for good?"
          message="Its words, photos and recording go from your phone and from your backup. This can’t be undone."
          confirmLabel="Delete for good"
          onConfirm={deleteNow}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
