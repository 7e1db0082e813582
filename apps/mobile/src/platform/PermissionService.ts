export type Permission = 'location' | 'motion';

/** `denied` also covers a restriction or a disabled service: only Settings can change it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  /** Shows the system's prompt when the status is undetermined. */
  request(permission: Permission): Promise<PermissionStatus>;
}
