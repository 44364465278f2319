import type {
  DailyReminder,
  PermissionStatus,
  SpeechAvailability,
  Tokens,
} from '../../src/services';

/** What a phone keeps outside the app. It survives a reload, and tests can set it. */
export interface DeviceState {
  apiUrl: string;
  connection: 'wifi' | 'cellular' | 'none';
  freeBytes: number;
  speechAvailability: SpeechAvailability;
  microphonePermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to the next permission dialog. */
  permissionResponse: PermissionStatus;
  reminder: DailyReminder | null;
  tokens: Tokens | null;
}

export const DEVICE_STATE_KEY = 'sankalp.deviceState';

const DEFAULT_STATE: DeviceState = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  connection: 'wifi',
  freeBytes: 8_000_000_000,
  speechAvailability: 'available',
  microphonePermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionResponse: 'granted',
  reminder: null,
  tokens: null,
};

function readStoredState(): Partial<DeviceState> {
  return JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
}

export function readDeviceState(): DeviceState {
  return { ...DEFAULT_STATE, ...readStoredState() };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readStoredState(), ...changes }));
  window.dispatchEvent(new Event(DEVICE_STATE_KEY));
}

export function requestDevicePermission(
  name: 'microphonePermission' | 'notificationPermission',
): PermissionStatus {
  const state = readDeviceState();
  if (state[name] === 'undetermined') updateDeviceState({ [name]: state.permissionResponse });
  return readDeviceState()[name];
}
