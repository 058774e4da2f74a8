import type { Sound, SoundStatus, Speaker } from '../device/speaker';
import { Observable } from '../Observable';
import { problemText } from '../problemText';

export interface NowPlaying {
  id: string;
  /** `unavailable` is a file that couldn't be fetched, and `failed` one that wouldn't play. */
  phase: 'loading' | 'playing' | 'paused' | 'unavailable' | 'failed';
  /** Why it is unavailable. */
  problem?: string;
  positionMs: number;
  durationMs: number;
}

/** The app's one player, so that starting a recording ends the one before. */
export class Playback {
  readonly now = new Observable<NowPlaying | null>(null);
  private sound: Sound | null = null;
  /** Keeps a file that arrives after a stop from playing. */
  private stopCount = 0;

  constructor(private readonly speaker: Speaker) {}

  /** Without `fromMs`, a paused recording carries on and any other starts from its beginning. */
  async play(id: string, fetchFile: () => Promise<string>, fromMs?: number) {
    const earlier = this.now.get()?.id === id ? this.now.get() : null;
    const loaded = earlier && this.sound;
    const startMs =
      fromMs ?? (earlier?.phase === 'paused' && !loaded ? earlier.positionMs : undefined);
    const initial = { id, positionMs: startMs ?? 0, durationMs: 0 };
    try {
      const sound = loaded ?? (await this.load(initial, fetchFile));
      if (startMs !== undefined) await sound?.seekTo(startMs);
      if (sound === this.sound) sound?.play();
    } catch {
      if (this.now.get()?.id === id) this.onStatus(id, { ...initial, phase: 'failed' });
    }
  }

  pause() {
    this.sound?.pause();
  }

  /** Pauses without keeping a player, which the system would start again when the app comes back. */
  suspend() {
    const now = this.now.get();
    if (!now || now.phase === 'failed' || now.phase === 'unavailable') return;
    this.stop();
    this.now.set({ ...now, phase: 'paused' });
  }

  /** Given an id, stops only that recording. */
  stop(id?: string) {
    if (id && this.now.get()?.id !== id) return;
    this.stopCount++;
    this.sound?.release();
    this.sound = null;
    this.now.set(null);
  }

  private async load(initial: Omit<NowPlaying, 'phase'>, fetchFile: () => Promise<string>) {
    this.stop();
    const { stopCount } = this;
    const isCurrent = () => stopCount === this.stopCount;
    this.now.set({ ...initial, phase: 'loading' });

    const uri = await fetchFile().catch((error: unknown) => {
      const problem = problemText(error);
      if (isCurrent()) this.now.set({ ...initial, phase: 'unavailable', problem });
    });
    if (!uri || !isCurrent()) return null;

    const sound = await this.speaker.open(uri, (status) => {
      if (isCurrent()) this.onStatus(initial.id, status);
    });
    if (!isCurrent()) {
      sound.release();
      return null;
    }
    this.sound = sound;
    return sound;
  }

  private onStatus(id: string, { phase, ...times }: SoundStatus) {
    if (phase === 'ended' || phase === 'failed') this.stop();
    if (phase !== 'ended') this.now.set({ id, phase, ...times });
  }
}
