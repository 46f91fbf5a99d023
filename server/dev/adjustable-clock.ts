import { Clock } from '../src/clock/clock.ts';

/** A running clock that tests can move. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  override getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
