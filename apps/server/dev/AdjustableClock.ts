import type { Clock } from '@ride/core/time/Clock';

/** Runs in real time from whichever instant it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  setInstant(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }
}
