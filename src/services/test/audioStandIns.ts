import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Hears whatever a test says that it hears. */
export class TestMicrophone {
  isAllowed = true;
  /** The file that a take leaves. */
  contents = 'a lullaby';
  reading = { isRecording: false, durationMs: 0, decibels: -20 };

  constructor(folder) {
    this.folder = folder;
  }

  async start() {
    if (!this.isAllowed) return 'denied';
    this.hear({ isRecording: true, durationMs: 0 });
    return {
      read: () => this.reading,
      pause: () => this.hear({ isRecording: false }),
      resume: () => this.hear({ isRecording: true }),
      stop: async () => {
        this.hear({ isRecording: false, durationMs: 0 });
        const file = path.join(this.folder, `${randomUUID()}.m4a`);
        await writeFile(file, this.contents);
        return file;
      },
    };
  }

  hear(reading) {
    this.reading = { ...this.reading, ...reading };
  }
}

export class TestSpeaker {
  /** The sounds that are open: `{ uri, phase, positionMs }`, and `report` to change one. */
  sounds = [];

  async open(uri, onStatus) {
    const sound = { uri, phase: 'paused', positionMs: 0 };
    sound.report = (change) => {
      const { phase, positionMs } = Object.assign(sound, change);
      onStatus({ phase, positionMs, durationMs: 42_000 });
    };
    this.sounds.push(sound);
    return {
      play: () => sound.report({ phase: 'playing' }),
      pause: () => sound.report({ phase: 'paused' }),
      seekTo: async (positionMs) => sound.report({ positionMs }),
      release: () => this.sounds.splice(this.sounds.indexOf(sound), 1),
    };
  }
}
