import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { RecordingContext } from './RecordingContext';
import { RecordingStore } from './RecordingStore';

export function RecordingProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const { database } = useAccountServices();
  const [store] = useState(() => new RecordingStore(database, dependencies));
  useEffect(() => () => store.close(), [store]);
  return <RecordingContext value={store}>{children}</RecordingContext>;
}
