import { act, screen, waitFor } from '@testing-library/react-native';
import { openProfile, passParentGate, renderApp } from '../../renderApp';
import { createApiStub } from '../../support/apiStub';
import { buildConfirmedTask, buildQuestion, buildTopics, NOW, TODAY } from '../../support/builders';

const CERTIFICATE_FILE_NAME = 'certificate-1-a.png';
const certificate = {
  id: '1',
  childId: 'child-1',
  contestId: 'contest-1',
  stage: 'bal',
  year: 2026,
  rank: 42,
  issuedAt: NOW,
  revision: 'a',
  fileUrl: '/media/certificate',
};
const certificateFetch = createApiStub({
  'GET /certificates': { certificates: [certificate] },
});
const bookletRecords = { booklets: [{ stage: 'bal', questions: [buildQuestion()] }] };

async function renderRewards(records?, fetch?) {
  const app = await renderApp(records, { fetch });
  await openProfile(app.user);
  await app.user.press(screen.getByRole('tab', { name: 'Rewards' }));
  return app;
}

async function renderBooklet(fetch?) {
  const app = await renderRewards(bookletRecords, fetch);
  await app.user.press(screen.getByRole('button', { name: /^Questions for Bal/ }));
  return app;
}

test('the lamp shows the streak and that it is lit today', async () => {
  await renderRewards({
    lampDates: ['2027-01-10', TODAY].map((date) => ({ childId: 'child-1', date })),
  });

  expect(screen.getByText('2 days in a row')).toBeVisible();
  expect(screen.getByText('Today’s lamp is lit.')).toBeVisible();
});

test('the level bar shows the points that the next level needs', async () => {
  await renderRewards({ homeTasks: [buildConfirmedTask()] });

  expect(screen.getByText('90 more to become Sadhak')).toBeVisible();
});

test('a booklet question shows its answer on a tap, while offline', async () => {
  const { user } = await renderBooklet();
  await user.press(screen.getByRole('button', { name: 'Topic 1, 1 question' }));
  expect(screen.queryByText('Reason 1')).toBeNull();

  await user.press(screen.getByRole('button', { name: /Prompt 1/ }));

  expect(screen.getByRole('button', { name: /Right, right answer/ })).toBeVisible();
  expect(screen.getByText('Reason 1')).toBeVisible();
});

test('the booklet of another stage is fetched on demand', async () => {
  const { user } = await renderBooklet(
    createApiStub({
      'GET /lessons': { revision: 2, urlsExpireAt: NOW, lessons: [] },
      'GET /topics': { topics: buildTopics() },
      'GET /cards': { cards: [] },
      'GET /booklet': { questions: [buildQuestion(1, { topicId: 3 })] },
    }),
  );

  await user.press(screen.getByRole('radio', { name: 'Tarun' }));

  expect(await screen.findByRole('button', { name: 'Topic 3, 1 question' })).toBeVisible();
});

test('a booklet that is not stored asks for a connection', async () => {
  const { user } = await renderBooklet();

  await user.press(screen.getByRole('radio', { name: 'Tarun' }));

  expect(await screen.findByText('This booklet is not on the phone yet')).toBeVisible();
});

test('a certificate that was seen online opens offline', async () => {
  const { user, services } = await renderRewards({}, certificateFetch);
  await waitFor(() => expect(services.fileStore.files.has(CERTIFICATE_FILE_NAME)).toBe(true));
  await act(async () => services.connectivity.setConnection('none'));

  await user.press(screen.getByRole('button', { name: /2026, Rank 42 in Bal$/ }));

  expect(await screen.findByRole('img', { name: /^Certificate of Asha/ })).toBeVisible();
});

test('a certificate is shared only after the gate', async () => {
  const { user, services } = await renderRewards({}, certificateFetch);

  await user.press(await screen.findByRole('button', { name: 'Share the 2026 certificate' }));
  expect(services.sharing.sharedImageNames).toEqual([]);
  await passParentGate(user);

  await waitFor(() => expect(services.sharing.sharedImageNames).toEqual([CERTIFICATE_FILE_NAME]));
});

test('a new revision of a certificate replaces the stored image', async () => {
  const app = await renderApp(
    { certificates: [{ ...certificate, revision: 'old' }] },
    { fetch: certificateFetch },
  );
  const { downloadQueue } = app.dependencies;
  await act(() => downloadQueue.downloadRenderedFile('/media/old', 'certificate-1-old.png'));
  await openProfile(app.user);

  await app.user.press(screen.getByRole('tab', { name: 'Rewards' }));

  const { files } = app.services.fileStore;
  await waitFor(() => expect([...files.keys()]).toEqual([CERTIFICATE_FILE_NAME]));
});

test('a certificate without its image asks for a connection', async () => {
  const { user } = await renderRewards({ certificates: [certificate] });

  await user.press(screen.getByRole('button', { name: /^Yearly Grand Contest/ }));

  expect(await screen.findByText('This certificate is not on the phone yet')).toBeVisible();
});
