import { joinKey } from '../../database/tables';
import { toInstant } from '../../domain/dates';
import { putAndEnqueue } from '../../sync/outbox';
import { selectCardsToAward } from '../selectors/cards';
import { selectChildren } from '../selectors/children';
import type { AppThunk } from '../store';
import { saveChange, saveChildChange } from './saveChange';

/** Records every card that a child has unlocked and does not have yet. */
export function awardCards(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const awards = selectChildren(state).flatMap(({ id: childId }) =>
      selectCardsToAward(state, childId).map(({ id: cardId }) => ({ childId, cardId })),
    );
    if (awards.length === 0) return;
    await dispatch(
      saveChange(async (tables) => {
        const earnedAt = toInstant(clock.getTimeMs());
        for (const { childId, cardId } of awards) {
          const child = await tables.children.get(childId);
          if (!child || (await tables.childCards.get(joinKey(childId, cardId)))) continue;
          await putAndEnqueue(tables, 'childCards', {
            childId,
            cardId,
            earnedAt,
            isRevealed: false,
          });
        }
      }),
    );
  };
}

export function markCardRevealed(childId: string, cardId: string): AppThunk {
  return saveChildChange(childId, async (tables) => {
    const childCard = await tables.childCards.get(joinKey(childId, cardId));
    if (childCard?.isRevealed === false) {
      await putAndEnqueue(tables, 'childCards', { ...childCard, isRevealed: true });
    }
  });
}
