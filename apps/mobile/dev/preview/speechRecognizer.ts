import type {
  PermissionStatus,
  SpeechAvailability,
  SpeechListener,
  SpeechRecognizer,
} from '../../src/services';
import { showControlPanel } from './controlPanel';
import { readDeviceState, requestDevicePermission, updateDeviceState } from './deviceState';

interface Session {
  listener: SpeechListener;
  panel: HTMLElement;
  input: HTMLInputElement;
}

/**
 * Typing stands in for speaking, because the speech API of a browser sends audio to its vendor.
 * Typed text is a partial result, and Enter makes it final.
 */
export class TypedSpeechRecognizer implements SpeechRecognizer {
  private session?: Session;

  async getAvailability(): Promise<SpeechAvailability> {
    return readDeviceState().speechAvailability;
  }

  async requestModelDownload(): Promise<void> {
    if (readDeviceState().speechAvailability !== 'downloadable') return;
    updateDeviceState({ speechAvailability: 'available' });
  }

  async getPermission(): Promise<PermissionStatus> {
    return readDeviceState().microphonePermission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return requestDevicePermission('microphonePermission');
  }

  async start(listener: SpeechListener): Promise<void> {
    const { speechAvailability, microphonePermission } = readDeviceState();
    if (speechAvailability !== 'available' || microphonePermission !== 'granted') {
      throw new Error(
        `speechAvailability is ${speechAvailability} and microphonePermission is ${microphonePermission}, expected available and granted`,
      );
    }
    this.abort();

    const input = document.createElement('input');
    input.ariaLabel = 'Typed transcript';
    input.placeholder = 'Preview: type what the child says';
    input.autocomplete = 'off';
    input.spellcheck = false;
    input.style.cssText =
      'flex: 1; min-width: 0; color: #172326; background: #fff; padding: 6px; font: 14px system-ui;';
    input.oninput = () => listener.onResult(input.value, false);
    input.onkeydown = ({ key }) => key !== 'Enter' || finalizeSegment(session);

    const pauseButton = document.createElement('button');
    pauseButton.textContent = 'Simulate silence';
    pauseButton.onclick = () => this.stop();

    const panel = showControlPanel('Speech stand-in', 'width: 390px; padding: 8px;', [
      input,
      pauseButton,
    ]);
    const session = { listener, panel, input };
    this.session = session;
    input.focus();
  }

  stop(): void {
    const { session } = this;
    // The phone delivers the remaining results after stop() has returned.
    queueMicrotask(() => {
      if (!session || session !== this.session) return;
      this.abort();
      finalizeSegment(session);
      session.listener.onEnd();
    });
  }

  abort(): void {
    this.session?.panel.remove();
    this.session = undefined;
  }
}

function finalizeSegment({ listener, input }: Session): void {
  if (input.value) listener.onResult(input.value, true);
  input.value = '';
}
