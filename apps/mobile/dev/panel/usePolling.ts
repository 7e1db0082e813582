import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 500;

/** Renders the component again at an interval, for fakes whose state is not observable. */
export function usePolling(): void {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(renderAgain, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
}
