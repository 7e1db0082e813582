import type { DeviceClock } from '../../src/platform/DeviceClock';
import type { FakeStorage } from './FakeStorage';

/** Runs at an offset from `getSourceNowMs`. The offset survives a restart of the app. */
export class FakeDeviceClock implements DeviceClock {
  constructor(
    private readonly storage: FakeStorage,
    private readonly getSourceNowMs: () => number,
    public timeZone: string,
  ) {}

  getNowMs(): number {
    return this.getSourceNowMs() + Number(this.storage.getItem('clockOffsetMs'));
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setInstant(instant: string): void {
    this.advanceMs(Date.parse(instant) - this.getNowMs());
  }

  advanceMs(durationMs: number): void {
    this.storage.setItem('clockOffsetMs', String(Number(this.storage.getItem('clockOffsetMs')) + durationMs));
  }
}
