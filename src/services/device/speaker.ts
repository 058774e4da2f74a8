import { createAudioPlayer } from 'expo-audio';

import { holdAudioSession } from './audioSession';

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

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS ends the session just after a pause, even under a recording that has begun.
  keepAudioSessionActive: true,
};

export const speaker: Speaker = {
  async open(uri, onStatus) {
    const letGoOfSession = await holdAudioSession();
    const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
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
        letGoOfSession();
      },
    };
  },
};
