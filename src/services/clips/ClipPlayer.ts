import type { ClipControls, ClipListener, ClipPhase, ClipSource } from '../device/ClipView';
import type { MediaLibrary } from '../media/MediaLibrary';
import { Observable } from '../Observable';
import { problemText } from '../problemText';
import type { Playback } from '../voice/Playback';

export interface ClipState {
  /** While `closed`, the still shows and nothing is fetched. */
  phase: 'closed' | Exclude<ClipPhase, 'failed'>;
  source: ClipSource | null;
  positionMs: number;
  problem: string | null;
}

const CLOSED: ClipState = { phase: 'closed', source: null, positionMs: 0, problem: null };
const WOULD_NOT_PLAY = 'This clip wouldn’t play on this phone just now. Please try once more.';

/** Plays one clip in a `ClipView`, and only when asked. */
export class ClipPlayer implements ClipListener {
  readonly state = new Observable(CLOSED);
  private controls: ClipControls | null = null;
  private isAskedToPlay = false;
  /** Keeps a source that is found after a close from playing. */
  private closeCount = 0;

  constructor(
    readonly clipId: string,
    private readonly media: Pick<MediaLibrary, 'sourceOfClip'>,
    private readonly voiceNotes: Pick<Playback, 'stop'>,
  ) {}

  async play() {
    this.voiceNotes.stop();
    this.isAskedToPlay = true;
    this.controls?.play();
    await this.open();
  }

  pause() {
    this.isAskedToPlay = false;
    this.controls?.pause();
  }

  /** Shows that frame, and starts no sound. */
  async seekTo(positionMs: number) {
    this.update({ positionMs });
    this.controls?.seekTo(positionMs);
    await this.open();
  }

  /** Goes back to the still, and keeps the place. */
  close() {
    this.pause();
    this.closeCount++;
    this.controls = null;
    this.update({ phase: 'closed', source: null });
  }

  onOpen(controls: ClipControls) {
    const { phase, positionMs } = this.state.get();
    if (phase === 'closed') return;
    this.controls = controls;
    if (positionMs > 0) controls.seekTo(positionMs);
    if (this.isAskedToPlay) controls.play();
  }

  /** The view has gone, and its player with it. */
  onClose() {
    this.controls = null;
    this.close();
  }

  onPhase(phase: ClipPhase) {
    if (!this.controls) return;
    if (phase === 'failed') void this.explainFailure();
    else this.update({ phase });
  }

  onPosition(positionMs: number) {
    // While paused, a late report would pull the slider from under the finger.
    if (this.state.get().phase === 'playing') this.update({ positionMs });
  }

  onEnd() {
    if (!this.isAskedToPlay) return;
    this.pause();
    this.controls?.seekTo(0);
    this.update({ phase: 'paused', positionMs: 0 });
  }

  private async open() {
    if (this.state.get().phase !== 'closed') return;
    const { closeCount } = this;
    this.update({ phase: 'loading', problem: null });
    try {
      const source = await this.media.sourceOfClip(this.clipId);
      if (closeCount === this.closeCount) this.update({ source });
    } catch (error) {
      if (closeCount !== this.closeCount) return;
      this.close();
      this.update({ problem: problemText(error) });
    }
  }

  /** The system's player doesn't say whether it was the connection or the clip. */
  private async explainFailure() {
    this.close();
    const problem = await this.media
      .sourceOfClip(this.clipId)
      .then(() => WOULD_NOT_PLAY, problemText);
    if (this.state.get().phase === 'closed') this.update({ problem });
  }

  private update(change: Partial<ClipState>) {
    this.state.set({ ...this.state.get(), ...change });
  }
}
