import { MAX_RECORDING_MS, type Recording } from '@plumlet/core/records/memory';
import { levelOf, waveformOf } from '@plumlet/core/voice/waveform';

import type { Microphone, OpenMicrophone } from '../device/microphone';
import type { MediaLibrary } from '../media/MediaLibrary';
import { Observable } from '../Observable';
import { Problem } from '../problemText';

const READ_EVERY_MS = 80;
// Android writes no playable file for a recording that stops as soon as it starts.
const SHORTEST_MS = 500;

export interface RecordingStatus {
  isPaused: boolean;
  durationMs: number;
  levels: number[];
}

export type StopReason = 'stopped' | 'interrupted' | 'full';

/** Makes one recording at a time, and keeps it however it ends. */
export class VoiceRecorder {
  /** Null between recordings. */
  readonly live = new Observable<RecordingStatus | null>(null);
  private input: OpenMicrophone | null = null;
  private stopReason: StopReason | null = null;
  private isPaused = false;
  private readNow = () => {};

  constructor(
    private readonly microphone: Microphone,
    private readonly media: MediaLibrary,
  ) {}

  /** Resolves once the recording has ended and its file is in the journal's folder. */
  async record(): Promise<{ recording: Recording; stopReason: StopReason } | 'denied'> {
    this.stopReason = null;
    this.isPaused = false;
    const input = await this.microphone.start();
    if (input === 'denied') return input;

    try {
      const { durationMs, levels, stopReason } = await this.pollUntilStopped(input);
      const uri = await input.stop();
      if (!uri)
        throw new Problem(
          'The recording failed. If your phone is full, make some room and try again.',
        );
      // Once in the folder, a file that nothing holds is tidied away.
      const id = await this.media.addRecording(uri);
      if (durationMs < SHORTEST_MS)
        throw new Problem('That was too short to keep. Please try once more.');
      return { recording: { id, durationMs, waveform: waveformOf(levels) }, stopReason };
    } finally {
      this.live.set(null);
    }
  }

  setPaused(isPaused: boolean) {
    if (isPaused === this.isPaused) return;
    if (isPaused) this.input?.pause();
    else this.input?.resume();
    this.isPaused = isPaused;
  }

  stop(stopReason: StopReason = 'stopped') {
    this.stopReason ??= stopReason;
    // Android runs no timers in the background, so the file mustn't wait for one.
    this.readNow();
  }

  private async pollUntilStopped(input: OpenMicrophone) {
    let durationMs = 0;
    const levels: number[] = [];
    this.input = input;
    for (;;) {
      const reading = input.read();
      // A recorder that has stopped reports no duration.
      durationMs = Math.min(MAX_RECORDING_MS, Math.max(durationMs, reading.durationMs));
      if (reading.isRecording) levels.push(levelOf(reading.decibels));
      this.live.set({ isPaused: this.isPaused, durationMs, levels });

      if (durationMs > MAX_RECORDING_MS - 2 * READ_EVERY_MS) this.stop('full');
      // The system paused the recorder, or resumed it, without being asked.
      if (reading.isRecording === this.isPaused) this.stop('interrupted');
      if (this.stopReason) break;
      await this.nextReading();
    }
    this.input = null;
    return { durationMs, levels, stopReason: this.stopReason };
  }

  private nextReading() {
    return new Promise<void>((resolve) => {
      this.readNow = resolve;
      setTimeout(resolve, READ_EVERY_MS);
    });
  }
}
