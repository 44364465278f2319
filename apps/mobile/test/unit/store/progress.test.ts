import { parentGateOpened } from '../../../src/store/profileSlice';
import { selectUnrevealedCards } from '../../../src/store/selectors/cards';
import { selectHomeTasks, selectLamp, selectPoints } from '../../../src/store/selectors/progress';
import {
  selectAuthState,
  selectIsParentGateOpen,
  selectToday,
} from '../../../src/store/selectors/session';
import { markCardRevealed } from '../../../src/store/thunks/cards';
import { updateChild } from '../../../src/store/thunks/children';
import {
  completeLesson,
  confirmHomeTask,
  createHomeTask,
  saveSayItScore,
} from '../../../src/store/thunks/progress';
import { createFakeServices } from '../../fakes';
import { buildCard, buildChild, buildConfirmedTask, buildHomeTask } from '../../support/builders';
import { seedPhone } from '../../support/seedPhone';
import { startPhone, waitForState } from '../../support/startPhone';

const reference = { childId: 'child-1', lessonId: 'lesson-1' };

async function startSeededPhone(records) {
  const services = await createFakeServices();
  await seedPhone(services, records);
  return startPhone(services);
}

function resumeAt(phone, time) {
  phone.services.clock.setTime(time);
  phone.services.lifecycle.setForeground(true);
}

test('a quiz gives its points once, however often the lesson is completed', async () => {
  const phone = await startSeededPhone();
  await phone.dispatch(completeLesson(reference, 100));

  const outcome = await phone.dispatch(completeLesson(reference, 100));

  expect(outcome).toEqual({ earnedPoints: 0, hasLitLamp: false });
  expect(phone.select(selectPoints, 'child-1')).toBe(3);
});

test('a worse say-it keeps the points of the best one', async () => {
  const phone = await startSeededPhone();
  await phone.dispatch(saveSayItScore(reference, 80));

  await phone.dispatch(saveSayItScore(reference, 20));

  expect(phone.select(selectPoints, 'child-1')).toBe(2);
});

test('resolving again while a task is pending creates no second task', async () => {
  const phone = await startSeededPhone({ homeTasks: [buildHomeTask({ createdAt: '2027-01-09' })] });

  await phone.dispatch(createHomeTask(reference));

  expect(phone.select(selectHomeTasks, 'child-1')).toHaveLength(1);
});

test('resolving again on the day of a confirmation does not undo it', async () => {
  const phone = await startSeededPhone({ homeTasks: [buildConfirmedTask()] });

  await phone.dispatch(createHomeTask(reference));

  expect(phone.select(selectHomeTasks, 'child-1')).toMatchObject([{ status: 'confirmed' }]);
});

test('a task cannot be confirmed while the gate is locked', async () => {
  const phone = await startSeededPhone({ homeTasks: [buildHomeTask()] });

  await expect(phone.dispatch(confirmHomeTask(buildHomeTask()))).rejects.toThrow('parent gate');
});

test('an expired task cannot be confirmed', async () => {
  const task = buildHomeTask({ createdAt: '2027-01-04' });
  const phone = await startSeededPhone({ homeTasks: [task] });
  phone.dispatch(parentGateOpened());

  expect(await phone.dispatch(confirmHomeTask(task))).toBe(false);
});

test('leaving the app locks the gate', async () => {
  const phone = await startSeededPhone();
  phone.dispatch(parentGateOpened());

  phone.services.lifecycle.setForeground(false);

  expect(phone.select(selectIsParentGateOpen)).toBe(false);
});

test('changing the class keeps the points', async () => {
  const phone = await startSeededPhone({ homeTasks: [buildConfirmedTask()] });

  await phone.dispatch(updateChild(buildChild(), { ...buildChild(), classNumber: 7 }));

  expect(phone.select(selectPoints, 'child-1')).toBe(10);
});

test('a lesson on the next morning, without a restart, raises the streak by 1', async () => {
  const phone = await startSeededPhone();
  resumeAt(phone, '2027-01-11T21:00:00+05:30');
  await phone.dispatch(completeLesson(reference, 0));

  resumeAt(phone, '2027-01-12T07:00:00+05:30');
  expect(phone.select(selectToday).date).toBe('2027-01-12');
  await phone.dispatch(completeLesson(reference, 0));

  expect(phone.select(selectLamp, 'child-1').streakDays).toBe(2);
});

test('travelling west into the previous date keeps a streak of 5', async () => {
  const lampDates = [11, 12, 13, 14].map((day) => ({ childId: 'child-1', date: `2027-01-${day}` }));
  const phone = await startSeededPhone({ lampDates });
  resumeAt(phone, '2027-01-15T00:30:00+05:30');
  await phone.dispatch(completeLesson(reference, 0));

  phone.services.clock.setUtcOffsetMinutes(240);
  await phone.dispatch(completeLesson(reference, 0));

  expect(phone.select(selectLamp, 'child-1').streakDays).toBe(5);
});

test('an earned card is offered for its reveal once, even after a restart', async () => {
  const phone = await startSeededPhone({
    catalog: [{ topics: [], cards: [buildCard({ unlockRule: 'first-verse' })] }],
  });
  await phone.dispatch(saveSayItScore(reference, 80));
  await waitForState(phone, (state) => selectUnrevealedCards(state, 'child-1').length === 1);

  await phone.dispatch(markCardRevealed('child-1', buildCard().id));
  await phone.stop();

  expect((await startPhone(phone.services)).select(selectUnrevealedCards, 'child-1')).toEqual([]);
});

test('tokens that survived an uninstall are cleared at the first start', async () => {
  const services = await createFakeServices();
  await services.tokenStore.write({ accessToken: 'old', refreshToken: 'old' });

  await startPhone(services);

  expect(services.tokenStore.tokens).toBeNull();
});

test('a keychain that cannot be read does not sign the user out', async () => {
  const services = await createFakeServices();
  await seedPhone(services);
  services.tokenStore.isLocked = true;

  const phone = await startPhone(services);
  await phone.dependencies.syncLoop.refresh();

  expect(phone.select(selectAuthState)).toBe('parent');
});
