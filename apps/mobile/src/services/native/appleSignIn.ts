import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { AppleCredential } from '../views';
import type { AppConfig } from './config';

type AppleResponse = Record<keyof AppleCredential, string | null | undefined>;

function signInOnIos(nonce: string): Promise<AppleResponse> {
  return appleAuth.performRequest({
    nonce,
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });
}

async function signInOnAndroid(config: AppConfig, nonce: string): Promise<AppleResponse> {
  appleAuthAndroid.configure({
    nonce,
    clientId: config.appleServicesId,
    redirectUri: `${config.apiUrl}/auth/apple/callback`,
    // The default scope also asks for the name.
    scope: appleAuthAndroid.Scope.EMAIL,
    responseType: appleAuthAndroid.ResponseType.ALL,
  });
  const response = await appleAuthAndroid.signIn();
  return { identityToken: response.id_token, authorizationCode: response.code };
}

function isCancellation({ code, message }: { code?: string; message?: string }): boolean {
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : [code, message].includes(appleAuthAndroid.Error.SIGNIN_CANCELLED);
}

/** Resolves null if the user cancels. The library hashes `nonce` before it goes to Apple. */
export async function requestAppleCredential(
  config: AppConfig,
  nonce: string,
): Promise<AppleCredential | null> {
  let response: AppleResponse;
  try {
    response = await (Platform.OS === 'ios' ? signInOnIos(nonce) : signInOnAndroid(config, nonce));
  } catch (error) {
    if (isCancellation(error as Error)) return null;
    throw error;
  }
  const { identityToken, authorizationCode } = response;
  if (!identityToken || !authorizationCode) {
    throw new Error('the response from Apple lacks identityToken or authorizationCode');
  }
  return { identityToken, authorizationCode };
}
