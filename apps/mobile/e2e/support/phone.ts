import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { PlaybackRecord } from '../../dev/preview/audioPlayer';
import type {} from '../../dev/preview/createBrowserServices';
import { DEVICE_STATE_KEY, type DeviceState } from '../../dev/preview/deviceState';
import type { SoundEffect, SqlValue, StoredFile } from '../../src/services';
import { ApiProxy } from './apiProxy';

// The first request makes Metro build the whole bundle.
const LAUNCH_TIMEOUT_MS = 110_000;

interface SharedFile {
  name: string;
  contents: Buffer;
}

/** One installation of the app, with its own storage and its own connection to the API. */
export class Phone {
  private readonly apiProxy = new ApiProxy();

  constructor(readonly page: Page) {}

  async install(): Promise<void> {
    await this.apiProxy.start();
    await this.page.addInitScript(
      ([key, state]) => {
        if (location.protocol === 'http:' && !localStorage.getItem(key)) {
          localStorage.setItem(key, state);
        }
      },
      [DEVICE_STATE_KEY, JSON.stringify({ apiUrl: this.apiProxy.url })],
    );
  }

  async uninstall(): Promise<void> {
    await this.apiProxy.stop();
  }

  /** Starts the app, or restarts it with its stored data. This also works offline. */
  async launchApp(): Promise<void> {
    await this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Launches the app and signs in from Welcome. An unknown `subject` is a new account. */
  async signIn(subject = `e2e-${randomUUID()}`): Promise<string> {
    await this.launchApp();
    const signInButton = this.page.getByRole('button', { name: /Apple/ });
    await signInButton.click();
    await this.page.getByLabel('Other subject').fill(subject);
    await this.page.getByLabel('Other subject').press('Enter');
    await expect(signInButton).toBeHidden();
    return subject;
  }

  /** With `none`, as in airplane mode, the app is told and its connections are cut. */
  async setConnection(connection: DeviceState['connection']): Promise<void> {
    this.setApiReachable(connection !== 'none');
    await this.updateDeviceState({ connection });
  }

  /** Cuts or restores the connections to the API while the phone still reports a network. */
  setApiReachable(isReachable: boolean): void {
    this.apiProxy.setReachable(isReachable);
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.standIns.lifecycle.setForeground(value),
      isForeground,
    );
  }

  readDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.standIns.readDeviceState());
  }

  updateDeviceState(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((value) => window.standIns.updateDeviceState(value), changes);
  }

  /** Delivers `transcript` as one final segment, once the recognizer is listening. */
  async speakText(transcript: string): Promise<void> {
    await this.page.getByLabel('Typed transcript').fill(transcript);
    await this.page.getByLabel('Typed transcript').press('Enter');
  }

  /** The recognizer ends by itself, as it does after a pause. */
  simulateSilence(): Promise<void> {
    return this.page.getByRole('button', { name: 'Simulate silence' }).click();
  }

  queryDatabase<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.page.evaluate(
      (query) => window.standIns.database.execute<Row>(query.statement, query.parameters),
      { statement, parameters },
    );
  }

  /** The whole database file as text, free pages included, to search for what must not be stored. */
  readDatabaseText(): Promise<string> {
    return this.page.evaluate(async () =>
      new TextDecoder().decode(await window.standIns.database.exportBytes()),
    );
  }

  listFiles(): Promise<StoredFile[]> {
    return this.page.evaluate(() => window.standIns.fileStore.list());
  }

  /** The playbacks since the last launch, oldest first. */
  listPlaybacks(): Promise<PlaybackRecord[]> {
    return this.page.evaluate(() => window.standIns.audioPlayer.playbacks);
  }

  listPlayedEffects(): Promise<SoundEffect[]> {
    return this.page.evaluate(() => window.standIns.audioPlayer.playedEffects);
  }

  /** Waits until the latest playback is of the file with this hash, and its position has advanced. */
  async waitForPlayback({ sha256 }: { sha256: string }): Promise<void> {
    const getPlayedFileName = async (): Promise<string | undefined> => {
      const playback = (await this.listPlaybacks()).at(-1);
      return playback && playback.positionSeconds > playback.startSeconds ? playback.fileName : '';
    };
    await expect.poll(getPlayedFileName).toContain(sha256);
  }

  /** The file that `share` hands to the share sheet. Shared text arrives as message.txt. */
  async captureSharedFile(share: () => Promise<void>): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    return { name: download.suggestedFilename(), contents: await readFile(await download.path()) };
  }
}
