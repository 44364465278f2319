import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUnrevealedCards } from '../../store/selectors/cards';
import { useActiveChild } from '../shared/useActiveChild';

/**
 * Opens the reveal while the calling screen is focused and the child has a new card. Cards that the
 * child skips by closing the reveal wait until the profile is opened again or another is earned.
 */
export function useCardRevealOnFocus(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const child = useActiveChild();
  const cards = useAppSelector((state) => selectUnrevealedCards(state, child.id));
  const offeredCardIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused || cards.every(({ id }) => offeredCardIds.current.has(id))) return;
    cards.forEach(({ id }) => offeredCardIds.current.add(id));
    navigation.navigate('CardReveal');
  }, [isFocused, cards, navigation]);
}
