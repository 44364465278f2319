import fc from 'fast-check';
import { MS_PER_DAY, toLocalDate } from '../../src/domain/dates';
import { parentGateOpened } from '../../src/store/profileSlice';
import { selectChild, selectChildren } from '../../src/store/selectors/children';
import { selectStageLessons } from '../../src/store/selectors/content';
import { selectPendingHomeTasks, selectPoints } from '../../src/store/selectors/progress';
import { selectRecords } from '../../src/store/selectors/records';
import { selectUnsentCount } from '../../src/store/selectors/session';
import { addChild, deleteChild, updateChild } from '../../src/store/thunks/children';
import {
  completeLesson,
  confirmHomeTask,
  createHomeTask,
  saveSayItScore,
  saveStepReached,
} from '../../src/store/thunks/progress';
import { refreshData } from '../../src/store/thunks/session';
import {
  ASHA,
  buildProblemResponse,
  createFamilyPhone,
  createServerClient,
  createSignedInPhone,
  restartPhone,
} from './support/server';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 20270111);
const MAX_CHILD_COUNT = 4;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const CLOCK_ERRORS_DAYS = [-9, -3, 0, 3, 30];

const FAULTS = {
  none: (request) => fetch(request),
  lostRequest: () => Promise.reject(new TypeError('request lost')),
  lostResponse: async (request) => {
    await (await fetch(request)).arrayBuffer();
    throw new TypeError('response lost');
  },
  errorBeforeCommit: async () => buildProblemResponse(503, 'unavailable'),
  errorAfterCommit: async (request) => {
    await (await fetch(request)).arrayBuffer();
    return new Response('Bad Gateway', { status: 502 });
  },
};

/** Each action records what the child earned in `earned`, independently of the app's rules. */
const CHILD_ACTIONS = {
  async complete({ phone, reference, value, earned }) {
    await phone.dispatch(completeLesson(reference, value));
    earned.set(`completed/${reference.lessonId}`, 0);
    if (value >= 60) earned.set(`quiz/${reference.lessonId}`, 3);
  },
  async sayIt({ phone, reference, value, earned }) {
    await phone.dispatch(saveSayItScore(reference, value));
    if (value >= 70) earned.set(`sayIt/${reference.lessonId}`, 2);
  },
  async confirm({ phone, reference, earned }) {
    await phone.dispatch(createHomeTask(reference));
    const [task] = phone.select(selectPendingHomeTasks, reference.childId);
    phone.dispatch(parentGateOpened());
    if (!task || !(await phone.dispatch(confirmHomeTask(task)))) return;
    // A task whose date has not begun anywhere becomes the task of today.
    const hasDateBegun = task.createdAt <= toLocalDate(Date.now(), MAX_UTC_OFFSET_MINUTES);
    const today = toLocalDate(Date.now(), phone.services.clock.getUtcOffsetMinutes());
    earned.set(`task/${task.lessonId}/${hasDateBegun ? task.createdAt : today}`, 10);
  },
  resolve: ({ phone, reference }) => phone.dispatch(createHomeTask(reference)),
  page: ({ phone, reference, value }) =>
    phone.dispatch(saveStepReached(reference, (value % 5) + 1)),
  rename: ({ phone, child, value }) =>
    phone.dispatch(updateChild(child, { ...ASHA, displayName: `Name ${value}` })),
};

const PHONE_ACTIONS = {
  sync: ({ phone }) => phone.dispatch(refreshData()),
  disconnect: ({ phone }) => phone.services.connectivity.setConnection('none'),
  connect: ({ phone }) => phone.services.connectivity.setConnection('cellular'),
  restart: async ({ phone }) => Object.assign(phone, await restartPhone(phone)),
  setClock: ({ phone, value }) =>
    phone.services.clock.setTime(Date.now() + CLOCK_ERRORS_DAYS[value % 5] * MS_PER_DAY),
  async addChild({ phone, earnedByChildId }) {
    if (earnedByChildId.size >= MAX_CHILD_COUNT) return;
    earnedByChildId.set((await phone.dispatch(addChild(ASHA))).id, new Map());
  },
  async deleteChild({ phone, child, value, earnedByChildId }) {
    if (!child || value % 3 !== 0) return;
    await phone.dispatch(deleteChild(child.id));
    earnedByChildId.delete(child.id);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(CHILD_ACTIONS), ...Object.keys(PHONE_ACTIONS)),
  phoneIndex: fc.nat(1),
  childIndex: fc.nat(MAX_CHILD_COUNT - 1),
  lessonIndex: fc.nat(2),
  value: fc.nat(100),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 4 }),
});

async function runStep(phones, earnedByChildId, step) {
  const phone = phones[step.phoneIndex];
  const faults = [...step.faults];
  phone.network.intercept = (request) => FAULTS[faults.shift() ?? 'none'](request);
  const children = phone.select(selectChildren);
  const child = children[step.childIndex % children.length];
  const context = { phone, child, value: step.value, earnedByChildId };
  if (step.action in PHONE_ACTIONS) return PHONE_ACTIONS[step.action](context);
  if (!child) return;

  const lessonId = phone.select(selectStageLessons, 'bal')[step.lessonIndex].id;
  const earned = earnedByChildId.get(child.id) ?? new Map();
  try {
    await CHILD_ACTIONS[step.action]({
      ...context,
      earned,
      reference: { childId: child.id, lessonId },
    });
  } catch (error) {
    // A sync that runs meanwhile can remove a child that the other phone deleted.
    if (phone.select(selectChild, child.id)) throw error;
  }
}

function sortRecords(records) {
  return records.map((record) => JSON.stringify(record, Object.keys(record).sort())).sort();
}

function readPhoneRecords(phone) {
  const children = phone.select(selectChildren);
  const readTable = (table) => children.flatMap(({ id }) => phone.select(selectRecords, table, id));
  const tables = ['lessonProgress', 'homeTasks', 'lampDates', 'childCards'].map(readTable);
  return [children, ...tables].map(sortRecords);
}

async function readServerRecords(subject) {
  const request = await createServerClient(subject);
  const { children } = await request('GET', '/children');
  const { homeTasks } = await request('GET', '/home-tasks');
  const { progress, lampDates, cards } = await request('GET', '/progress');
  return [children, progress, homeTasks, lampDates, cards].map(sortRecords);
}

async function checkSequence(steps) {
  const { phone: firstPhone, child } = await createFamilyPhone();
  const phones = [firstPhone, await createSignedInPhone(firstPhone.subject)];
  const earnedByChildId = new Map([[child.id, new Map()]]);

  for (const step of steps) await runStep(phones, earnedByChildId, step);
  for (const phone of phones) {
    phone.network.intercept = null;
    phone.services.connectivity.setConnection('cellular');
  }
  // A pull can unlock a card, which takes one more round to reach the other phone.
  for (const phone of [...phones, ...phones, ...phones]) await phone.dispatch(refreshData());

  const serverRecords = await readServerRecords(firstPhone.subject);
  for (const phone of phones) {
    expect(phone.select(selectUnsentCount)).toBe(0);
    expect(readPhoneRecords(phone)).toEqual(serverRecords);
    const childIds = phone.select(selectChildren).map(({ id }) => id);
    expect(childIds.sort()).toEqual([...earnedByChildId.keys()].sort());
    for (const [childId, earned] of earnedByChildId) {
      const completedKeys = phone
        .select(selectRecords, 'lessonProgress', childId)
        .filter(({ completedAt }) => completedAt)
        .map(({ lessonId }) => `completed/${lessonId}`);
      const expectedKeys = [...earned.keys()].filter((key) => key.startsWith('completed/'));
      expect(completedKeys.sort()).toEqual(expectedKeys.sort());
      const expectedPoints = [...earned.values()].reduce((sum, points) => sum + points, 0);
      expect(phone.select(selectPoints, childId)).toBe(expectedPoints);
    }
    await phone.stop();
    await phone.services.database.close();
  }
}

test(
  'two phones and the server converge, with nothing that was earned lost or doubled',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
        checkSequence,
      ),
      { numRuns: SEQUENCE_COUNT, seed: SEED, endOnFailure: true },
    ),
  SEQUENCE_COUNT * 10_000,
);
