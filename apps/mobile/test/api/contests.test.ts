import { randomUUID } from 'node:crypto';
import { getErrorCode } from '../../src/api/errors';
import { confirmAnswer, selectOption } from '../../src/domain/contestAttempt';
import {
  selectCachedReview,
  selectContestAttempt,
  selectContestHistory,
  selectContestSchedule,
  selectTodayContest,
} from '../../src/store/selectors/contests';
import { selectPoints } from '../../src/store/selectors/progress';
import { addChild } from '../../src/store/thunks/children';
import { startDailyAttempt, updateAttempt } from '../../src/store/thunks/contestAttempts';
import { joinClass, refreshContestSchedule } from '../../src/store/thunks/contests';
import { waitForState } from '../support/startPhone';
import {
  ASHA,
  createFamilyPhone,
  createServerClient,
  createSignedInPhone,
  restartPhone,
} from './support/server';

async function createClass() {
  const callAsTeacher = await createServerClient(randomUUID(), 'teacher');
  const body = { id: randomUUID(), name: '5-B', classNumber: 5 };
  return { callAsTeacher, schoolClass: await callAsTeacher('POST', '/classes', body) };
}

/** Answers the first daily question correctly, closes the app, and opens it 3 minutes later. */
async function abandonDailyAttempt() {
  const { phone, child } = await createFamilyPhone();
  const contest = phone.select(selectTodayContest, 'bal');
  const { correctIndex } = contest.questions[0];
  await phone.dispatch(startDailyAttempt(child.id, contest));
  await phone.dispatch(
    updateAttempt(phone.select(selectContestAttempt, child.id, contest.id), (attempt, timeMs) =>
      confirmAnswer(selectOption(attempt, 0, correctIndex, timeMs), 0, timeMs),
    ),
  );
  phone.services.clock.advanceTime(180_000);
  const restarted = await restartPhone(phone);
  await waitForState(restarted, (state) => selectPoints(state, child.id) > 0);
  return { phone: restarted, child, contest };
}

test('entering a class code twice makes one membership', async () => {
  const { callAsTeacher, schoolClass } = await createClass();
  const { phone, child } = await createFamilyPhone();
  await phone.dispatch(refreshContestSchedule(child.id));
  const code = ` ${schoolClass.code.toLowerCase()} `;

  await phone.dispatch(joinClass(child.id, code));
  await phone.dispatch(joinClass(child.id, code));

  expect(phone.select(selectContestSchedule, child.id).classes).toHaveLength(1);
  expect((await callAsTeacher('GET', `/classes/${schoolClass.id}/members`)).members).toHaveLength(
    1,
  );
});

test.each(['ZZZZZZ', 'ZZZZZZZ'])('the class code %s is not found', async (code) => {
  const { phone, child } = await createFamilyPhone();

  const errorCode = await phone.dispatch(joinClass(child.id, code)).catch(getErrorCode);

  expect(errorCode).toBe('class_code_not_found');
});

test('a child who is still in the outbox can join a class', async () => {
  const { schoolClass } = await createClass();
  const phone = await createSignedInPhone();
  const child = await phone.dispatch(addChild(ASHA));

  expect(await phone.dispatch(joinClass(child.id, schoolClass.code))).toMatchObject({
    name: '5-B',
  });
});

test('a daily attempt left half done is sent at the next start', async () => {
  const { phone, child } = await abandonDailyAttempt();

  expect(phone.select(selectContestHistory, child.id).entries).toMatchObject([
    { kind: 'daily', score: 1 },
  ]);
});

test('an accepted daily entry keeps its answers for the review', async () => {
  const { phone, child, contest } = await abandonDailyAttempt();

  expect(phone.select(selectCachedReview, child.id, contest.id).answers).toEqual([
    contest.questions[0].correctIndex,
    ...Array(4).fill(-1),
  ]);
});
