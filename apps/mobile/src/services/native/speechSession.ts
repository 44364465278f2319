import {
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type { SpeechListener } from '../speechRecognizer';

// On Android, the session ends only when the recognition service answers stop().
export const STOP_TIMEOUT_MS = 3_000;

const SILENCE_CODES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

/** One run of the native recognizer. Its listener receives nothing after the session has closed. */
export class SpeechSession {
  private state: 'created' | 'running' | 'stopping' | 'closed' = 'created';
  private subscriptions: { remove(): void }[] = [];
  private stopTimer?: ReturnType<typeof setTimeout>;
  // Events carry no session ID, so an `end` before any other event belongs to an aborted session.
  private isEndExpected = false;

  constructor(private readonly listener: SpeechListener) {}

  start(locale: string): void {
    if (this.state !== 'created') return;
    this.state = 'running';
    this.subscriptions = [
      SpeechModule.addListener('audiostart', () => {
        this.isEndExpected = true;
      }),
      SpeechModule.addListener('result', ({ results, isFinal }) => {
        if (this.isEndExpected && results[0])
          this.listener.onResult(results[0].transcript, isFinal);
      }),
      SpeechModule.addListener('error', ({ error }) => this.handleError(error)),
      SpeechModule.addListener('end', () => {
        if (!this.isEndExpected) return;
        this.close();
        this.listener.onEnd();
      }),
    ];
    // recordingOptions must stay unset: it makes the library write the audio to a file.
    SpeechModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
    });
  }

  stop(): void {
    if (this.state === 'created') {
      this.forceEnd();
    } else if (this.state === 'running') {
      this.state = 'stopping';
      this.stopTimer = setTimeout(() => this.forceEnd(), STOP_TIMEOUT_MS);
      SpeechModule.stop();
    }
  }

  abort(): void {
    const isMicrophoneOpen = this.state === 'running' || this.state === 'stopping';
    this.close();
    if (isMicrophoneOpen) SpeechModule.abort();
  }

  private handleError(code: ExpoSpeechRecognitionErrorCode): void {
    if (code === 'aborted') return;
    // Android answers stop() with the code `client` when it has no further result.
    if (SILENCE_CODES.includes(code) || (code === 'client' && this.state === 'stopping')) {
      this.isEndExpected = true;
      return;
    }
    this.abort();
    this.listener.onError(new Error(`speech recognition failed with code ${code}`));
  }

  private forceEnd(): void {
    this.abort();
    this.listener.onEnd();
  }

  private close(): void {
    this.state = 'closed';
    clearTimeout(this.stopTimer);
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }
}
