import type { Clock } from '../src/time/Clock';

export const TEST_INSTANT = '2027-05-14T09:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private nowMs = Date.parse(TEST_INSTANT);

  getNowMs() {
    return this.nowMs;
  }

  setInstant(instant: string) {
    this.nowMs = Date.parse(instant);
  }

  advanceMs(durationMs: number) {
    this.nowMs += durationMs;
  }
}
