import type { Recording } from '@plumlet/core/records/memory';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { VoicePlayer } from '../../components/voice/VoicePlayer';
import { space } from '../../styles/tokens';

interface Props {
  recording: Recording;
  onRecordAgain: () => void;
  onRemove: () => void;
}

export function FinishedRecording({ recording, onRecordAgain, onRemove }: Props) {
  const [asking, setAsking] = useState<'again' | 'remove' | null>(null);
  const keepIt = { cancelLabel: 'Keep this one', onClose: () => setAsking(null) };
  return (
    <Card>
      <VoicePlayer recording={recording} />
      <View style={styles.actions}>
        <Button
          tone="quiet"
          icon="mic-outline"
          label="Record again"
          onPress={() => setAsking('again')}
          style={styles.again}
        />
        <IconButton
          icon="trash-outline"
          label="Remove recording"
          color="secondaryInk"
          onPress={() => setAsking('remove')}
        />
      </View>
      {asking === 'again' && (
        <ConfirmSheet
          title="Record again?"
          message="The new recording takes the place of this one."
          confirmLabel="Start recording"
          onConfirm={onRecordAgain}
          {...keepIt}
        />
      )}
      {asking === 'remove' && (
        <ConfirmSheet
          title="Remove this recording?"
          message="The rest of the memory stays as it is."
          confirmLabel="Remove"
          onConfirm={onRemove}
          {...keepIt}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  again: { flexShrink: 1 },
});
