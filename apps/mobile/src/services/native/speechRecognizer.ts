import { ExpoSpeechRecognitionModule as SpeechModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  PermissionStatus,
  SpeechAvailability,
  SpeechListener,
  SpeechRecognizer,
} from '../speechRecognizer';
import { runPermissionRequest } from './lifecycle';
import { SpeechSession } from './speechSession';

// No recognizer has Sanskrit. In order of preference.
const RECOGNITION_LOCALES = ['hi-IN', 'en-IN'];

// Below this level the library uses the default recognizer, which may send audio to a server.
const MIN_ANDROID_API_LEVEL = 33;

interface OnDeviceLocales {
  installedLocale?: string;
  downloadableLocale?: string;
}

function selectLocale(locales: string[]): string | undefined {
  return RECOGNITION_LOCALES.find((locale) => locales.includes(locale));
}

/** On iOS, installedLocales is reliable only with the edits in patches/. */
async function findOnDeviceLocales(): Promise<OnDeviceLocales> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return {};
  try {
    const { locales, installedLocales } = await SpeechModule.getSupportedLocales({});
    return {
      installedLocale: selectLocale(installedLocales),
      downloadableLocale: isAndroid ? selectLocale(locales) : undefined,
    };
  } catch {
    // Recognition that cannot be confirmed to run on the device counts as unavailable.
    return {};
  }
}

export class NativeSpeechRecognizer implements SpeechRecognizer {
  private session?: SpeechSession;

  async getAvailability(): Promise<SpeechAvailability> {
    const { installedLocale, downloadableLocale } = await findOnDeviceLocales();
    if (installedLocale) return 'available';
    return downloadableLocale ? 'downloadable' : 'unavailable';
  }

  async requestModelDownload(): Promise<void> {
    const { downloadableLocale: locale } = await findOnDeviceLocales();
    if (!locale)
      throw new Error(`no model for ${RECOGNITION_LOCALES.join(' or ')} is downloadable`);
    await SpeechModule.androidTriggerOfflineModelDownload({ locale });
  }

  // On-device recognition needs no speech permission on iOS, whose dialog says that audio is sent.
  async getPermission(): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await SpeechModule.getMicrophonePermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  }

  async requestPermission(): Promise<PermissionStatus> {
    const response = await runPermissionRequest(() =>
      SpeechModule.requestMicrophonePermissionsAsync(),
    );
    return response.granted ? 'granted' : 'denied';
  }

  async start(listener: SpeechListener): Promise<void> {
    this.abort();
    // The session exists before the first await, so that stop() and abort() can already reach it.
    const session = new SpeechSession(listener);
    this.session = session;
    const { installedLocale } = await findOnDeviceLocales();
    if (!installedLocale) {
      session.abort();
      throw new Error(`no on-device model for ${RECOGNITION_LOCALES.join(' or ')} is installed`);
    }
    session.start(installedLocale);
  }

  stop(): void {
    this.session?.stop();
  }

  abort(): void {
    this.session?.abort();
  }
}
