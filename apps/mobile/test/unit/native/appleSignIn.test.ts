import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { requestAppleCredential } from '../../../src/services/native/appleSignIn';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
  },
}));

const CREDENTIAL = { identityToken: 'token', authorizationCode: 'code' };

function signIn(os, respond) {
  Platform.OS = os;
  jest
    .mocked(os === 'ios' ? appleAuth.performRequest : appleAuthAndroid.signIn)
    .mockImplementation(respond);
  return requestAppleCredential({ apiUrl: 'https://api.test', appleServicesId: 'id' }, 'nonce');
}

test.each([
  ['ios', { ...CREDENTIAL, user: 'subject' }],
  ['android', { id_token: 'token', code: 'code' }],
])('the response on %s becomes a credential', async (os, response) => {
  expect(await signIn(os, async () => response)).toEqual(CREDENTIAL);
});

test.each([
  ['ios', { code: '1001', message: 'The operation could not be completed.' }],
  ['android', { code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' }],
])('cancelling on %s resolves null', async (os, error) => {
  expect(await signIn(os, () => Promise.reject(error))).toBeNull();
});

test('another failure rejects', async () => {
  await expect(signIn('ios', () => Promise.reject({ code: '1000' }))).rejects.toEqual({
    code: '1000',
  });
});

test('a response without an authorization code rejects', async () => {
  const response = { identityToken: 'token', authorizationCode: null };

  await expect(signIn('ios', async () => response)).rejects.toThrow('authorizationCode');
});
