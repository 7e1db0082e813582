export interface LinkService {
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Receives the links that open the running app. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<void>;
  /** Presents the share sheet. */
  shareUrl(url: string, message: string): Promise<void>;
}
