import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, FadeInView, RevealLayout, StyledText } from '../../components';
import { parseUnlockRule } from '../../domain/cards';
import type { Card } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectAlbum, selectUnrevealedCards } from '../../store/selectors/cards';
import { markCardRevealed } from '../../store/thunks/cards';
import { useActiveChild } from '../shared/useActiveChild';
import { useSoundEffects } from '../shared/useSoundEffects';
import { CardFlip } from './CardFlip';
import { RarityChip } from './RarityChip';

const MAX_CARD_WIDTH = 270;
/** The height of everything on the screen but the card. */
const RESERVED_HEIGHT = 380;
const CARD_WIDTH_PER_HEIGHT = 0.7;

/** The card of a level above the first one is also the celebration of reaching that level. */
function useRevealTitle(card: Card): string {
  const { t } = useTranslation();
  const rule = parseUnlockRule(card.unlockRule);
  return rule?.kind === 'level' && rule.level.minPoints > 0
    ? t('rewards.reveal.levelTitle', { level: t(`common.level.${rule.level.name}`) })
    : t('rewards.reveal.title');
}

function RevealedCard({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const runThunk = useRunThunk();
  const playEffect = useSoundEffects();
  const child = useActiveChild();
  const title = useRevealTitle(card);
  const album = useAppSelector((state) => selectAlbum(state, child.id));
  const earnedCount = album.filter(({ childCard }) => childCard).length;
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const width = Math.min(MAX_CARD_WIDTH, Math.round(freeHeight * CARD_WIDTH_PER_HEIGHT));

  const revealCard = useEffectEvent(() => {
    playEffect('reward');
    runThunk(markCardRevealed(child.id, card.id));
  });
  useEffect(() => revealCard(), []);

  return (
    <View className="grow items-center justify-evenly gap-3">
      <StyledText role="heading" variant="headlineLarge" className="text-center">
        {title}
      </StyledText>
      <FadeInView>
        <CardFlip card={card} width={width} />
      </FadeInView>
      <View className="items-center gap-1">
        <RarityChip rarity={card.rarity} />
        <StyledText variant="labelLarge" className="pt-1 text-center">
          {localize(card, 'description')}
        </StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
          {t('rewards.reveal.collected', { earnedCount, total: album.length })}
        </StyledText>
      </View>
    </View>
  );
}

export function CardRevealScreen({ navigation }: ScreenProps<'CardReveal'>): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  // Showing a card marks it as revealed, so the list is fixed when the screen opens.
  const [cards] = useState(useAppSelector((state) => selectUnrevealedCards(state, child.id)));
  const [cardIndex, setCardIndex] = useState(0);
  const card = cards.at(cardIndex);

  const action =
    cardIndex < cards.length - 1 ? (
      <ActionButton
        variant="reward"
        label={t('rewards.reveal.nextCard')}
        onPress={() => setCardIndex(cardIndex + 1)}
      />
    ) : (
      <ActionButton
        variant="reward"
        label={t('rewards.reveal.seeAlbum')}
        onPress={() => navigation.popTo('Home', { screen: 'Rewards' })}
      />
    );
  return (
    <RevealLayout key={cardIndex} effect="rays" action={action} onClose={navigation.goBack}>
      {card && <RevealedCard card={card} />}
    </RevealLayout>
  );
}
