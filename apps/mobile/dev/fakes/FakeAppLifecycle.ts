import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly changes = new Emitter();

  isInForeground(): boolean {
    return this.isActive;
  }

  setInForeground(isInForeground: boolean): void {
    this.isActive = isInForeground;
    this.changes.emit();
  }

  subscribe(listener: () => void): () => void {
    return this.changes.subscribe(listener);
  }
}
