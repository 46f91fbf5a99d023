import { Clock } from '../src/clock/clock.ts';

/** A clock that tests can move. It runs until `freezeAt` is called. */
export class AdjustableClock extends Clock {
  private isFrozen = false;
  private offsetMs = 0;

  override getNow(): Date {
    return new Date(this.getBaseMs() + this.offsetMs);
  }

  setNow(instant: string): void {
    this.offsetMs = Date.parse(instant) - this.getBaseMs();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** From then on, only `setNow` and `advance` change the time. */
  freezeAt(instant: string): void {
    this.isFrozen = true;
    this.setNow(instant);
  }

  private getBaseMs(): number {
    return this.isFrozen ? 0 : Date.now();
  }
}
