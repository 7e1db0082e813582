import { z } from 'zod';
import type { Permission, PermissionService, PermissionStatus } from '../../src/platform/PermissionService';
import type { FakeStorage } from './FakeStorage';

const statusSchema = z.enum(['undetermined', 'granted', 'denied']).catch('undetermined');

/** Grants every request for an undetermined permission. The statuses survive a restart of the app. */
export class FakePermissionService implements PermissionService {
  constructor(private readonly storage: FakeStorage) {}

  readStatus(permission: Permission): PermissionStatus {
    return statusSchema.parse(this.storage.getItem(`permission.${permission}`));
  }

  /** Acts as a change in the system's Settings. */
  setStatus(permission: Permission, status: PermissionStatus): void {
    this.storage.setItem(`permission.${permission}`, status);
  }

  getStatus(permission: Permission): Promise<PermissionStatus> {
    return Promise.resolve(this.readStatus(permission));
  }

  request(permission: Permission): Promise<PermissionStatus> {
    if (this.readStatus(permission) === 'undetermined') this.setStatus(permission, 'granted');
    return this.getStatus(permission);
  }
}
