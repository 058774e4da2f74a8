import { now } from '@plumlet/core/calendar/days';
import type { SpokenEntry } from '@plumlet/core/care/spokenEntry';

import type { VoiceInbox } from '../src/services/device/voiceInbox';

/** Stands in for the voice assistant and its inbox. */
export class VoiceInboxInMemory implements VoiceInbox {
  readonly waiting = new Map<string, unknown>();
  listener: string | null = null;

  /** Leaves a note as the native code does, and returns it. Null while nobody is listening. */
  say(action: SpokenEntry['action'], details: Partial<SpokenEntry> = {}): SpokenEntry | null {
    if (!this.listener) return null;
    const id = details.id ?? crypto.randomUUID();
    const spoken = { id, userId: this.listener, action, spokenAt: now(), ...details };
    this.waiting.set(`${id}.json`, spoken);
    return spoken;
  }

  async listenFor(userId: string | null) {
    this.listener = userId;
  }

  async notes() {
    return [...this.waiting].map(([name, content]) => ({ name, content }));
  }

  async remove(name: string) {
    this.waiting.delete(name);
  }
}
