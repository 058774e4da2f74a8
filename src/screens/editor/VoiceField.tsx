import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeniedNotice } from '../../components/DeniedNotice';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Tappable } from '../../components/Tappable';
import { useObservable } from '../../hooks/useObservable';
import { shadows, type Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { FinishedRecording } from './FinishedRecording';
import { RECORDER_HEIGHT, RecordingControls } from './RecordingControls';
import type { MemoryForm } from './useMemoryForm';
import { useRecording } from './useRecording';

export function VoiceField({ form }: { form: MemoryForm }) {
  const styles = useStyles(themedStyles);
  const { recorder, start, isBusy, problem, outcome, clearOutcome } = useRecording(form);
  const live = useObservable(recorder.live);
  const { recording } = form.values;

  function remove() {
    clearOutcome();
    form.change({ recording: null });
  }

  return (
    <>
      {live && <RecordingControls live={live} recorder={recorder} />}
      {!live && recording && (
        <FinishedRecording recording={recording} onRecordAgain={start} onRemove={remove} />
      )}
      {!live && !recording && (
        <Card tint="violet" style={styles.ready}>
          <Tappable
            aria-label="Record"
            disabled={isBusy || outcome === 'denied'}
            onPress={() => start()}
            style={styles.button}
          >
            <Icon name="mic" size={36} color="onAction" />
          </Tappable>
          <AppText variant="strong">Tap to record</AppText>
          <AppText variant="caption" align="center">
            Up to 5 minutes of anyone’s voice
          </AppText>
        </Card>
      )}
      <ProblemNotice problem={problem} />
      {outcome === 'interrupted' && (
        <Notice>The recording was interrupted. Everything up to then is kept.</Notice>
      )}
      {outcome === 'full' && <Notice>That’s the full five minutes, and all of it is kept.</Notice>}
      {outcome === 'denied' && (
        <DeniedNotice onOpenSettings={clearOutcome}>
          The microphone is switched off for Plumlet, and a voice note needs it. You can allow it in
          your phone’s settings.
        </DeniedNotice>
      )}
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    ready: {
      minHeight: RECORDER_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
    },
    button: {
      width: 80,
      height: 80,
      marginBottom: space.md,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.action,
      boxShadow: shadows(colors).raised,
    },
  });
