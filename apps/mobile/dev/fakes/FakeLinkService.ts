import { makeAutoObservable } from 'mobx';
import type { LinkService } from '../../src/platform/LinkService';
import { Emitter } from './Emitter';

export class FakeLinkService implements LinkService {
  initialUrl: string | null = null;
  /** What the app has opened or shared, oldest first. */
  readonly outgoingLinks: { action: 'opened' | 'shared'; url: string }[] = [];
  private readonly incomingUrls = new Emitter<string>();

  constructor() {
    makeAutoObservable(this);
  }

  /** Acts as a tap on a link in another app. */
  receiveUrl(url: string): void {
    this.incomingUrls.emit(url);
  }

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }

  subscribe(listener: (url: string) => void): () => void {
    return this.incomingUrls.subscribe(listener);
  }

  openUrl(url: string): Promise<void> {
    this.outgoingLinks.push({ action: 'opened', url });
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  shareUrl(url: string): Promise<void> {
    this.outgoingLinks.push({ action: 'shared', url });
    return Promise.resolve();
  }
}
