import type {
  PermissionStatus,
  SpeechAvailability,
  SpeechListener,
  SpeechRecognizer,
} from '../../src/services';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  availability: SpeechAvailability = 'available';
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the system's permission dialog. */
  permissionResponse: PermissionStatus = 'granted';
  startCount = 0;
  private listener?: SpeechListener;
  private partialText = '';

  get isListening(): boolean {
    return this.listener !== undefined;
  }

  async getAvailability(): Promise<SpeechAvailability> {
    return this.availability;
  }

  async requestModelDownload(): Promise<void> {
    if (this.availability === 'downloadable') this.availability = 'available';
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async start(listener: SpeechListener): Promise<void> {
    if (this.availability !== 'available') {
      throw new Error(`availability is ${this.availability}, expected available`);
    }
    if (this.permission !== 'granted') {
      throw new Error(`permission is ${this.permission}, expected granted`);
    }
    this.startCount += 1;
    this.listener = listener;
    this.partialText = '';
  }

  stop(): void {
    const { listener } = this;
    // The phone delivers the remaining results after stop() has returned.
    Promise.resolve().then(() => {
      if (!listener || listener !== this.listener) return;
      if (this.partialText) this.emitResult(this.partialText);
      this.emitEnd();
    });
  }

  abort(): void {
    this.listener = undefined;
  }

  emitResult(text: string, isFinal = true): void {
    this.partialText = isFinal ? '' : text;
    this.getListener().onResult(text, isFinal);
  }

  /** The recognizer stops by itself, as it does after a pause. */
  emitEnd(): void {
    const listener = this.getListener();
    this.listener = undefined;
    listener.onEnd();
  }

  emitError(error = new Error('speech recognition failed with code audio-capture')): void {
    const listener = this.getListener();
    this.listener = undefined;
    listener.onError(error);
  }

  private getListener(): SpeechListener {
    if (!this.listener) throw new Error('the recognizer is not listening');
    return this.listener;
  }
}
