import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../contexts/ServicesContext';
import type { ExportProgress } from '../../services/export/exportAll';
import { sizeText } from '../../services/media/sizeText';
import { radius, space } from '../../styles/tokens';

const STEPS: Record<ExportProgress['step'], string> = {
  syncing: 'Backing up first…',
  gathering: 'Gathering your journal…',
  downloading: 'Downloading…',
  packing: 'Adding what’s only on this phone…',
};

export function ExportProgressCard({
  progress,
  onCancel,
}: {
  progress: ExportProgress;
  onCancel: () => void;
}) {
  useFocusEffect(useServices().keepAwake);
  const isMotionReduced = useReducedMotion();
  const measured = progress.step === 'downloading' && progress.totalBytes > 0 ? progress : null;

  return (
    <>
      <Card tint="violet">
        <AppText variant="strong" aria-live="polite">
          {STEPS[progress.step]}
        </AppText>
        <ProgressBar
          aria-label="Export"
          indeterminate={!measured && !isMotionReduced}
          progress={measured ? measured.bytes / measured.totalBytes : 0}
          style={styles.track}
        />
        <AppText variant="caption">
          {measured && `${sizeText(measured.bytes)} of ${sizeText(measured.totalBytes)}. `}
          Keep Plumlet open until it’s done.
        </AppText>
      </Card>
      <Button tone="quiet" label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round },
});
