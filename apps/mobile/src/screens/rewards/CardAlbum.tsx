import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, Divider, SectionHeader, TouchTarget } from '../../components';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectAlbum, type AlbumCard } from '../../store/selectors/cards';
import { MAX_BAR_FONT_SCALE, NARROW_WINDOW_WIDTH, spacing } from '../../theme';
import { CardDetailSheet } from './CardDetailSheet';
import { CollectibleCard, LockedCard } from './CollectibleCard';
import { useCardRule } from './useCardRule';

const COLLAPSED_CARD_COUNT = 6;
const RARITY_RANKS = { common: 0, rare: 1, epic: 2 };

/** Earned cards come first, newest first. Locked cards follow, the easiest first. */
function compareAlbumCards(a: AlbumCard, b: AlbumCard): number {
  const getEarnedTimeMs = ({ childCard }: AlbumCard): number =>
    childCard ? Date.parse(childCard.earnedAt) : 0;
  return (
    getEarnedTimeMs(b) - getEarnedTimeMs(a) ||
    RARITY_RANKS[a.card.rarity] - RARITY_RANKS[b.card.rarity]
  );
}

interface AlbumTileProps extends AlbumCard {
  width: number;
  onPress(): void;
}

function AlbumTile({ card, childCard, width, onPress }: AlbumTileProps): ReactElement {
  const { t } = useTranslation();
  const name = useLocalizedText()(card, 'name');
  const rule = useCardRule(card);
  return childCard ? (
    <TouchTarget
      accessibilityLabel={`${name}, ${t(`rewards.rarity.${card.rarity}`)}`}
      onPress={onPress}
    >
      <CollectibleCard card={card} width={width} />
    </TouchTarget>
  ) : (
    <TouchTarget
      accessibilityLabel={`${t('rewards.album.locked')}, ${rule.full}`}
      onPress={onPress}
    >
      <LockedCard card={card} width={width} />
    </TouchTarget>
  );
}

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width < NARROW_WINDOW_WIDTH || fontScale > MAX_BAR_FONT_SCALE ? 2 : 3;
  return Math.floor((width - 2 * spacing.gutter - (columnCount - 1) * spacing.grid) / columnCount);
}

export function CardAlbum({ childId }: { childId: string }): ReactElement | null {
  const { t } = useTranslation();
  const album = useAppSelector((state) => selectAlbum(state, childId));
  const tileWidth = useTileWidth();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openCardId, setOpenCardId] = useState<string>();
  if (album.length === 0) return null;

  const sortedAlbum = [...album].sort(compareAlbumCards);
  const earnedCount = album.filter(({ childCard }) => childCard).length;
  const openCard = album.find(({ card }) => card.id === openCardId);
  const total = album.length;
  return (
    <View>
      <SectionHeader
        title={t('rewards.album.title')}
        detail={t('rewards.album.count', { earnedCount, total })}
      />
      <View className="flex-row flex-wrap gap-grid pb-2">
        {sortedAlbum.slice(0, isExpanded ? total : COLLAPSED_CARD_COUNT).map((albumCard) => (
          <AlbumTile
            key={albumCard.card.id}
            {...albumCard}
            width={tileWidth}
            onPress={() => setOpenCardId(albumCard.card.id)}
          />
        ))}
      </View>
      {total > COLLAPSED_CARD_COUNT && (
        <ActionButton
          isCompact
          variant="plain"
          label={isExpanded ? t('rewards.album.showFewer') : t('rewards.album.showAll', { total })}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Divider />
      {openCard && <CardDetailSheet {...openCard} onClose={() => setOpenCardId(undefined)} />}
    </View>
  );
}
