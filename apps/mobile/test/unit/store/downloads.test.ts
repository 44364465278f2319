import { REQUEST_TIMEOUT_MS } from '../../../src/api/transport';
import { getMediaFileName, listLessonFiles } from '../../../src/domain/media';
import { STALL_TIMEOUT_MS } from '../../../src/downloads/mediaStore';
import { selectDownload } from '../../../src/store/selectors/downloads';
import { selectIsOffline, selectUnsentCount } from '../../../src/store/selectors/session';
import {
  cancelDownload,
  deleteDownloads,
  downloadInBackground,
  downloadLessons,
  openLesson,
} from '../../../src/store/thunks/downloads';
import { saveStepReached } from '../../../src/store/thunks/progress';
import { createFakeServices } from '../../fakes';
import { buildLesson, buildLessonSummary, buildTrack } from '../../support/builders';
import { seedPhone } from '../../support/seedPhone';
import { startPhone, waitForState } from '../../support/startPhone';

const lesson = buildLesson();
const newTrack = buildTrack('new-story');
const newLesson = buildLesson({ version: 2, storyAudioEn: newTrack });
const outdatedRecords = {
  downloadedLessons: [lesson],
  lessonSummaries: [buildLessonSummary(newLesson)],
};
const verseUrl = lesson.verseAudio.file.url;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** `responders` replace the responses of a file server, by path. */
async function startDownloadPhone({ records, servedLesson = lesson, responders = {} } = {}) {
  const requestedPaths = [];
  const services = await createFakeServices({
    async fetch(request) {
      const { pathname } = new URL(request.url);
      requestedPaths.push(pathname);
      if (responders[pathname]) return responders[pathname](request);
      if (pathname === '/lessons/lesson-1') return Response.json(servedLesson);
      return pathname.startsWith('/media/')
        ? new Response(pathname)
        : new Response('', { status: 500 });
    },
  });
  await seedPhone(services, records);
  const countRequests = (path) => requestedPaths.filter((requested) => requested === path).length;
  return { ...(await startPhone(services)), countRequests, responders };
}

const waitForAbort = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    await new Promise((resolve) => setImmediate(resolve));
    await jest.advanceTimersByTimeAsync(1000);
  }
}

const getDownload = (phone) => phone.select(selectDownload, 'lesson-1');
const listFileNames = async (phone) =>
  (await phone.services.fileStore.list()).map(({ name }) => name).sort();
const listLessonFileNames = (value) => listLessonFiles(value).map(getMediaFileName).sort();

test('opening a lesson online downloads both languages', async () => {
  const phone = await startDownloadPhone();

  expect(await phone.dispatch(openLesson('lesson-1'))).toBeNull();
  await waitForState(phone, (state) => selectDownload(state, 'lesson-1').state === 'ready');

  expect(await phone.dispatch(openLesson('lesson-1'))).toEqual(lesson);
  expect(await listFileNames(phone)).toEqual(listLessonFileNames(lesson));
});

test('an update that is cut short every time fails after three retries, and the old version plays', async () => {
  const largeFile = { ...newTrack.file, sizeBytes: 200_000 };
  const phone = await startDownloadPhone({
    records: outdatedRecords,
    servedLesson: { ...newLesson, storyAudioEn: { ...newTrack, file: largeFile } },
    responders: { [largeFile.url]: () => new Response(new Uint8Array(8192)) },
  });

  await phone.dispatch(downloadInBackground());
  await advanceSeconds(60);

  expect(phone.countRequests(largeFile.url)).toBe(4);
  expect(getDownload(phone)).toMatchObject({ state: 'failed', failure: 'transfer' });
  expect(await phone.dispatch(openLesson('lesson-1'))).toEqual(lesson);
});

test('a finished update replaces the old files', async () => {
  const phone = await startDownloadPhone({ records: outdatedRecords, servedLesson: newLesson });

  await phone.dispatch(downloadInBackground());
  await advanceSeconds(10);

  expect(await phone.dispatch(openLesson('lesson-1'))).toEqual(newLesson);
  expect(await listFileNames(phone)).toEqual(listLessonFileNames(newLesson));
});

test('an update keeps the files of a lesson that is open', async () => {
  const phone = await startDownloadPhone({ records: outdatedRecords, servedLesson: newLesson });
  phone.dependencies.mediaStore.retainFiles(listLessonFileNames(lesson));

  await phone.dispatch(downloadInBackground());
  await advanceSeconds(10);

  expect(await listFileNames(phone)).toContain(getMediaFileName(lesson.storyAudioEn.file));
});

test('an update waits for Wi-Fi', async () => {
  const phone = await startDownloadPhone({ records: outdatedRecords, servedLesson: newLesson });
  phone.services.connectivity.setConnection('cellular');

  await phone.dispatch(downloadInBackground());
  await advanceSeconds(10);

  expect(phone.countRequests('/lessons/lesson-1')).toBe(0);
});

test('a lesson opens offline after the documents directory has moved', async () => {
  const phone = await startDownloadPhone({ records: { downloadedLessons: [lesson] } });
  const { fileStore, connectivity } = phone.services;
  await phone.stop();
  fileStore.moveRoot();
  connectivity.setConnection('none');

  const openedLesson = await (await startPhone(phone.services)).dispatch(openLesson('lesson-1'));

  const uris = listLessonFileNames(openedLesson).map((name) => fileStore.getUri(name));
  expect(uris.map((uri) => fileStore.hasUri(uri))).toEqual([true, true, true, true]);
});

test('a stalled transfer is cancelled and retried', async () => {
  const phone = await startDownloadPhone({ responders: { [verseUrl]: waitForAbort } });
  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(10);
  delete phone.responders[verseUrl];

  await advanceSeconds(STALL_TIMEOUT_MS / 1000 + 10);

  expect(getDownload(phone).state).toBe('ready');
});

test('an expired URL is renewed', async () => {
  const { file } = lesson.verseAudio;
  const phone = await startDownloadPhone({
    responders: {
      [verseUrl]: () => new Response('expired', { status: 403 }),
      [`/media/${file.sha256}/reference`]: () => Response.json({ ...file, url: '/renewed' }),
      '/renewed': () => new Response(verseUrl),
    },
  });

  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(10);

  expect(getDownload(phone).state).toBe('ready');
});

test('time spent offline uses no retry', async () => {
  const phone = await startDownloadPhone();
  phone.services.connectivity.setConnection('none');
  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(120);

  phone.services.connectivity.setConnection('cellular');
  await advanceSeconds(10);

  expect(getDownload(phone).state).toBe('ready');
});

test('full storage is reported as such, without retries', async () => {
  const phone = await startDownloadPhone();
  phone.services.fileStore.capacityBytes = 10;

  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(20);

  expect(getDownload(phone)).toMatchObject({ state: 'failed', failure: 'storageFull' });
  expect(phone.countRequests('/lessons/lesson-1')).toBe(1);
});

test('a download continues after a restart without fetching finished files again', async () => {
  const phone = await startDownloadPhone({ responders: { [verseUrl]: waitForAbort } });
  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(10);
  await phone.stop();
  delete phone.responders[verseUrl];

  const restartedPhone = await startPhone(phone.services);
  await advanceSeconds(10);

  expect(getDownload(restartedPhone).state).toBe('ready');
  expect(phone.countRequests(lesson.picture.url)).toBe(1);
});

test('cancelling removes the download and its files', async () => {
  const phone = await startDownloadPhone({ responders: { [verseUrl]: waitForAbort } });
  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(10);

  await phone.dispatch(cancelDownload('lesson-1'));

  expect(getDownload(phone)).toBeUndefined();
  expect(await listFileNames(phone)).toEqual([]);
});

test('deleting downloads frees their files', async () => {
  const phone = await startDownloadPhone({ records: { downloadedLessons: [lesson] } });

  await phone.dispatch(deleteDownloads());

  expect(await listFileNames(phone)).toEqual([]);
});

test('a request times out after 15 s, and its change stays queued', async () => {
  const phone = await startDownloadPhone({ responders: { '/progress': waitForAbort } });
  await advanceSeconds(1);
  await phone.dispatch(saveStepReached({ childId: 'child-1', lessonId: 'lesson-1' }, 2));

  await advanceSeconds(REQUEST_TIMEOUT_MS / 1000 - 1);
  expect(phone.select(selectIsOffline)).toBe(false);
  await advanceSeconds(5);

  expect(phone.select(selectIsOffline)).toBe(true);
  expect(phone.select(selectUnsentCount)).toBe(1);
});

test('a lesson that is requested again just as its download ends stays ready', async () => {
  const phone = await startDownloadPhone();
  await phone.dispatch(downloadLessons(['lesson-1']));
  await waitForState(phone, (state) => selectDownload(state, 'lesson-1').state === 'ready');

  await phone.dispatch(downloadLessons(['lesson-1']));
  await advanceSeconds(1);

  expect(getDownload(phone).state).toBe('ready');
});
