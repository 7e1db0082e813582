import { Mutex } from 'async-mutex';
import type { ClientDatabase } from '../database/ClientDatabase';
import { deleteCheckpoint, writeCheckpoint, type Checkpoint, type StoredCounts } from './checkpoints';

/** Serializes one recording's writes. What a failed write held is part of the next one. */
export class CheckpointWriter {
  /** The cause of the latest write's failure, or null after a success. */
  error: unknown = null;
  private readonly mutex = new Mutex();
  private queuedWrite: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly database: ClientDatabase,
    private readonly getCheckpoint: () => Checkpoint,
    private storedCounts: StoredCounts,
  ) {}

  /** Never rejects: a failure is stored in `error`. Calls made while a write is queued share that write. */
  write(): Promise<void> {
    return (this.queuedWrite ??= this.mutex.runExclusive(async () => {
      this.queuedWrite = null;
      if (this.isClosed) return;
      try {
        this.storedCounts = await writeCheckpoint(this.database, this.getCheckpoint(), this.storedCounts);
        this.error = null;
      } catch (error) {
        this.error = error;
      }
    }));
  }

  /** Deletes the checkpoint and runs `writeResult` in one transaction. After that commits, nothing is written. */
  close(writeResult: (transaction: ClientDatabase) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      await this.database.write(async (transaction) => {
        await deleteCheckpoint(transaction);
        await writeResult(transaction);
      });
      this.isClosed = true;
    });
  }
}
