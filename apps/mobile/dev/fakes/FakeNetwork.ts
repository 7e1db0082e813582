import type { SendRequest } from '@ride/client/api/ApiClient';
import type { NetworkMonitor } from '../../src/platform/NetworkMonitor';
import { Emitter } from './Emitter';

/** Passes requests to `send`, and fails them as airplane mode does. */
export class FakeNetwork implements NetworkMonitor {
  private isConnected = true;
  private readonly changes = new Emitter();

  constructor(public send: SendRequest) {}

  readonly sendRequest: SendRequest = (url, init) =>
    this.isConnected ? this.send(url, init) : Promise.reject(new TypeError('Network request failed'));

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit();
  }

  subscribe(listener: () => void): () => void {
    return this.changes.subscribe(listener);
  }
}
