import { randomUUID } from 'node:crypto';
import { selectChildren } from '../../../src/store/selectors/children';
import { parentGateOpened } from '../../../src/store/profileSlice';
import { selectPendingHomeTasks } from '../../../src/store/selectors/progress';
import { selectStageLessons } from '../../../src/store/selectors/content';
import { addChild } from '../../../src/store/thunks/children';
import { confirmHomeTask, createHomeTask } from '../../../src/store/thunks/progress';
import { chooseRole, refreshData, signIn } from '../../../src/store/thunks/session';
import { createFakeServices } from '../../fakes';
import { startPhone } from '../../support/startPhone';

export const apiUrl = process.env.TEST_API_URL;

export const ASHA = { displayName: 'Asha', classNumber: 5, avatar: 'avatar-01' };

export async function callServer(method, path, { accessToken, body } = {}) {
  const response = await fetch(apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** Returns a function that calls the server as `subject`, without a phone. */
export async function createServerClient(subject, role = 'parent') {
  const { accessToken } = await callServer('POST', '/dev/tokens', { body: { subject, role } });
  return (method, path, body) => callServer(method, path, { accessToken, body });
}

export function signInAs(subject) {
  const requestCredential = (nonce) =>
    callServer('POST', '/dev/apple-credentials', { body: { subject, nonce } });
  return signIn(requestCredential, 'en');
}

/** `network.intercept(request)` replaces the network for as long as it is set. */
export async function createSignedInPhone(subject = randomUUID()) {
  const network = { intercept: null };
  const services = await createFakeServices({
    apiUrl,
    fetch: (request) => (network.intercept ?? fetch)(request),
  });
  const phone = await startPhone(services);
  await phone.dispatch(signInAs(subject));
  await phone.dispatch(chooseRole('parent'));
  await phone.dispatch(refreshData());
  return { ...phone, network, subject };
}

export async function restartPhone(phone) {
  await phone.stop();
  return { ...phone, ...(await startPhone(phone.services)) };
}

/** A synced phone with Asha, and a reference to her first lesson. */
export async function createFamilyPhone() {
  const phone = await createSignedInPhone();
  const child = await phone.dispatch(addChild(ASHA));
  await phone.dispatch(refreshData());
  const lesson = phone.select(selectStageLessons, 'bal')[0];
  return { phone, child, reference: { childId: child.id, lessonId: lesson.id } };
}

export async function createConfirmedTask(phone, reference) {
  await phone.dispatch(createHomeTask(reference));
  phone.dispatch(parentGateOpened());
  await phone.dispatch(confirmHomeTask(phone.select(selectPendingHomeTasks, reference.childId)[0]));
}

export function listChildNames(phone) {
  return phone.select(selectChildren).map(({ displayName }) => displayName);
}

export function buildProblemResponse(status, code, headers = {}) {
  return Response.json({ title: 'Problem', status, code }, { status, headers });
}

/** Answers the requests whose "METHOD /path" matches `pattern` with `respond`. */
export function interceptRoute(phone, pattern, respond) {
  const handler = jest.fn(respond);
  phone.network.intercept = (request) =>
    pattern.test(`${request.method} ${new URL(request.url).pathname}`)
      ? handler(request)
      : fetch(request);
  return handler;
}
