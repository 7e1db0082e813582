import { createContext } from 'react';
import { useRequiredContext } from '../../state/useRequiredContext';
import type { RecordingStore } from './RecordingStore';

export const RecordingContext = createContext<RecordingStore | null>(null);

export function useRecordingStore(): RecordingStore {
  return useRequiredContext(RecordingContext, 'RecordingContext');
}
