import type { Services } from '..';
import { createAppleSignInButton } from './AppleSignInButton';
import { NativeAudioPlayer } from './audioPlayer';
import { clock } from './clock';
import { readConfig } from './config';
import { createConnectivity } from './connectivity';
import { NativeDatabase } from './database';
import { fileStore } from './fileStore';
import { lifecycle } from './lifecycle';
import { NativeVideoView } from './NativeVideoView';
import { createReminders } from './reminders';
import { sharing } from './sharing';
import { openSocket } from './socket';
import { NativeSpeechRecognizer } from './speechRecognizer';
import { system } from './system';
import { tokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const config = readConfig();
  return {
    apiUrl: config.apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    clock,
    database: new NativeDatabase(),
    tokenStore,
    fileStore,
    connectivity: createConnectivity(),
    lifecycle,
    audioPlayer: new NativeAudioPlayer(lifecycle),
    speechRecognizer: new NativeSpeechRecognizer(),
    sharing,
    reminders: createReminders(),
    system,
    SignInButton: createAppleSignInButton(config),
    VideoView: NativeVideoView,
  };
}
