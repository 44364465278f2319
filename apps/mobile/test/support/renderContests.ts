import { act, screen } from '@testing-library/react-native';
import { openProfile, renderApp } from '../renderApp';
import { createApiStub } from './apiStub';
import { buildDailyContest, buildSchedule } from './contestBuilders';
import { pressButton } from './renderLesson';

export async function openContestsTab(user) {
  await openProfile(user);
  await user.press(await screen.findByRole('tab', { name: 'Contests' }));
}

/** Opens the tab with today's daily contest cached. Without `routes` the API is unreachable. */
export async function renderContests(records = {}, routes = undefined) {
  const app = await renderApp(
    { dailyContests: [buildDailyContest()], contestSchedules: [buildSchedule()], ...records },
    { fetch: routes && createApiStub(routes) },
  );
  await openContestsTab(app.user);
  return app;
}

export async function answerQuestions(user, labels) {
  for (const label of labels) {
    await user.press(await screen.findByRole('radio', { name: label }));
    await screen.findByRole('radio', { name: label, checked: true });
    await pressButton(user, 'Confirm answer');
  }
}

export async function leaveAndReturn({ clock, lifecycle }, absenceMs) {
  await act(async () => lifecycle.setForeground(false));
  clock.advanceTime(absenceMs);
  await act(async () => lifecycle.setForeground(true));
}
