import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { VoiceRecorder, type StopReason } from '../../services/voice/VoiceRecorder';
import type { MemoryForm } from './useMemoryForm';

/** Records into the form. Saving, closing or leaving the app stops it and keeps the recording. */
export function useRecording(form: MemoryForm) {
  const { takes } = useAccount();
  const { haptics, microphone, playback } = useServices();
  const [recorder] = useState(() => new VoiceRecorder(microphone, takes));
  const [outcome, setOutcome] = useState<StopReason | 'denied' | null>(null);

  useEffect(() => {
    // Out of sight the app may not use the microphone.
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active' && recorder.live.get()) recorder.stop('interrupted');
    });
    return () => {
      appState.remove();
      recorder.stop();
    };
  }, [recorder]);

  async function record() {
    const result = await recorder.record({
      memoryId: form.memoryId,
      childIds: form.values.childIds,
      isPrivate: form.values.private,
    });
    if (result === 'denied') return setOutcome(result);
    haptics.tap();
    form.change({ recording: result.recording });
    setOutcome(result.stopReason);
  }

  const { run, isBusy, problem } = useAction(() => {
    setOutcome(null);
    playback.stop();
    haptics.tap();
    return form.waitFor(record(), () => recorder.stop());
  });

  return { recorder, start: run, isBusy, problem, outcome, clearOutcome: () => setOutcome(null) };
}
