import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Lamp } from '../../domain/lamp';
import { getStage } from '../../domain/stage';
import type { Child } from '../../domain/types';
import { MAX_BAR_FONT_SCALE, NARROW_WINDOW_WIDTH } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';
import { Avatar } from '../images/Avatar';
import { StreakBadge } from '../rewards/StreakBadge';
import { LanguageSwitch } from './LanguageSwitch';

/** Returns a function that gives "Bal · Class 5" for a class number. */
export function useStageAndClassLabel(): (classNumber: number) => string {
  const { t } = useTranslation();
  return (classNumber) =>
    t('common.stageAndClass', { stage: t(`common.stage.${getStage(classNumber)}`), classNumber });
}

interface ProfileToolbarProps {
  child: Pick<Child, 'displayName' | 'avatar' | 'classNumber'>;
  lamp: Pick<Lamp, 'isLitToday' | 'streakDays'>;
  onPressProfile(): void;
  onPressStreak(): void;
}

export function ProfileToolbar({
  child,
  lamp,
  onPressProfile,
  onPressStreak,
}: ProfileToolbarProps): ReactElement {
  const { t } = useTranslation();
  const getStageAndClassLabel = useStageAndClassLabel();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View className="min-h-bar flex-row items-center gap-2 px-gutter py-1">
      <TouchTarget
        accessibilityLabel={t('common.switchProfile', { name: child.displayName })}
        onPress={onPressProfile}
        className="flex-1 flex-row items-center gap-2.5"
      >
        <Avatar avatar={child.avatar} size={isNarrow ? 36 : 48} />
        <View className="flex-1">
          <StyledText
            variant={isNarrow ? 'labelLarge' : 'titleMedium'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {child.displayName}
          </StyledText>
          {!isNarrow && (
            <StyledText
              variant="bodySmall"
              color="foregroundMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="-mt-1"
            >
              {getStageAndClassLabel(child.classNumber)}
            </StyledText>
          )}
        </View>
      </TouchTarget>
      <StreakBadge lamp={lamp} onPress={onPressStreak} />
      <LanguageSwitch />
    </View>
  );
}
