import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '../../src/domain/dates';
import { selectLamp, selectLessonProgress, selectPoints } from '../../src/store/selectors/progress';
import { selectRecords } from '../../src/store/selectors/records';
import {
  selectIsOffline,
  selectStalledChangeCount,
  selectUnsentCount,
} from '../../src/store/selectors/session';
import { addChild, deleteChild, updateChild } from '../../src/store/thunks/children';
import { completeLesson, saveSayItScore, saveStepReached } from '../../src/store/thunks/progress';
import { refreshData } from '../../src/store/thunks/session';
import { FAMILY_PULL_INTERVAL_MS } from '../../src/sync/syncLoop';
import { createTestDatabase } from '../fakes';
import { waitForState } from '../support/startPhone';
import {
  ASHA,
  buildProblemResponse,
  createConfirmedTask,
  createFamilyPhone,
  createServerClient,
  createSignedInPhone,
  interceptRoute,
  listChildNames,
  restartPhone,
} from './support/server';

test('signing in on a new phone restores the points, the lamp and the completed lesson', async () => {
  const { phone, child, reference } = await createFamilyPhone();
  await phone.dispatch(completeLesson(reference, 100));
  await createConfirmedTask(phone, reference);
  await phone.dispatch(refreshData());

  const newPhone = await createSignedInPhone(phone.subject);

  expect(newPhone.select(selectPoints, child.id)).toBe(13);
  expect(newPhone.select(selectLamp, child.id).isLitToday).toBe(true);
  expect(newPhone.select(selectLessonProgress, child.id, reference.lessonId).completedAt).toEqual(
    expect.any(String),
  );
});

test('a new phone receives the lessons of an earlier stage that a task refers to', async () => {
  const { phone, child, reference } = await createFamilyPhone();
  await createConfirmedTask(phone, reference);
  await phone.dispatch(updateChild(child, { ...ASHA, classNumber: 7 }));
  await phone.dispatch(refreshData());

  const newPhone = await createSignedInPhone(phone.subject);

  const lessonIds = newPhone.select(selectRecords, 'lessonSummaries').map(({ id }) => id);
  expect(lessonIds).toContain(reference.lessonId);
});

test('a new phone pulls no stage that the family does not use', async () => {
  const { phone, reference } = await createFamilyPhone();
  await createConfirmedTask(phone, reference);
  await phone.dispatch(refreshData());

  const newPhone = await createSignedInPhone(phone.subject);

  expect(newPhone.select(selectRecords, 'manifests')).toMatchObject([{ stage: 'bal' }]);
});

test('a deleted child stays deleted when an older copy of the database syncs', async () => {
  const { phone, child, reference } = await createFamilyPhone();
  phone.services.connectivity.setConnection('none');
  await phone.dispatch(updateChild(child, { ...ASHA, displayName: 'Asha R' }));
  await phone.dispatch(completeLesson(reference, 100));
  const olderDatabase = await createTestDatabase(await phone.services.database.exportBytes());
  phone.services.connectivity.setConnection('wifi');
  await phone.dispatch(deleteChild(child.id));
  await phone.dispatch(refreshData());

  const olderPhone = await restartPhone({
    ...phone,
    services: { ...phone.services, database: olderDatabase },
  });
  await olderPhone.dispatch(refreshData());

  const request = await createServerClient(phone.subject);
  expect((await request('GET', '/children')).children).toEqual([]);
  expect(listChildNames(olderPhone)).toEqual([]);
  expect(olderPhone.select(selectUnsentCount)).toBe(0);
});

test('a child and its progress made offline are sent on reconnect, after a restart', async () => {
  const { phone, reference } = await createFamilyPhone();
  phone.services.connectivity.setConnection('none');
  const child = await phone.dispatch(addChild({ ...ASHA, displayName: 'Kabir' }));
  await phone.dispatch(completeLesson({ ...reference, childId: child.id }, 100));
  const restartedPhone = await restartPhone(phone);

  phone.services.connectivity.setConnection('cellular');
  await waitForState(restartedPhone, (state) => selectUnsentCount(state) === 0);

  const request = await createServerClient(phone.subject);
  expect((await request('GET', '/progress')).progress).toMatchObject([{ childId: child.id }]);
});

test('returning to the foreground sends what a server error left queued', async () => {
  const { phone, reference } = await createFamilyPhone();
  interceptRoute(phone, /^PUT \/progress/, () => buildProblemResponse(500, 'internal'));
  await phone.dispatch(saveStepReached(reference, 2));
  await waitForState(phone, (state) => selectStalledChangeCount(state) === 1);
  phone.network.intercept = null;

  phone.services.lifecycle.setForeground(true);

  await expect(waitForState(phone, (state) => !selectUnsentCount(state))).resolves.toBeUndefined();
});

test('a later write from another phone does not lower a best score', async () => {
  const { phone, child, reference } = await createFamilyPhone();
  const otherPhone = await createSignedInPhone(phone.subject);
  await phone.dispatch(completeLesson(reference, 100));
  await phone.dispatch(refreshData());

  await otherPhone.dispatch(saveStepReached(reference, 2));
  await otherPhone.dispatch(refreshData());

  expect(otherPhone.select(selectPoints, child.id)).toBe(3);
});

test('an edit made while its request is in flight is sent too', async () => {
  const { phone, reference } = await createFamilyPhone();
  const handler = interceptRoute(phone, /^PUT \/progress/, fetch);
  handler.mockImplementationOnce(async (request) => {
    await phone.dispatch(saveSayItScore(reference, 90));
    return fetch(request);
  });

  await phone.dispatch(saveStepReached(reference, 3));
  await phone.dispatch(refreshData());

  const request = await createServerClient(phone.subject);
  expect((await request('GET', '/progress')).progress).toMatchObject([{ sayItBest: 90 }]);
});

test.each([
  ['a 500', () => buildProblemResponse(500, 'internal')],
  ['a 429', () => buildProblemResponse(429, 'rate_limited')],
  ['the error page of a proxy', () => new Response('<h1>Forbidden</h1>', { status: 403 })],
  ['the sign-in page of a hotspot', () => new Response('<h1>Log in</h1>', { status: 200 })],
])('%s keeps the change queued', async (_, respond) => {
  const { phone, reference } = await createFamilyPhone();
  interceptRoute(phone, /^PUT \/progress/, respond);

  await phone.dispatch(saveStepReached(reference, 2));
  await phone.dispatch(refreshData());

  expect(phone.select(selectUnsentCount)).toBe(1);
});

test('a failing row does not delay an unrelated one', async () => {
  const { phone, reference } = await createFamilyPhone();
  interceptRoute(phone, /^PUT \/progress/, () => buildProblemResponse(500, 'internal'));

  await phone.dispatch(completeLesson(reference, 0));
  await phone.dispatch(refreshData());

  expect(phone.select(selectRecords, 'outbox')).toMatchObject([{ kind: 'lessonProgress' }]);
});

test('Retry-After is honoured, even by a refresh', async () => {
  const { phone, reference } = await createFamilyPhone();
  const handler = interceptRoute(phone, /^PUT \/progress/, () =>
    buildProblemResponse(503, 'unavailable', { 'Retry-After': '30' }),
  );
  await phone.dispatch(saveStepReached(reference, 2));
  await phone.dispatch(refreshData());

  phone.services.clock.advanceTime(29_000);
  await phone.dispatch(refreshData());
  expect(handler).toHaveBeenCalledTimes(1);

  phone.services.clock.advanceTime(1000);
  await phone.dispatch(refreshData());
  expect(handler).toHaveBeenCalledTimes(2);
});

test('a refused record that the server never had is removed, with a message', async () => {
  const { phone, child } = await createFamilyPhone();

  await phone.dispatch(saveStepReached({ childId: child.id, lessonId: randomUUID() }, 2));
  await phone.dispatch(refreshData());

  expect(phone.select(selectRecords, 'lessonProgress', child.id)).toEqual([]);
  expect(phone.store.getState().status.noticeCode).toBe('not_found');
});

test('a refused edit is replaced by the copy on the server', async () => {
  const { phone, child } = await createFamilyPhone();
  interceptRoute(phone, /^PUT \/children/, () => buildProblemResponse(400, 'invalid_display_name'));

  await phone.dispatch(updateChild(child, { ...ASHA, displayName: 'Other' }));
  await phone.dispatch(refreshData());

  expect(listChildNames(phone)).toEqual(['Asha']);
});

test.each(['श्रुति', 'लक्ष्मीप्रिया त्रिवेदी'])('the server keeps %s unchanged', async (name) => {
  const phone = await createSignedInPhone();
  await phone.dispatch(addChild({ ...ASHA, displayName: name }));
  await phone.dispatch(refreshData());

  expect(listChildNames(await createSignedInPhone(phone.subject))).toEqual([name]);
});

test('the first child records the consent of the parent', async () => {
  const { phone } = await createFamilyPhone();

  const request = await createServerClient(phone.subject);

  expect(await request('GET', '/me')).toMatchObject({ consentVersion: 1 });
});

test('a phone with a network but no route to the server counts as offline', async () => {
  const { phone } = await createFamilyPhone();
  phone.network.intercept = () => Promise.reject(new TypeError('Network request failed'));

  await phone.dispatch(refreshData());

  expect(phone.select(selectIsOffline)).toBe(true);
});

test('the daily contests of seven dates are stored for offline play', async () => {
  const { phone } = await createFamilyPhone();

  expect(phone.select(selectRecords, 'dailyContests')).toHaveLength(7);
});

async function confirmTaskWithClockAhead(phone, reference) {
  phone.services.connectivity.setConnection('none');
  phone.services.clock.advanceTime(5 * MS_PER_DAY);
  await createConfirmedTask(phone, reference);
  phone.services.connectivity.setConnection('cellular');
  // The first cycle corrects the dates, and the second sends them.
  await phone.dispatch(refreshData());
  await phone.dispatch(refreshData());
}

test('a task confirmed with the clock days ahead keeps its points and lights the lamp', async () => {
  const { phone, child, reference } = await createFamilyPhone();

  await confirmTaskWithClockAhead(phone, reference);

  const newPhone = await createSignedInPhone(phone.subject);
  expect(newPhone.select(selectPoints, child.id)).toBe(10);
  expect(newPhone.select(selectLamp, child.id).isLitToday).toBe(true);
});

test('setting the clock ahead earns no second task for a lesson today', async () => {
  const { phone, child, reference } = await createFamilyPhone();
  await createConfirmedTask(phone, reference);
  await phone.dispatch(refreshData());

  await confirmTaskWithClockAhead(phone, reference);

  expect(phone.select(selectPoints, child.id)).toBe(10);
});

test('a refused card is sent once', async () => {
  const { phone, reference } = await createFamilyPhone();
  const handler = interceptRoute(phone, /^PUT .*\/cards\//, fetch);
  handler.mockImplementationOnce(() => buildProblemResponse(404, 'not_found'));

  await phone.dispatch(completeLesson(reference, 100));
  await phone.dispatch(refreshData());
  await phone.dispatch(refreshData());

  const urls = handler.mock.calls.map(([request]) => request.url);
  expect(urls.filter((url) => url === urls[0])).toHaveLength(1);
});

test.each([
  [0, 0],
  [FAMILY_PULL_INTERVAL_MS, 1],
])('a change %i ms after a pull causes %i pulls', async (delayMs, expectedCount) => {
  const { phone, reference } = await createFamilyPhone();
  const handler = interceptRoute(phone, /^GET \/progress/, fetch);
  phone.services.clock.advanceTime(delayMs);

  await phone.dispatch(saveStepReached(reference, 2));
  await phone.dependencies.syncLoop.requestCycle();

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
