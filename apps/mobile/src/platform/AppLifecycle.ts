export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls the listener on each move to the foreground or the background. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function subscribeToForeground(appLifecycle: AppLifecycle, listener: () => void): () => void {
  return appLifecycle.subscribe(() => {
    if (appLifecycle.isInForeground()) listener();
  });
}
