import {
  LOCATION_SHARE_LIFETIME_MS,
  putLocationShareRoute,
  type LocationShareUpdate,
} from '@ride/core/api/locationShareRoutes';
import type { Clock } from '@ride/core/time/Clock';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../api/ApiClient';
import type { ClientDatabase } from '../database/ClientDatabase';
import { locationShares } from './locationShareSchema';

type LocationShare = typeof locationShares.$inferSelect;

export interface SharedRecording {
  sessionId: string;
  /** Null leaves the page as it is. */
  buildUpdate: () => LocationShareUpdate | null;
}

export interface LocationShareState {
  /** Null when the rider is not sharing. */
  shareId: string | null;
  /** `pending` until the server has the live link, and `interrupted` while later updates fail. */
  delivery: 'pending' | 'delivered' | 'interrupted';
  /** True while an ended link still shows its last position, because the server has not heard of the end. */
  isEndPending: boolean;
}

interface PublisherDependencies {
  database: ClientDatabase;
  apiClient: ApiClient;
  clock: Clock;
  /** Null once the recording is saved or discarded. */
  getRecording: () => SharedRecording | null;
  onChange: (state: LocationShareState) => void;
}

/** Keeps the server's live links in step with the recording. It only reads the recording, so it cannot affect it. */
export class LocationSharePublisher {
  private readonly mutex = new Mutex();
  private queuedPublication: Promise<void> | null = null;
  /** A link from before a restart counts as interrupted until its next update arrives. */
  private delivery: LocationShareState['delivery'] = 'interrupted';

  constructor(private readonly dependencies: PublisherDependencies) {}

  /** Creates the link on the phone, so that it can be sent by text message before there is a data connection. */
  async createShare(sessionId: string): Promise<string> {
    const { database, clock } = this.dependencies;
    const id = createUuid();
    const expiresAtMs = clock.getNowMs() + LOCATION_SHARE_LIFETIME_MS;
    await database.writeSilently(async ({ orm }) =>
      orm.insert(locationShares).values({ id, sessionId, status: 'live', expiresAtMs }),
    );
    this.delivery = 'pending';
    await this.reportState();
    return id;
  }

  async stopShare(shareId: string): Promise<void> {
    await this.setStatus(shareId, 'stopped');
    await this.reportState();
  }

  /** Sends the recording's state and every pending end. Never rejects: the next call retries what failed. */
  publish(): Promise<void> {
    return (this.queuedPublication ??= this.mutex.runExclusive(async () => {
      this.queuedPublication = null;
      await Promise.allSettled([this.publishShares()]);
    }));
  }

  private async publishShares(): Promise<void> {
    const shares = await this.dependencies.database.orm.select().from(locationShares);
    await Promise.allSettled(shares.map((share) => this.publishShare(share)));
    await this.reportState();
  }

  private async publishShare({ id, sessionId, status, expiresAtMs }: LocationShare): Promise<void> {
    const { database, clock, getRecording } = this.dependencies;
    const recording = getRecording();
    const isExpired = clock.getNowMs() >= expiresAtMs;
    if (status === 'live' && recording?.sessionId === sessionId && !isExpired)
      return this.sendProgress(id, recording.buildUpdate());

    if (!isExpired) await this.endShare(id, status === 'stopped' ? 'stopped' : 'finished');
    await database.writeSilently(async ({ orm }) =>
      orm.delete(locationShares).where(eq(locationShares.id, id)),
    );
  }

  private async sendProgress(shareId: string, update: LocationShareUpdate | null): Promise<void> {
    if (!update) return;
    const [result] = await Promise.allSettled([this.sendUpdate(shareId, update)]);
    if (result.status === 'fulfilled') this.delivery = 'delivered';
    else if (this.delivery === 'delivered') this.delivery = 'interrupted';
  }

  private async endShare(shareId: string, status: 'finished' | 'stopped'): Promise<void> {
    // The request goes out even when the disk is full.
    await Promise.allSettled([this.setStatus(shareId, status)]);
    await this.sendUpdate(shareId, { status });
  }

  private async sendUpdate(shareId: string, body: LocationShareUpdate): Promise<void> {
    await this.dependencies.apiClient.request(putLocationShareRoute, { params: { shareId }, body });
  }

  private async setStatus(shareId: string, status: LocationShare['status']): Promise<void> {
    await this.dependencies.database.writeSilently(async ({ orm }) =>
      orm.update(locationShares).set({ status }).where(eq(locationShares.id, shareId)),
    );
  }

  private async reportState(): Promise<void> {
    const shares = await this.dependencies.database.orm.select().from(locationShares);
    this.dependencies.onChange({
      shareId: shares.find(({ status }) => status === 'live')?.id ?? null,
      delivery: this.delivery,
      isEndPending: shares.some(({ status }) => status !== 'live'),
    });
  }
}
