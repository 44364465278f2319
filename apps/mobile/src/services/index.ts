import type { ComponentType } from 'react';
import type { AudioPlayer } from './audio';
import type { Database } from './database';
import type {
  Clock,
  Connectivity,
  Lifecycle,
  Reminders,
  Sharing,
  System,
  TokenStore,
} from './device';
import type { FileStore } from './fileStore';
import type { OpenSocket } from './socket';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SignInButtonProps, VideoViewProps } from './views';

export type * from './audio';
export type * from './database';
export type * from './device';
export type * from './fileStore';
export type * from './socket';
export type * from './speechRecognizer';
export type * from './views';

/** Everything that the app needs from the phone. An entry point hands it to `App`. */
export interface Services {
  /** The address of the API, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket: OpenSocket;
  clock: Clock;
  database: Database;
  tokenStore: TokenStore;
  fileStore: FileStore;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  audioPlayer: AudioPlayer;
  speechRecognizer: SpeechRecognizer;
  sharing: Sharing;
  reminders: Reminders;
  system: System;
  SignInButton: ComponentType<SignInButtonProps>;
  /** Fills its parent, starts playing, and has its own controls. */
  VideoView: ComponentType<VideoViewProps>;
}
