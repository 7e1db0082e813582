import { makeAutoObservable } from 'mobx';
import type { SpeakText } from '../../src/platform/SpeakText';

export class FakeSpeech {
  /** Oldest first. */
  readonly utterances: string[] = [];

  constructor() {
    makeAutoObservable(this);
  }

  speakText: SpeakText = (text) => {
    this.utterances.push(text);
    return Promise.resolve();
  };
}
