import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface SoundStatus {
  phase: 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
  durationMs: number;
}

export interface Sound {
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  release: () => void;
}

export interface Speaker {
  open: (uri: string, onStatus: (status: SoundStatus) => void) => Promise<Sound>;
}

const STATUS_EVERY_MS = 100;

export const speaker: Speaker = {
  async open(uri, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_EVERY_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      const times = { positionMs: status.currentTime * 1000, durationMs: status.duration * 1000 };
      if (status.error) onStatus({ ...times, phase: 'failed' });
      else if (status.didJustFinish) onStatus({ ...times, phase: 'ended' });
      else if (status.isLoaded)
        onStatus({ ...times, phase: status.playing ? 'playing' : 'paused' });
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => player.seekTo(positionMs / 1000),
      release() {
        subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
