/**
 * A stretch of time that begins now. It reads the wall clock, since the monotonic one stops while a
 * phone sleeps, and is over at once if that clock is set back to before it began.
 */
export class Wait {
  private readonly beganAt = Date.now();

  constructor(private readonly lengthMs = 0) {}

  get remainingMs(): number {
    const elapsedMs = Date.now() - this.beganAt;
    return elapsedMs < 0 ? 0 : Math.max(0, this.lengthMs - elapsedMs);
  }

  get isOver(): boolean {
    return this.remainingMs === 0;
  }
}
