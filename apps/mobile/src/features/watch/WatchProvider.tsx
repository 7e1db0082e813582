import type { ReactNode } from 'react';

export function WatchProvider({ children }: { children: ReactNode }) {
  return children;
}
