import type { Clock } from '@ride/core/time/Clock';
import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { LocalNotification, NotificationScheduler } from '../../src/platform/NotificationScheduler';
import { NotificationTapDispatcher } from '../../src/platform/NotificationTapDispatcher';
import type { PermissionStatus } from '../../src/platform/PermissionService';
import type { FakeStorage } from './FakeStorage';

const STORAGE_KEY = 'notifications';

const notificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  fireAtMs: z.number(),
});
const stateSchema = z.object({
  permissionStatus: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  notifications: z.array(notificationSchema).default([]),
});

export type FakeNotification = z.infer<typeof notificationSchema>;
type State = z.infer<typeof stateSchema>;

/** A notification counts as delivered once the clock has reached its time. The prompt is answered with Allow. */
export class FakeNotificationScheduler implements NotificationScheduler {
  private readonly taps = new NotificationTapDispatcher();
  private readonly state;

  constructor(
    private readonly storage: FakeStorage,
    private readonly clock: Clock,
  ) {
    const storedState = stateSchema.parse(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));
    this.state = observable.box(storedState, { deep: false });
  }

  get permissionStatus(): PermissionStatus {
    return this.state.get().permissionStatus;
  }

  setPermissionStatus(permissionStatus: PermissionStatus): void {
    this.updateState({ permissionStatus });
  }

  listScheduled(): FakeNotification[] {
    return this.state.get().notifications.filter(({ fireAtMs }) => fireAtMs > this.clock.getNowMs());
  }

  listDelivered(): FakeNotification[] {
    if (this.permissionStatus !== 'granted') return [];
    return this.state.get().notifications.filter(({ fireAtMs }) => fireAtMs <= this.clock.getNowMs());
  }

  tapNotification(id: string): void {
    this.updateState({ notifications: this.listOtherNotifications(id) });
    this.taps.dispatch(id);
  }

  getPermissionStatus(): Promise<PermissionStatus> {
    return Promise.resolve(this.permissionStatus);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.setPermissionStatus('granted');
    return this.getPermissionStatus();
  }

  show(notification: LocalNotification): Promise<void> {
    return this.schedule(notification, this.clock.getNowMs());
  }

  schedule({ id, title, body }: LocalNotification, fireAtMs: number): Promise<void> {
    this.updateState({ notifications: [...this.listOtherNotifications(id), { id, title, body, fireAtMs }] });
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve(this.listScheduled().map(({ id }) => id));
  }

  cancel(id: string): Promise<void> {
    this.updateState({ notifications: this.listOtherNotifications(id) });
    return Promise.resolve();
  }

  subscribeToTaps(idPrefix: string, listener: (id: string) => void): () => void {
    return this.taps.subscribe(idPrefix, listener);
  }

  private listOtherNotifications(id: string): FakeNotification[] {
    return this.state.get().notifications.filter((notification) => notification.id !== id);
  }

  private updateState(changes: Partial<State>): void {
    runInAction(() => this.state.set({ ...this.state.get(), ...changes }));
    this.storage.setItem(STORAGE_KEY, JSON.stringify(this.state.get()));
  }
}
