import appConfig from '../../app.json';
import type { Lifecycle, Reminders, Sharing, System, TokenStore } from '../../src/services';
import { ListenerSet } from '../shared/listenerSet';
import { readDeviceState, requestDevicePermission, updateDeviceState } from './deviceState';
import type { BrowserFileStore } from './fileStore';

export const browserTokenStore: TokenStore = {
  read: async () => readDeviceState().tokens,
  write: async (tokens) => updateDeviceState({ tokens }),
  clear: async () => updateDeviceState({ tokens: null }),
};

/** Stores the reminder. A closed page cannot show it. */
export const browserReminders: Reminders = {
  getPermission: async () => readDeviceState().notificationPermission,
  requestPermission: async () => requestDevicePermission('notificationPermission'),
  scheduleDaily: async (reminder) => updateDeviceState({ reminder }),
  cancel: async () => updateDeviceState({ reminder: null }),
};

export class BrowserLifecycle extends ListenerSet<boolean> implements Lifecycle {
  constructor() {
    super();
    document.addEventListener('visibilitychange', () => this.setForeground(!document.hidden));
  }

  setForeground(isForeground: boolean): void {
    this.notifyListeners(isForeground);
  }
}

export class BrowserSystem implements System {
  readonly appVersion = appConfig.expo.version;
  readonly locale = navigator.language;
  settingsOpenCount = 0;

  createUuid(): string {
    return crypto.randomUUID();
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    window.open(url, '_blank', 'noopener');
  }

  // The preview has neither a splash screen nor caches of its own.
  async hideSplash(): Promise<void> {}

  async clearCaches(): Promise<void> {}
}

function saveFile(fileName: string, contents: BlobPart, type: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([contents], { type }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Sharing downloads a file. */
export function createBrowserSharing(fileStore: BrowserFileStore): Sharing {
  return {
    shareImage: async (name) => saveFile(name, fileStore.readFile(name), 'image/png'),
    shareText: async (text) => saveFile('message.txt', text, 'text/plain'),
    shareCsv: async (fileName, csvText) => saveFile(fileName, csvText, 'text/csv'),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
