/** Speaks over other audio, also with the screen locked, and interrupts the previous utterance. */
export type SpeakText = (text: string) => Promise<void>;
