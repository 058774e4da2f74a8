import type { Sound, SoundStatus, Speaker } from '../device/speaker';
import { Observable } from '../Observable';

export interface NowPlaying {
  id: string;
  /** `unavailable` is a file that couldn't be fetched, and `failed` one that wouldn't play. */
  phase: 'loading' | 'playing' | 'paused' | 'unavailable' | 'failed';
  positionMs: number;
  durationMs: number;
}

/** The app's one player, so that starting a recording ends the one before. */
export class Playback {
  readonly now = new Observable<NowPlaying | null>(null);
  private sound: Sound | null = null;
  /** Counts stops, so that a file which arrives after one stays silent. */
  private turn = 0;

  constructor(private readonly speaker: Speaker) {}

  /** Without `fromMs`, a paused recording carries on and any other starts from its beginning. */
  async play(id: string, fetchFile: () => Promise<string>, fromMs?: number) {
    const opening = { id, positionMs: fromMs ?? 0, durationMs: 0 };
    try {
      const loaded = this.now.get()?.id === id ? this.sound : null;
      const sound = loaded ?? (await this.load(opening, fetchFile));
      if (fromMs !== undefined) await sound?.seekTo(fromMs);
      if (sound === this.sound) sound?.play();
    } catch {
      if (this.now.get()?.id === id) this.follow(id, { ...opening, phase: 'failed' });
    }
  }

  pause() {
    this.sound?.pause();
  }

  /** Given an id, stops only that recording. */
  stop(id?: string) {
    if (id && this.now.get()?.id !== id) return;
    this.turn++;
    this.sound?.release();
    this.sound = null;
    this.now.set(null);
  }

  private async load(opening: Omit<NowPlaying, 'phase'>, fetchFile: () => Promise<string>) {
    this.stop();
    const { turn } = this;
    const isWanted = () => turn === this.turn;
    this.now.set({ ...opening, phase: 'loading' });

    const uri = await fetchFile().catch(() => null);
    if (!uri && isWanted()) this.now.set({ ...opening, phase: 'unavailable' });
    if (!uri || !isWanted()) return null;

    const sound = await this.speaker.open(uri, (status) => {
      if (isWanted()) this.follow(opening.id, status);
    });
    if (!isWanted()) {
      sound.release();
      return null;
    }
    this.sound = sound;
    return sound;
  }

  private follow(id: string, { phase, ...times }: SoundStatus) {
    if (phase === 'ended' || phase === 'failed') this.stop();
    if (phase !== 'ended') this.now.set({ id, phase, ...times });
  }
}
