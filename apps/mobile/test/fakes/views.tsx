/** @jsxImportSource react */
import type { ComponentType, ReactNode } from 'react';
import type { RequestCredential, SignInButtonProps, VideoViewProps } from '../../src/services';

// Host elements by name, so that the fakes load in Node without React Native or NativeWind.
const HostView = 'View' as unknown as ComponentType<Record<string, unknown>>;

export class FakeAppleSignIn {
  /** Replace it to return null (the user cancels), to reject, or to use a server's issuer. */
  requestCredential: RequestCredential = async (nonce) => ({
    identityToken: `identity-token-${nonce}`,
    authorizationCode: `authorization-code-${nonce}`,
  });

  SignInButton = ({ label, isBusy, onPress }: SignInButtonProps): ReactNode => (
    <HostView
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ busy: isBusy, disabled: isBusy }}
      onPress={isBusy ? undefined : () => onPress(this.requestCredential)}
    />
  );
}

/** Find it by its label, read `props.uri`, and use `fireEvent(video, 'end')` or `'error'`. */
export function FakeVideoView(props: VideoViewProps): ReactNode {
  return <HostView accessible {...props} />;
}
