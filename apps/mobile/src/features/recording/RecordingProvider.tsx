import type { ReactNode } from 'react';

export function RecordingProvider({ children }: { children: ReactNode }) {
  return children;
}
