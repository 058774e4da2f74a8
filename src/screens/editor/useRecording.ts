import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { VoiceRecorder, type Ending } from '../../services/voice/VoiceRecorder';
import type { MemoryForm } from './useMemoryForm';

/** Records into the form. Saving, leaving or putting the app away ends the take and keeps it. */
export function useRecording(form: MemoryForm) {
  const { media } = useAccount();
  const { haptics, microphone, playback } = useServices();
  const [recorder] = useState(() => new VoiceRecorder(microphone, media));
  const [outcome, setOutcome] = useState<Ending | 'denied' | null>(null);

  useEffect(() => {
    // Out of sight the app can be killed at any time, and an unclosed file doesn't play.
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active' && recorder.live.get()) recorder.stop('interrupted');
    });
    return () => {
      appState.remove();
      recorder.stop();
    };
  }, [recorder]);

  async function recordTake() {
    const take = await recorder.record();
    if (take === 'denied') return setOutcome(take);
    haptics.tap();
    form.change({ recording: take.recording });
    setOutcome(take.ending);
  }

  const { run, isBusy, problem } = useAction(() => {
    setOutcome(null);
    playback.stop();
    haptics.tap();
    return form.waitFor(recordTake(), () => recorder.stop());
  });

  return { recorder, start: run, isBusy, problem, outcome, clearOutcome: () => setOutcome(null) };
}
