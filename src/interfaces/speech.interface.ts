export interface Dictation {
  /**
   * The final words, '' for silence, once the recogniser has ended by itself or been stopped.
   * Rejects when it was refused or failed.
   */
  words: Promise<string>;
  /** Safe to call before listening has begun, and twice. */
  stop(): void;
}

/** Transcribes on the handset. Audio never leaves it. */
export interface SpeechService {
  /** False when the handset cannot transcribe by itself, or a permission was refused. */
  isAvailable(): Promise<boolean>;
  /** Asks for permission when first needed. `onPartial` gets all the words heard so far. */
  listen(onPartial: (words: string) => void): Dictation;
}
