import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import { buildProblem, createApiStub } from '../../support/apiStub';
import { buildAccount, buildQuestion, buildTopics, NOW, TODAY } from '../../support/builders';
import { buildStandings } from '../../support/contestBuilders';
import { pressButton } from '../../support/renderLesson';

const CLASS_5B = { id: 'class-1', name: '5-B', classNumber: 5, code: 'K7P2QX', memberCount: 2 };
const RESULTS_ROUTE = 'GET /classes/class-1/contests/contest-1/results';

function buildMember(displayName) {
  return { childId: `child-${displayName}`, displayName, avatar: 'avatar-01', joinedAt: NOW };
}

function buildClassContest(overrides = {}) {
  const contest = { id: 'contest-1', date: TODAY, state: 'open', topicIds: [1, 2] };
  return { ...contest, questionCount: 10, entryCount: 1, ...overrides };
}

function buildResults(playerNames, absentNames) {
  return {
    contest: buildClassContest(),
    results: playerNames.map((name) => ({
      ...buildMember(name),
      rank: 1,
      score: 9,
      durationMs: 1,
    })),
    absentMembers: absentNames.map(buildMember),
    questions: [{ question: buildQuestion(), correctCount: 1 }],
  };
}

/** A test changes the returned `routes` to change what the server answers. */
async function renderTeacher(overrides = {}) {
  const routes = {
    'GET /topics': { topics: buildTopics() },
    'GET /classes': { classes: [CLASS_5B] },
    'GET /classes/class-1/members': { members: ['Asha', 'Kabir'].map(buildMember) },
    'GET /classes/class-1/contests': { contests: [] },
    ...overrides,
  };
  const records = { account: [buildAccount({ role: 'teacher' })], children: [] };
  return { ...(await renderApp(records, { fetch: createApiStub(routes) })), routes };
}

async function renderClass(overrides = {}) {
  const app = await renderTeacher(overrides);
  await pressButton(app.user, /^5-B, /);
  await screen.findByRole('button', { name: 'Schedule a contest' });
  return app;
}

async function renderResults() {
  const app = await renderClass({
    'GET /classes/class-1/contests': { contests: [buildClassContest()] },
    'GET /contests/contest-1/standings': buildStandings({ entryCount: 1 }),
    [RESULTS_ROUTE]: buildResults(['Asha'], ['Kabir']),
    [`${RESULTS_ROUTE}.csv`]: () => new Response('Name\r\nआशा\r\n'),
  });
  await pressButton(app.user, 'All results and questions');
  await screen.findByRole('tab', { name: 'Ranking' });
  return app;
}

/** Once `route` has been called, the server answers with `changedRoutes`. */
function acceptMutation(routes, route, changedRoutes, reply = undefined) {
  routes[route] = jest.fn(() => {
    Object.assign(routes, changedRoutes);
    return reply;
  });
  return routes[route];
}

test('a failed save keeps the form, and its retry sends the same class id', async () => {
  const createClass = jest.fn(() => buildProblem(503, 'unavailable'));
  const { user } = await renderTeacher({ 'POST /classes': createClass });
  await pressButton(user, 'Create class');
  await user.paste(screen.getByLabelText('Class name'), ' 7-A ');
  await user.press(screen.getByRole('radio', { name: 'Class 7' }));

  await pressButton(user, 'Save');
  await screen.findByText(/busy right now/);
  await pressButton(user, 'Save');

  await waitFor(() => expect(createClass).toHaveBeenCalledTimes(2));
  const [[firstBody], [secondBody]] = createClass.mock.calls;
  expect(secondBody).toEqual({ id: firstBody.id, name: '7-A', classNumber: 7 });
});

test('a class name of 41 letters cannot be saved', async () => {
  const { user } = await renderClass();
  await pressButton(user, 'Class options');
  await pressButton(user, 'Rename class');

  await user.paste(screen.getByLabelText('Class name'), 'a'.repeat(41));

  expect(screen.getByText('Use at most 40 letters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a renamed class shows its new name', async () => {
  const { user, routes } = await renderClass();
  const renamed = { ...CLASS_5B, name: '5-C' };
  acceptMutation(
    routes,
    'PATCH /classes/class-1',
    { 'GET /classes': { classes: [renamed] } },
    renamed,
  );
  await pressButton(user, 'Class options');
  await pressButton(user, 'Rename class');

  await user.paste(screen.getByLabelText('Class name'), '5-C');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('heading', { name: '5-C' })).toBeOnTheScreen();
});

test('Copy copies the code alone', async () => {
  const { user, services } = await renderClass();

  await pressButton(user, 'Copy');

  expect(services.sharing.clipboardText).toBe('K7P2QX');
});

test('Share shares an invitation with the code', async () => {
  const { user, services } = await renderClass();

  await pressButton(user, 'Share');

  expect(services.sharing.sharedTexts).toEqual([expect.stringMatching(/5-B.*K7P2QX$/)]);
});

test('a regenerated code replaces the old one', async () => {
  const { user, routes } = await renderClass();
  const classes = [{ ...CLASS_5B, code: 'B4M9TR' }];
  acceptMutation(routes, 'POST /classes/class-1/code', { 'GET /classes': { classes } }, classes[0]);

  for (const name of ['Class options', 'Get a new code', 'Replace code']) {
    await pressButton(user, name);
  }

  expect(await screen.findByRole('img', { name: 'B 4 M 9 T R' })).toBeOnTheScreen();
});

test('deleting the only class returns to the empty list', async () => {
  const { user, routes } = await renderClass();
  acceptMutation(routes, 'DELETE /classes/class-1', { 'GET /classes': { classes: [] } });

  for (const name of ['Class options', 'Delete class', 'Delete class']) {
    await pressButton(user, name);
  }

  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

test('a removed student leaves the roster', async () => {
  const { user, routes } = await renderClass();
  acceptMutation(routes, 'DELETE /classes/class-1/members/child-Kabir', {
    'GET /classes/class-1/members': { members: [buildMember('Asha')] },
  });

  for (const name of [/^Students, /, 'Remove Kabir', 'Remove']) await pressButton(user, name);

  expect(await screen.findByRole('heading', { name: '1 student' })).toBeOnTheScreen();
});

test('a contest is scheduled with the chosen topics and date', async () => {
  const { user, routes } = await renderClass();
  const contest = buildClassContest({ date: '2027-01-16', state: 'scheduled', topicIds: [3] });
  const changedRoutes = { 'GET /classes/class-1/contests': { contests: [contest] } };
  const schedule = acceptMutation(routes, 'POST /classes/class-1/contests', changedRoutes, contest);
  await pressButton(user, 'Schedule a contest');

  await user.press(await screen.findByRole('checkbox', { name: 'Topic 3' }));
  await user.press(screen.getByRole('radio', { name: 'Saturday 16 January' }));
  await pressButton(user, 'Schedule for 16 January');

  expect(
    await screen.findByRole('button', { name: 'Saturday 16 January, Topic 3' }),
  ).toBeOnTheScreen();
  expect(schedule.mock.calls[0][0]).toMatchObject({ topicIds: [3], date: '2027-01-16' });
});

test('a contest can be cancelled before it opens', async () => {
  const contests = [buildClassContest({ date: '2027-01-16', state: 'scheduled' })];
  const { user, routes } = await renderClass({ 'GET /classes/class-1/contests': { contests } });
  acceptMutation(routes, 'DELETE /classes/class-1/contests/contest-1', {
    'GET /classes/class-1/contests': { contests: [] },
  });

  await pressButton(user, /^Saturday 16 January/);
  await pressButton(user, 'Cancel contest');

  expect(await screen.findByText('No contests yet')).toBeOnTheScreen();
});

test.each([
  ['Not played', 'Kabir'],
  ['Questions', '1 of 1 right'],
])('the results tab %j shows %j', async (name, expected) => {
  const { user } = await renderResults();

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a new entry appears in the results without a reload', async () => {
  const { services, routes } = await renderResults();
  await waitFor(() => expect(services.sockets.at(-1)).toMatchObject({ isClosed: false }));
  routes[RESULTS_ROUTE] = buildResults(['Asha', 'Kabir'], []);

  await act(async () => services.sockets.at(-1).emitMessage(buildStandings({ entryCount: 2 })));

  expect(await screen.findByRole('group', { name: /^Rank 1, Kabir, / })).toBeOnTheScreen();
});

test('the exported CSV starts with a byte-order mark', async () => {
  const { user, services } = await renderResults();

  await pressButton(user, 'Export as CSV');

  await waitFor(() =>
    expect(services.sharing.sharedCsvFiles).toEqual([
      { fileName: 'sankalp-results-2027-01-11.csv', csvText: '\ufeffName\r\nआशा\r\n' },
    ]),
  );
});
