import { randomUUID } from 'node:crypto';
import { selectAuthState, selectUnsentCount } from '../../src/store/selectors/session';
import { completeLesson } from '../../src/store/thunks/progress';
import { deleteAccount, refreshData, signOut } from '../../src/store/thunks/session';
import { waitForState } from '../support/startPhone';
import {
  callServer,
  createFamilyPhone,
  createServerClient,
  createSignedInPhone,
  interceptRoute,
  listChildNames,
  signInAs,
} from './support/server';

const isSignedOut = (state) => selectAuthState(state) === 'signedOut';

async function expireAccessToken({ dependencies: { api } }) {
  await api.setTokens({ ...(await api.getTokens()), accessToken: 'expired' });
}

async function createExpiredPhoneWithUnsentLesson() {
  const { phone, reference } = await createFamilyPhone();
  await phone.dependencies.api.setTokens({ accessToken: 'expired', refreshToken: 'revoked' });
  await phone.dispatch(completeLesson(reference, 100));
  await waitForState(phone, isSignedOut);
  return phone;
}

test('concurrent requests that get a 401 share one refresh', async () => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone);
  const refreshHandler = interceptRoute(phone, /auth\/refresh/, fetch);

  await Promise.all([1, 2, 3].map(() => phone.dependencies.api.request((http) => http.GET('/me'))));

  expect(refreshHandler).toHaveBeenCalledTimes(1);
});

test('a lost refresh response signs nobody out', async () => {
  const phone = await createSignedInPhone();
  await expireAccessToken(phone);
  interceptRoute(phone, /auth\/refresh/, fetch).mockImplementationOnce(async (request) => {
    await fetch(request);
    throw new TypeError('Network request failed');
  });

  await phone.dispatch(refreshData());
  const user = await phone.dependencies.api.request((http) => http.GET('/me'));

  expect(user.role).toBe('parent');
});

test('the outbox survives a forced return to Welcome, and is sent after signing in', async () => {
  const phone = await createExpiredPhoneWithUnsentLesson();

  await phone.dispatch(signInAs(phone.subject));
  await phone.dispatch(refreshData());

  const request = await createServerClient(phone.subject);
  expect((await request('GET', '/progress')).progress).toMatchObject([{ quizScore: 100 }]);
});

test('another account that signs in sees nothing of the previous one', async () => {
  const phone = await createExpiredPhoneWithUnsentLesson();

  await phone.dispatch(signInAs(randomUUID()));

  expect(listChildNames(phone)).toEqual([]);
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('signing out revokes the refresh token', async () => {
  const phone = await createSignedInPhone();
  const { refreshToken } = phone.services.tokenStore.tokens;
  const revocation = new Promise((resolve) => {
    interceptRoute(phone, /auth\/sign-out/, (request) => fetch(request).finally(resolve));
  });

  await phone.dispatch(signOut());
  await revocation;

  await expect(callServer('POST', '/auth/refresh', { body: { refreshToken } })).rejects.toThrow(
    'unauthorized',
  );
});

test('deleting the account leaves no name, token or file on the phone', async () => {
  const { phone } = await createFamilyPhone();

  await phone.dispatch(deleteAccount());

  const { database, tokenStore, fileStore } = phone.services;
  expect(Buffer.from(await database.exportBytes()).includes('Asha')).toBe(false);
  expect(tokenStore.tokens).toBeNull();
  expect(await fileStore.list()).toEqual([]);
});

test('another phone erases its data when it learns of the deletion', async () => {
  const { phone } = await createFamilyPhone();
  const otherPhone = await createSignedInPhone(phone.subject);
  await phone.dispatch(deleteAccount());

  await otherPhone.dispatch(refreshData());
  await waitForState(otherPhone, isSignedOut);

  expect(listChildNames(otherPhone)).toEqual([]);
});
