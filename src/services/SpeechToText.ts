export type SpeechResult =
  | { outcome: 'recognized'; text: string }
  | { outcome: 'permission_denied' | 'unrecognized' | 'unavailable' };

/** French speech recognition that runs on the device. */
export interface SpeechToText {
  /** Listens until silence, a timeout or stopListening. */
  recognizeSpeech(): Promise<SpeechResult>;
  stopListening(): Promise<void>;
}
