import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BottomSheet, StyledText } from '../../components';
import { toLocalDate } from '../../domain/dates';
import { formatDateWithYear, useLanguage, useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import type { AlbumCard } from '../../store/selectors/cards';
import { selectToday } from '../../store/selectors/session';
import { CollectibleCard, LockedCard } from './CollectibleCard';
import { RarityChip } from './RarityChip';
import { useCardRule } from './useCardRule';

const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.26;

export function CardDetailSheet({
  card,
  childCard,
  onClose,
}: AlbumCard & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalizedText();
  const rule = useCardRule(card);
  const { utcOffsetMinutes } = useAppSelector(selectToday);
  const width = Math.round(useWindowDimensions().height * CARD_WIDTH_PER_WINDOW_HEIGHT);
  const earnedOn = childCard && toLocalDate(Date.parse(childCard.earnedAt), utcOffsetMinutes);
  const title = childCard ? localize(card, 'name') : t('rewards.album.locked');
  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <View className="items-center gap-2 pb-2">
        <View aria-hidden className="pb-2">
          {childCard ? (
            <CollectibleCard card={card} width={width} />
          ) : (
            <LockedCard card={card} width={width} />
          )}
        </View>
        <RarityChip rarity={card.rarity} />
        <StyledText variant="labelLarge" className="text-center">
          {childCard ? localize(card, 'description') : rule.full}
        </StyledText>
        {!!earnedOn && (
          <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
            {t('rewards.album.earnedOn', { date: formatDateWithYear(earnedOn, language) })}
          </StyledText>
        )}
      </View>
    </BottomSheet>
  );
}
