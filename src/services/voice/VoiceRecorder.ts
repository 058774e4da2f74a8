import { MAX_RECORDING_MS, type Recording } from '@plumlet/core/records/memory';
import { levelOf, waveformOf } from '@plumlet/core/voice/waveform';

import type { Microphone, Take } from '../device/microphone';
import type { MediaLibrary } from '../media/MediaLibrary';
import { Observable } from '../Observable';
import { Problem } from '../problemText';

const READ_EVERY_MS = 80;
// Android writes no playable file for a take that stops as soon as it starts.
const SHORTEST_MS = 500;

export interface LiveTake {
  isPaused: boolean;
  durationMs: number;
  levels: number[];
}

export type Ending = 'stopped' | 'interrupted' | 'full';

/** Records one take at a time, and keeps it however it ends. */
export class VoiceRecorder {
  /** Null between takes. */
  readonly live = new Observable<LiveTake | null>(null);
  private take: Take | null = null;
  private ending: Ending | null = null;
  private isPaused = false;
  private readNow = () => {};

  constructor(
    private readonly microphone: Microphone,
    private readonly media: MediaLibrary,
  ) {}

  /** Resolves once the take has ended and its file is in the journal's folder. */
  async record(): Promise<{ recording: Recording; ending: Ending } | 'denied'> {
    this.ending = null;
    this.isPaused = false;
    const take = await this.microphone.start();
    if (take === 'denied') return take;

    try {
      const { durationMs, levels, ending } = await this.listenTo(take);
      const uri = await take.stop();
      if (!uri)
        throw new Problem(
          'The recording failed. If your phone is full, make some room and try again.',
        );
      // Once in the folder, a file that nothing holds is tidied away.
      const id = await this.media.addRecording(uri);
      if (durationMs < SHORTEST_MS)
        throw new Problem('That was too short to keep. Please try once more.');
      return { recording: { id, durationMs, waveform: waveformOf(levels) }, ending };
    } finally {
      this.live.set(null);
    }
  }

  setPaused(isPaused: boolean) {
    if (isPaused === this.isPaused) return;
    if (isPaused) this.take?.pause();
    else this.take?.resume();
    this.isPaused = isPaused;
  }

  stop(ending: Ending = 'stopped') {
    this.ending ??= ending;
    // Android runs no timers in the background, so the file mustn't wait for one.
    this.readNow();
  }

  private async listenTo(take: Take) {
    let durationMs = 0;
    const levels: number[] = [];
    this.take = take;
    for (;;) {
      const reading = take.read();
      // A recorder that has stopped reports no duration.
      durationMs = Math.min(MAX_RECORDING_MS, Math.max(durationMs, reading.durationMs));
      if (reading.isRecording) levels.push(levelOf(reading.decibels));
      this.live.set({ isPaused: this.isPaused, durationMs, levels });

      if (durationMs > MAX_RECORDING_MS - 2 * READ_EVERY_MS) this.stop('full');
      // The system paused the recorder, or resumed it, without being asked.
      if (reading.isRecording === this.isPaused) this.stop('interrupted');
      if (this.ending) break;
      await this.nextReading();
    }
    this.take = null;
    return { durationMs, levels, ending: this.ending };
  }

  private nextReading() {
    return new Promise<void>((resolve) => {
      this.readNow = resolve;
      setTimeout(resolve, READ_EVERY_MS);
    });
  }
}
