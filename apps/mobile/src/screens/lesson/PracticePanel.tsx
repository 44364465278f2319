import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ProfileFigure, StatusChip, StyledText } from '../../components';
import type { Lesson } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { NARROW_WINDOW_WIDTH, useThemeColors, useTopicColors } from '../../theme';
import { ReadAloudButton } from '../shared/ReadAloudButton';
import { useActiveChild } from '../shared/useActiveChild';

const LEAF_COUNT = 24;
const LEAF_PATH = 'M0-39Q-4-44 0-50Q4-44 0-39Z';
const FIGURE_HEIGHT_RATIO = 0.34;
const COMPACT_FIGURE_HEIGHT_RATIO = 0.2;

interface PracticePanelProps {
  lesson: Lesson;
  isResolved: boolean;
}

/** The child's character says the practice line, and cheers once the child has resolved. */
export function PracticePanel({ lesson, isResolved }: PracticePanelProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const { avatar } = useActiveChild();
  const colors = useThemeColors();
  const { tint, accent } = useTopicColors(lesson.topicId);
  const track = localize(lesson, 'practiceAudio');
  const { width, height } = useWindowDimensions();
  const isCompact = width < NARROW_WINDOW_WIDTH || Boolean(localize(lesson, 'reflection'));
  const heightRatio = isCompact ? COMPACT_FIGURE_HEIGHT_RATIO : FIGURE_HEIGHT_RATIO;
  const figureSize = Math.round(height * heightRatio);

  return (
    <View className="grow items-center rounded-panel p-4" style={{ backgroundColor: tint }}>
      <View className="w-full items-center gap-1 rounded-panel bg-containerBackground p-4">
        {isResolved ? (
          <StatusChip label={t('lesson.resolve.saved')} tone="success" icon={Check} />
        ) : (
          <StyledText role="heading" variant="labelMedium" color="foregroundMuted">
            {t('lesson.resolve.title')}
          </StyledText>
        )}
        <StyledText variant="headlineSmall" className="text-center">
          {localize(lesson, 'practice')}
        </StyledText>
        <ReadAloudButton track={track} />
      </View>
      <View aria-hidden className="-mt-px">
        <Svg width={36} height={16}>
          <Path d="M0 0H36L21 14Q18 17 15 14Z" fill={colors.containerBackground} />
        </Svg>
      </View>
      <View aria-hidden className="grow justify-center pt-2">
        <View>
          <Svg viewBox="-50 -50 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Circle r={37} fill={colors.containerBackground} opacity={0.6} />
            {Array.from({ length: LEAF_COUNT }, (_, index) => (
              <Path
                key={index}
                d={LEAF_PATH}
                fill={accent}
                opacity={isResolved ? 0.6 : 0.16}
                transform={`rotate(${(360 * index) / LEAF_COUNT})`}
              />
            ))}
          </Svg>
          <ProfileFigure
            avatar={avatar}
            pose={isResolved ? 'cheer' : 'resolve'}
            size={figureSize}
          />
        </View>
      </View>
    </View>
  );
}
