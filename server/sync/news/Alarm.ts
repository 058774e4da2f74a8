/** Lets a request sleep until it is woken. A ring that comes while it is awake isn't missed. */
export class Alarm {
  private hasRung = false;
  private isStopped = false;
  private wake = () => {};

  ring = () => {
    this.hasRung = true;
    this.wake();
  };

  stop = () => {
    this.isStopped = true;
    this.wake();
  };

  /** Waits for the next ring. False once it has been stopped. */
  async rings(): Promise<boolean> {
    if (!this.hasRung && !this.isStopped) await new Promise<void>((wake) => (this.wake = wake));
    this.hasRung = false;
    return !this.isStopped;
  }
}
