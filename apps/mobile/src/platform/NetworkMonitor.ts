export interface NetworkMonitor {
  isOnline(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
