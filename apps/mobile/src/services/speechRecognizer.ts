/** `downloadable`: on-device recognition needs a language model that the system can download. */
export type SpeechAvailability = 'available' | 'downloadable' | 'unavailable';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface SpeechListener {
  /** A partial result replaces the previous partial one; a final result closes its segment. */
  onResult(text: string, isFinal: boolean): void;
  /** The recognizer stopped, by itself or after stop(). Silence is not an error. */
  onEnd(): void;
  /** Called instead of onEnd. */
  onError(error: Error): void;
}

/** On-device speech recognition. No audio or text is stored, logged or sent. */
export interface SpeechRecognizer {
  getAvailability(): Promise<SpeechAvailability>;
  requestModelDownload(): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects unless on-device recognition is certain. */
  start(listener: SpeechListener): Promise<void>;
  /** Delivers the remaining results, then onEnd. */
  stop(): void;
  /** Stops at once. The listener receives nothing more. */
  abort(): void;
}
