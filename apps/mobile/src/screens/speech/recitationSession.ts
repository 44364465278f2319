import type { SpeechRecognizer } from '../../services';

export const MAX_LISTENING_SECONDS = 30;

// Keeps a recognizer that ends at once from being restarted in a tight loop.
const RESTART_DELAY_MS = 150;
const FINAL_RESULT_TIMEOUT_MS = 2000;

export interface Recitation {
  /** Must stay in memory: never dispatch, store, log or send it. */
  transcript: string;
  hasFailed: boolean;
}

/** One attempt of up to 30 s. It restarts the recognizer whenever that ends after a pause. */
export class RecitationSession {
  private readonly segments: string[] = [];
  private partialText = '';
  private state: 'idle' | 'listening' | 'finishing' | 'closed' = 'idle';
  private restartTimer?: ReturnType<typeof setTimeout>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly recognizer: SpeechRecognizer,
    private readonly onComplete: (recitation: Recitation) => void,
  ) {}

  start(): void {
    if (this.state !== 'idle') return;
    this.deadlineTimer = setTimeout(() => this.finish(), MAX_LISTENING_SECONDS * 1000);
    this.startRecognizer();
  }

  /** Waits for the recognizer's remaining results, then calls onComplete. */
  finish(): void {
    if (this.state === 'idle') return this.complete(false);
    if (this.state !== 'listening') return;
    this.state = 'finishing';
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(() => this.complete(false), FINAL_RESULT_TIMEOUT_MS);
    this.recognizer.stop();
  }

  /** Stops listening without calling onComplete. */
  cancel(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    clearTimeout(this.restartTimer);
    clearTimeout(this.deadlineTimer);
    this.recognizer.abort();
  }

  private startRecognizer(): void {
    this.state = 'listening';
    this.recognizer
      .start({
        onResult: (text, isFinal) => {
          this.partialText = text;
          if (isFinal) this.closeSegment();
        },
        onEnd: () => this.handleEnd(),
        onError: () => this.complete(true),
      })
      .then(
        // The session may have closed while the recognizer was starting.
        () => this.state === 'closed' && this.recognizer.abort(),
        () => this.complete(true),
      );
  }

  private closeSegment(): void {
    this.segments.push(this.partialText);
    this.partialText = '';
  }

  private handleEnd(): void {
    if (this.state !== 'listening') return this.complete(false);
    this.closeSegment();
    this.state = 'idle';
    this.restartTimer = setTimeout(() => this.startRecognizer(), RESTART_DELAY_MS);
  }

  private complete(hasFailed: boolean): void {
    if (this.state === 'closed') return;
    this.cancel();
    this.closeSegment();
    this.onComplete({ transcript: this.segments.join(' ').trim(), hasFailed });
  }
}
