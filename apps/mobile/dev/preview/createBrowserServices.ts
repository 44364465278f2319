import { i18n, type Language } from '../../src/i18n';
import type { Services } from '../../src/services';
import { clock } from '../../src/services/native/clock';
import type { SqlJsDatabase } from '../shared/sqlJsDatabase';
import { createTestLoginButton } from '../testLogin/createTestLoginButton';
import { BrowserAudioPlayer } from './audioPlayer';
import { BrowserVideoView } from './BrowserVideoView';
import { openBrowserDatabase } from './database';
import {
  BrowserLifecycle,
  browserReminders,
  BrowserSystem,
  browserTokenStore,
  createBrowserSharing,
} from './device';
import { readDeviceState, updateDeviceState } from './deviceState';
import { BrowserFileStore } from './fileStore';
import { BrowserNetwork, showOfflineSwitch } from './network';
import { TypedSpeechRecognizer } from './speechRecognizer';

declare global {
  interface Window {
    /** For end-to-end tests and the browser console. */
    standIns: {
      changeLanguage(language: Language): Promise<unknown>;
      database: SqlJsDatabase;
      fileStore: BrowserFileStore;
      audioPlayer: BrowserAudioPlayer;
      lifecycle: BrowserLifecycle;
      system: BrowserSystem;
      readDeviceState: typeof readDeviceState;
      updateDeviceState: typeof updateDeviceState;
    };
  }
}

export async function createBrowserServices(): Promise<Services> {
  const { apiUrl } = readDeviceState();
  const network = new BrowserNetwork();
  const [database, fileStore] = await Promise.all([
    openBrowserDatabase(),
    BrowserFileStore.open(network.fetch),
  ]);
  const standIns = {
    database,
    fileStore,
    audioPlayer: new BrowserAudioPlayer(fileStore),
    lifecycle: new BrowserLifecycle(),
    system: new BrowserSystem(),
  };
  window.standIns = {
    ...standIns,
    changeLanguage: i18n.changeLanguage,
    readDeviceState,
    updateDeviceState,
  };
  if (!navigator.webdriver) showOfflineSwitch();

  return {
    ...standIns,
    apiUrl,
    fetch: network.fetch,
    openSocket: network.openSocket,
    clock,
    tokenStore: browserTokenStore,
    connectivity: network,
    speechRecognizer: new TypedSpeechRecognizer(),
    sharing: createBrowserSharing(fileStore),
    reminders: browserReminders,
    SignInButton: createTestLoginButton({ apiUrl, fetch: network.fetch }),
    VideoView: BrowserVideoView,
  };
}
