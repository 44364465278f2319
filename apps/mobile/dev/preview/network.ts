import type { ConnectionState, Connectivity, OpenSocket } from '../../src/services';
import { openSocket } from '../../src/services/native/socket';
import { ListenerSet } from '../shared/listenerSet';
import { showControlPanel } from './controlPanel';
import { DEVICE_STATE_KEY, readDeviceState, updateDeviceState } from './deviceState';

function readConnectionState(): ConnectionState {
  const connection = navigator.onLine ? readDeviceState().connection : 'none';
  return { isConnected: connection !== 'none', isUnmeteredWifi: connection === 'wifi' };
}

/** Follows the online state of the browser and the offline switch. */
export class BrowserNetwork extends ListenerSet<ConnectionState> implements Connectivity {
  private state = readConnectionState();
  private connectionController = new AbortController();

  constructor() {
    super();
    for (const eventName of ['online', 'offline', DEVICE_STATE_KEY]) {
      window.addEventListener(eventName, () => this.updateState());
    }
  }

  async getState(): Promise<ConnectionState> {
    return this.state;
  }

  /** Fails without a connection, and also if the connection is lost during the request. */
  fetch = async (request: Request): Promise<Response> => {
    if (!this.state.isConnected) throw new TypeError('Network request failed');
    const signal = AbortSignal.any([request.signal, this.connectionController.signal]);
    return fetch(request, { signal, cache: 'no-store' });
  };

  /** The socket closes when the connection is lost. */
  openSocket: OpenSocket = (url, protocols, listener) => {
    const socket = openSocket(url, protocols, listener);
    this.connectionController.signal.addEventListener('abort', () => socket.close());
    return socket;
  };

  private updateState(): void {
    const state = readConnectionState();
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    if (!state.isConnected) {
      this.connectionController.abort(new TypeError('Network request failed'));
      this.connectionController = new AbortController();
    }
    this.notifyListeners(state);
  }
}

export function showOfflineSwitch(): void {
  const checkbox = document.createElement('input');
  checkbox.type = 'checkbox';
  checkbox.checked = readDeviceState().connection === 'none';
  checkbox.style.cssText = 'width: 10px; height: 10px; margin: 0 4px 0 0;';
  checkbox.onchange = () => updateDeviceState({ connection: checkbox.checked ? 'none' : 'wifi' });

  const label = document.createElement('label');
  label.append(checkbox, 'Offline');
  showControlPanel('Network stand-in', 'padding: 0 8px 1px; opacity: 0.6;', [label]);
}
