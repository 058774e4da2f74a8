import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Hears whatever a test says that it hears. */
export class TestMicrophone {
  isAllowed = true;
  /** How long each take lasts, by its name. */
  takes = new Map();
  reading = { isRecording: false, durationMs: 0, decibels: -20 };

  takeFiles = {
    toM4a: async (name) => {
      if (!this.takes.has(name)) return null;
      const uri = path.join(this.folder, `${name}.m4a`);
      await writeFile(uri, '....ftyp a lullaby');
      return { uri, durationMs: this.takes.get(name) };
    },
    remove: async (name) => void this.takes.delete(name),
  };

  constructor(folder) {
    this.folder = folder;
  }

  async start() {
    if (!this.isAllowed) return 'denied';
    this.takeName = randomUUID();
    this.hear({ isRecording: true, durationMs: 0 });
    return {
      takeName: this.takeName,
      read: () => this.reading,
      pause: () => this.hear({ isRecording: false }),
      resume: () => this.hear({ isRecording: true }),
      stop: async () => this.hear({ isRecording: false, durationMs: 0 }),
    };
  }

  hear(reading) {
    this.reading = { ...this.reading, ...reading };
    if (reading.durationMs) this.takes.set(this.takeName, reading.durationMs);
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
