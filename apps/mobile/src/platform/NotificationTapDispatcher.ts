interface TapSubscription {
  idPrefix: string;
  listener: (id: string) => void;
}

/** Routes taps by id prefix. It keeps the last tap that had no subscriber, because screens mount after a cold start's tap. */
export class NotificationTapDispatcher {
  private readonly subscriptions = new Set<TapSubscription>();
  private pendingId: string | null = null;

  dispatch(id: string): void {
    const matches = [...this.subscriptions].filter(({ idPrefix }) => id.startsWith(idPrefix));
    this.pendingId = matches.length === 0 ? id : null;
    matches.forEach(({ listener }) => listener(id));
  }

  subscribe(idPrefix: string, listener: (id: string) => void): () => void {
    const subscription = { idPrefix, listener };
    this.subscriptions.add(subscription);
    if (this.pendingId !== null) this.dispatch(this.pendingId);
    return () => this.subscriptions.delete(subscription);
  }
}
