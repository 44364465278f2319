import type { PermissionStatus } from './speechRecognizer';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Minutes that local time is ahead of UTC: 330 in India. */
  getUtcOffsetMinutes(): number;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves null if nothing is stored, and rejects if the keychain cannot be read. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface ConnectionState {
  isConnected: boolean;
  isUnmeteredWifi: boolean;
}

export interface Connectivity {
  getState(): Promise<ConnectionState>;
  subscribe(listener: (state: ConnectionState) => void): Unsubscribe;
}

export interface Lifecycle {
  /** `isForeground` stays true while a system dialog covers the app. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Sharing {
  /** `name` is a PNG file in the FileStore. Dismissing the share sheet is not an error. */
  shareImage(name: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, csvText: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface DailyReminder {
  firstTimeMs: number;
  title: string;
  body: string;
  channelName: string;
}

export interface Reminders {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the previous reminder. `firstTimeMs` is in the future, by the device clock. */
  scheduleDaily(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
}

export interface System {
  appVersion: string;
  /** The language that the device prefers, as a BCP 47 tag. */
  locale: string;
  createUuid(): string;
  hideSplash(): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Clears the image caches and the temporary copies of shared files. */
  clearCaches(): Promise<void>;
}
