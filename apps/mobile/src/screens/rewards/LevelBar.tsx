import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon, SectionHeader, StyledText } from '../../components';
import { computeLevelProgress, LEVELS, type Level } from '../../domain/level';
import { StageProvider, useThemeColors } from '../../theme';

const TRACK_HEIGHT = 8;

interface LevelMarkerProps {
  level: Level;
  currentLevel: Level;
}

function LevelMarker({ level, currentLevel }: LevelMarkerProps): ReactElement {
  const { t } = useTranslation();
  const isCurrent = level === currentLevel;
  const isReached = level.minPoints <= currentLevel.minPoints;
  const reachedIcon = isCurrent ? Star : Check;
  return (
    <View className="flex-1 items-center">
      <View
        className={`mb-1 h-7 w-7 items-center justify-center rounded-full ${isReached ? 'bg-reward' : 'bg-divider'}`}
      >
        <Icon
          icon={isReached ? reachedIcon : Lock}
          color={isReached ? 'onReward' : 'foregroundMuted'}
          size={15}
          strokeWidth={isReached ? 3 : 2}
        />
      </View>
      {[t(`common.level.${level.name}`), level.minPoints].map((text) => (
        <StyledText
          key={text}
          variant="labelSmall"
          color={isCurrent ? 'foreground' : 'foregroundMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="px-0.5"
        >
          {text}
        </StyledText>
      ))}
    </View>
  );
}

export function LevelBar({ points }: { points: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { level, nextLevel, fraction } = computeLevelProgress(points);
  const percent = Math.min(100, (100 * (LEVELS.indexOf(level) + fraction)) / (LEVELS.length - 1));
  const title = t('rewards.level.title', { level: t(`common.level.${level.name}`) });
  return (
    <View className="pb-4">
      <SectionHeader
        title={title}
        trailing={
          <StyledText variant="titleMedium" color="rewardForeground">
            {t('common.points', { count: points })}
          </StyledText>
        }
        className="-mb-2"
      />
      <StyledText variant="bodySmall" color="foregroundMuted" className="pb-3">
        {nextLevel
          ? t('rewards.level.remaining', {
              points: nextLevel.minPoints - points,
              level: t(`common.level.${nextLevel.name}`),
            })
          : t('rewards.level.highest')}
      </StyledText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        className="-mx-2 flex-row"
      >
        <View className="absolute inset-x-[10%] top-2.5">
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Rect width="100%" height={TRACK_HEIGHT} fill={colors.divider} />
            <Rect
              width={`${percent}%`}
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={colors.reward}
            />
          </Svg>
        </View>
        {/* Five names fit in one row only at the default type scale. */}
        <StageProvider stage="bal">
          {LEVELS.map((markerLevel) => (
            <LevelMarker key={markerLevel.name} level={markerLevel} currentLevel={level} />
          ))}
        </StageProvider>
      </View>
    </View>
  );
}
