import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, MediaImage, TopicEmblem } from '../../components';
import type { Card } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useMediaSource } from '../../store/hooks';
import { colorsByScheme, fontFamilies, useThemeColors } from '../../theme';
import {
  ARCH_BOUNDS,
  ARCH_PATH,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  renderCardFrame,
} from './cardFrame';
import { useCardRule } from './useCardRule';

type Bounds = typeof ARCH_BOUNDS;

const NAME_BOUNDS: Bounds = { left: 5, top: 105, width: 90, height: 23 };
const RULE_BOUNDS: Bounds = { left: 4, top: 104, width: 92, height: 37 };
const LOCK_BOUNDS: Bounds = { ...ARCH_BOUNDS, top: 24, height: 80 };
const CAPTION_FONT_SIZE = 12;
const MAX_CAPTION_FONT_SIZE = 24;

interface CardProps {
  card: Card;
  width: number;
}

export function getCardShape(width: number): ViewStyle {
  const scale = width / CARD_WIDTH;
  return { width, height: CARD_HEIGHT * scale, borderRadius: CARD_RADIUS * scale };
}

function scaleBounds({ left, top, width, height }: Bounds, cardWidth: number): ViewStyle {
  const scale = cardWidth / CARD_WIDTH;
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}

interface CaptionProps {
  text: string;
  color: string;
  bounds: Bounds;
  cardWidth: number;
  lineCount: number;
}

/** Part of the picture, so it follows the size of the card and not the system's text size. */
function Caption({ text, color, bounds, cardWidth, lineCount }: CaptionProps): ReactElement {
  const fontSize = Math.min(MAX_CAPTION_FONT_SIZE, (CAPTION_FONT_SIZE * cardWidth) / CARD_WIDTH);
  return (
    <View className="absolute justify-center" style={scaleBounds(bounds, cardWidth)}>
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={lineCount}
        style={[styles.caption, { color, fontSize, lineHeight: fontSize * 1.5 }]}
      >
        {text}
      </Text>
    </View>
  );
}

export function CollectibleCard({ card, width }: CardProps): ReactElement {
  const name = useLocalizedText()(card, 'name');
  const { uri, cacheKey } = useMediaSource(card.image);
  const frameUri = renderCardFrame(card.rarity, PixelRatio.getPixelSizeForLayoutSize(width));
  return (
    <View style={getCardShape(width)}>
      <MediaImage
        uri={uri}
        cacheKey={cacheKey}
        accessibilityLabel={null}
        className="absolute"
        style={scaleBounds(ARCH_BOUNDS, width)}
      />
      <Image
        source={{ uri: frameUri }}
        contentFit="fill"
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <Caption
        text={name}
        color={colorsByScheme.light.foreground}
        bounds={NAME_BOUNDS}
        cardWidth={width}
        lineCount={1}
      />
    </View>
  );
}

export function LockedCard({ card, width }: CardProps): ReactElement {
  const colors = useThemeColors();
  const { short, topicId } = useCardRule(card);
  return (
    <View className="bg-fillMuted" style={getCardShape(width)}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
        <Path d={ARCH_PATH} fill={colors.divider} />
      </Svg>
      <View
        className="absolute items-center justify-center gap-1.5"
        style={scaleBounds(LOCK_BOUNDS, width)}
      >
        <Icon icon={Lock} color="foregroundMuted" size={width * 0.22} />
        {topicId !== undefined && <TopicEmblem topicId={topicId} size={width * 0.38} />}
      </View>
      <Caption
        text={short}
        color={colors.foregroundMuted}
        bounds={RULE_BOUNDS}
        cardWidth={width}
        lineCount={2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { fontFamily: fontFamilies.semiBold, textAlign: 'center' },
});
