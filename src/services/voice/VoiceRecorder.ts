import { MAX_RECORDING_MS, type Recording } from '@plumlet/core/records/memory';
import { levelOf, waveformOf } from '@plumlet/core/voice/waveform';

import type { Microphone, OpenMicrophone } from '../device/microphone';
import { isStorageError } from '../device/storageErrors';
import { Observable } from '../Observable';
import { Problem } from '../problemText';
import type { TakeOrigin, Takes } from './Takes';

const READ_EVERY_MS = 80;
const NO_ROOM =
  'This phone is full. Your recording is safe: make some room, and Home will offer it to you.';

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
    private readonly takes: Takes,
  ) {}

  /** Resolves once the recording has ended and its file is in the journal's folder. */
  async record(
    origin: TakeOrigin,
  ): Promise<{ recording: Recording; stopReason: StopReason } | 'denied'> {
    this.stopReason = null;
    this.isPaused = false;
    const input = await this.microphone.start();
    if (input === 'denied') return input;

    try {
      const { levels, stopReason } = await this.takes
        .begin(input.takeName, origin)
        .then(() => this.pollUntilStopped(input))
        .finally(input.stop);
      const recording = await this.finish(input.takeName);
      if (!recording) throw new Problem('That was too short to keep. Please try once more.');
      return { recording: { ...recording, waveform: waveformOf(levels) }, stopReason };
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

  private finish(takeName: string) {
    return this.takes.finish(this.microphone.takeFiles, takeName).catch((error: unknown) => {
      throw isStorageError(error) ? new Problem(NO_ROOM) : error;
    });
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
    return { levels, stopReason: this.stopReason };
  }

  private nextReading() {
    return new Promise<void>((resolve) => {
      this.readNow = resolve;
      setTimeout(resolve, READ_EVERY_MS);
    });
  }
}
