import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** iOS refuses to end a session while its last sound is still dying away. */
const SETTLING_MS = 100;

let holderCount = 0;

/** Pauses other apps' music until everything that holds the session has called what it was given. */
export async function holdAudioSession({ allowsRecording = false } = {}): Promise<() => void> {
  holderCount += 1;
  try {
    await setAudioModeAsync({
      allowsRecording,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
    return letGo;
  } catch (error) {
    letGo();
    throw error;
  }
}

function letGo() {
  holderCount -= 1;
  setTimeout(() => {
    if (holderCount === 0) setIsAudioActiveAsync(false).catch(console.warn);
  }, SETTLING_MS);
}
