import type { SyncState } from '@ride/client/sync/syncQueries';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ComponentProps } from 'react';
import { Pill } from '../../ui/badges';

export const SYNC_STATE_PILLS: Record<SyncState, ComponentProps<typeof Pill>> = {
  local: { label: 'Pending', icon: CloudArrowUpIcon },
  uploading: { label: 'Uploading', icon: CloudArrowUpIcon },
  failed: { label: 'Will retry', icon: CloudWarningIcon, tone: 'warning' },
  rejected: { label: 'Not uploaded', icon: CloudWarningIcon, tone: 'danger' },
  synced: { label: 'Synced', icon: CloudCheckIcon },
};

export function SyncStatePill({ syncState }: { syncState: SyncState }) {
  return <Pill {...SYNC_STATE_PILLS[syncState]} />;
}
