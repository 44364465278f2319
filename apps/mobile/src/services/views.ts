export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

/** Resolves null if the user cancels. */
export type RequestCredential = (nonce: string) => Promise<AppleCredential | null>;

export interface SignInButtonProps {
  /** Shown where Apple's own button is not available in the language of the app. */
  label: string;
  isBusy: boolean;
  onPress(requestCredential: RequestCredential): void;
}

export interface VideoViewProps {
  uri: string;
  /** A WebVTT file. */
  captionsUri?: string;
  language: 'hi' | 'en';
  accessibilityLabel: string;
  onEnd(): void;
  onError(): void;
}
