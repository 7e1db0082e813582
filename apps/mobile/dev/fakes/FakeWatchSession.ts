import { watchReportSchema, type PhoneContext, type WatchReport } from '@ride/core/watch/watchMessages';
import type { WatchSession, WatchStatus } from '../../src/platform/WatchSession';
import { Emitter } from './Emitter';
import type { FakeStorage } from './FakeStorage';

const INBOX_KEY = 'watchInbox';

/** The phone's end of the connection. Its inbox survives a restart of the app. */
export class FakeWatchSession implements WatchSession {
  context: PhoneContext | null = null;
  readonly contextChanges = new Emitter();
  readonly launches = new Emitter();
  private status: WatchStatus = 'unpaired';
  private readonly changes = new Emitter();

  constructor(private readonly storage: FakeStorage) {}

  getStatus(): Promise<WatchStatus> {
    return Promise.resolve(this.status);
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.changes.emit();
  }

  receiveReport(report: WatchReport): void {
    this.writeInbox([...this.readInbox(), report]);
    this.changes.emit();
  }

  listReports(userId: string): Promise<WatchReport[]> {
    return Promise.resolve(this.readInbox().filter((report) => report.userId === userId));
  }

  acknowledgeReport({ sessionId, sequenceNumber }: WatchReport): Promise<void> {
    this.writeInbox(
      this.readInbox().filter(
        (report) => report.sessionId !== sessionId || report.sequenceNumber !== sequenceNumber,
      ),
    );
    return Promise.resolve();
  }

  subscribe(listener: () => void): () => void {
    return this.changes.subscribe(listener);
  }

  updateContext(context: PhoneContext): void {
    this.context = context;
    this.contextChanges.emit();
  }

  launchWatchApp(): void {
    if (this.status === 'installed') this.launches.emit();
  }

  private readInbox(): WatchReport[] {
    return watchReportSchema.array().parse(JSON.parse(this.storage.getItem(INBOX_KEY) ?? '[]'));
  }

  private writeInbox(reports: WatchReport[]): void {
    this.storage.setItem(INBOX_KEY, JSON.stringify(reports));
  }
}
