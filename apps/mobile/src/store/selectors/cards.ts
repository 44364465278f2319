import { createSelector } from '@reduxjs/toolkit';
import { findUnlockedCards } from '../../domain/cards';
import type { Card, ChildCard } from '../../domain/types';
import type { RootState } from '../store';
import { selectCards } from './content';
import { selectLamp, selectPointSources } from './progress';
import { selectRecords } from './records';

export interface AlbumCard {
  card: Card;
  /** Absent while the card is locked. */
  childCard?: ChildCard;
}

export const selectAlbum = createSelector(
  [selectCards, (state: RootState, childId: string) => selectRecords(state, 'childCards', childId)],
  (cards, childCards): AlbumCard[] =>
    cards.map((card) => ({ card, childCard: childCards.find(({ cardId }) => cardId === card.id) })),
);

export const selectUnrevealedCards = createSelector([selectAlbum], (album): Card[] =>
  album.filter(({ childCard }) => childCard && !childCard.isRevealed).map(({ card }) => card),
);

/** The locked cards whose rule the child now satisfies. */
export const selectCardsToAward = createSelector(
  [
    selectAlbum,
    selectPointSources,
    selectLamp,
    (state: RootState) => selectRecords(state, 'lessonSummaries'),
  ],
  (album, pointSources, { longestStreakDays }, lessons): Card[] =>
    findUnlockedCards(
      album.filter(({ childCard }) => !childCard).map(({ card }) => card),
      { ...pointSources, longestStreakDays, lessons },
    ),
);
