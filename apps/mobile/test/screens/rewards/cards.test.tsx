import { act, screen } from '@testing-library/react-native';
import { saveSayItScore } from '../../../src/store/thunks/progress';
import { launchApp, openProfile, renderApp } from '../../renderApp';
import {
  buildCard,
  buildChild,
  buildConfirmedTask,
  buildTopics,
  NOW,
} from '../../support/builders';

const REVEAL_TITLE = 'You earned a card!';

function buildCatalog(...cards) {
  return [{ topics: buildTopics(), cards }];
}

function buildChildCard(overrides = {}) {
  const reference = { childId: 'child-1', cardId: 'first-resolve' };
  return { ...reference, earnedAt: NOW, isRevealed: false, ...overrides };
}

const newCardRecords = { catalog: buildCatalog(buildCard()), homeTasks: [buildConfirmedTask()] };

async function renderHome(records) {
  const app = await renderApp(records);
  await openProfile(app.user);
  return app;
}

async function renderAlbum(records) {
  const app = await renderHome(records);
  await app.user.press(screen.getByRole('tab', { name: 'Rewards' }));
  return app;
}

test('a new card is revealed with the reward sound when Home opens', async () => {
  const { services } = await renderHome(newCardRecords);

  expect(await screen.findByText(REVEAL_TITLE)).toBeOnTheScreen();
  expect(services.audioPlayer.playedEffects).toEqual(['reward']);
});

test('a card is not revealed again after a restart', async () => {
  const { services, stop, user } = await renderHome(newCardRecords);
  await user.press(await screen.findByRole('button', { name: 'See my album' }));
  await stop();

  await openProfile((await launchApp(services)).user);

  expect(screen.getByText('Topics')).toBeVisible();
  expect(screen.queryByText(REVEAL_TITLE)).toBeNull();
});

test('a card is not revealed to another child', async () => {
  const kabir = buildChild({ id: 'child-2', displayName: 'Kabir' });
  const { user } = await renderApp({ ...newCardRecords, children: [buildChild(), kabir] });

  await openProfile(user, 'Kabir');

  expect(screen.queryByText(REVEAL_TITLE)).toBeNull();
});

test('a card that is earned away from Home waits for the return to Home', async () => {
  const catalog = buildCatalog(buildCard({ unlockRule: 'first-verse' }));
  const { user, dispatch } = await renderHome({ catalog });
  await user.press(screen.getByRole('button', { name: /^Topic 1, / }));

  await act(() => dispatch(saveSayItScore({ childId: 'child-1', lessonId: 'lesson-1' }, 90)));
  expect(screen.queryByText(REVEAL_TITLE)).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(REVEAL_TITLE)).toBeOnTheScreen();
});

test('closing the reveal before its last card stays on Home', async () => {
  const catalog = buildCatalog(buildCard(), buildCard({ id: 'second' }));
  const { user } = await renderHome({ ...newCardRecords, catalog });

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(screen.queryByText(REVEAL_TITLE)).toBeNull();
});

test('the card of a level celebrates that level', async () => {
  await renderHome({
    catalog: buildCatalog(buildCard({ unlockRule: 'level:Sadhak' })),
    childCards: [buildChildCard()],
  });

  expect(await screen.findByText('New level: Sadhak!')).toBeOnTheScreen();
});

test.each([
  ['level:Abhyasi', 'Reach 300 points to become Abhyasi.'],
  ['streak:30', 'Light your lamp 30 days in a row.'],
  ['topic:2', 'Have a parent confirm every home task of Topic 2.'],
  ['first-contest', 'Take part in a contest.'],
  ['future-rule', 'Update Sankalp to see how to earn this card.'],
])('a locked card with the rule %s states it', async (unlockRule, ruleText) => {
  await renderAlbum({ catalog: buildCatalog(buildCard({ unlockRule })) });

  expect(screen.getByRole('button', { name: `Locked card, ${ruleText}` })).toBeVisible();
});

test('an earned card opens its detail with the date', async () => {
  const { user } = await renderAlbum({
    catalog: buildCatalog(buildCard()),
    childCards: [buildChildCard({ isRevealed: true })],
  });

  await user.press(screen.getByRole('button', { name: 'First Resolve, Clay card' }));

  expect(screen.getByText('Earned on 11 January 2027')).toBeOnTheScreen();
});

test('"Show all" lists every card of a long album', async () => {
  const cards = Array.from({ length: 8 }, (_, index) => buildCard({ id: `card-${index}` }));
  const { user } = await renderAlbum({ catalog: buildCatalog(...cards) });

  await user.press(screen.getByRole('button', { name: 'Show all 8 cards' }));

  expect(screen.getAllByRole('button', { name: /^Locked card/ })).toHaveLength(8);
});
