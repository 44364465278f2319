import { randomUUID } from 'node:crypto';
import { ListenerSet } from '../../dev/shared/listenerSet';
import type {
  Clock,
  ConnectionState,
  Connectivity,
  DailyReminder,
  Lifecycle,
  PermissionStatus,
  Reminders,
  Sharing,
  System,
  Tokens,
  TokenStore,
} from '../../src/services';
import type { FakeFileStore } from './fileStore';

export class FakeTokenStore implements TokenStore {
  tokens: Tokens | null = null;
  /** While true, every call rejects, as a locked keychain does. */
  isLocked = false;

  async read(): Promise<Tokens | null> {
    this.assertUnlocked();
    return this.tokens;
  }

  async write(tokens: Tokens): Promise<void> {
    this.assertUnlocked();
    this.tokens = { ...tokens };
  }

  async clear(): Promise<void> {
    this.assertUnlocked();
    this.tokens = null;
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error('the keychain is locked');
  }
}

export class FakeConnectivity extends ListenerSet<ConnectionState> implements Connectivity {
  state: ConnectionState = { isConnected: true, isUnmeteredWifi: true };

  async getState(): Promise<ConnectionState> {
    return this.state;
  }

  setConnection(type: 'wifi' | 'cellular' | 'none'): void {
    this.state = { isConnected: type !== 'none', isUnmeteredWifi: type === 'wifi' };
    this.notifyListeners(this.state);
  }
}

export class FakeLifecycle extends ListenerSet<boolean> implements Lifecycle {
  setForeground(isForeground: boolean): void {
    this.notifyListeners(isForeground);
  }
}

export class FakeSharing implements Sharing {
  readonly sharedImageNames: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedCsvFiles: { fileName: string; csvText: string }[] = [];
  clipboardText = '';

  constructor(private readonly fileStore: Pick<FakeFileStore, 'readFile'>) {}

  async shareImage(name: string): Promise<void> {
    this.fileStore.readFile(name);
    this.sharedImageNames.push(name);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareCsv(fileName: string, csvText: string): Promise<void> {
    this.sharedCsvFiles.push({ fileName, csvText });
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }
}

export class FakeReminders implements Reminders {
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the system's permission dialog. */
  permissionResponse: PermissionStatus = 'granted';
  scheduledReminder: DailyReminder | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.permissionResponse;
    return this.permission;
  }

  async scheduleDaily(reminder: DailyReminder): Promise<void> {
    if (reminder.firstTimeMs <= this.clock.getTimeMs()) {
      throw new Error(`firstTimeMs is ${reminder.firstTimeMs}, expected a time in the future`);
    }
    this.scheduledReminder = reminder;
  }

  async cancel(): Promise<void> {
    this.scheduledReminder = null;
  }
}

export class FakeSystem implements System {
  appVersion = '1.0.0';
  locale = 'en-IN';
  isSplashVisible = true;
  settingsOpenCount = 0;
  cacheClearCount = 0;
  readonly openedUrls: string[] = [];

  createUuid(): string {
    return randomUUID();
  }

  async hideSplash(): Promise<void> {
    this.isSplashVisible = false;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async clearCaches(): Promise<void> {
    this.cacheClearCount += 1;
  }
}
