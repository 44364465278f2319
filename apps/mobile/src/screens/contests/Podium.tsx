import Crown from 'lucide-react-native/icons/crown';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, StyledText, type StandingItem } from '../../components';
import { formatDuration } from '../../i18n';
import { MAX_BAR_FONT_SCALE, useThemeColors } from '../../theme';

export const PODIUM_SIZE = 3;

const ROW_INDEX_BY_COLUMN = [1, 0, 2];
const STEP_HEIGHTS = [116, 88, 70];
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, className: 'text-center' };

export type PodiumRow = ComponentProps<typeof StandingItem> & { rank: number };

function PodiumStep({ row }: { row: PodiumRow }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { rank, avatar, name, score, questionCount, isOwn } = row;
  const duration = formatDuration(row.durationMs);
  const isWinner = rank === 1;
  const stepTextColor = isWinner ? 'onReward' : 'rewardForeground';
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.standing.ranked', { rank, name, score, questionCount, duration })}
      className="flex-1 items-center"
    >
      {isWinner && <Crown size={28} color={colors.reward} fill={colors.reward} />}
      <Avatar avatar={avatar} size={isWinner ? 76 : 64} />
      <StyledText {...TEXT_PROPS} variant="labelLarge" color={isOwn ? 'primary' : 'foreground'}>
        {name}
      </StyledText>
      <View
        className={`mt-1 items-center justify-center self-stretch rounded-t-control px-0.5 ${isWinner ? 'bg-reward' : 'bg-rewardContainer'}`}
        style={{ minHeight: STEP_HEIGHTS[Math.min(rank, PODIUM_SIZE) - 1] }}
      >
        <StyledText {...TEXT_PROPS} variant="headlineSmall" color={stepTextColor}>
          {rank}
        </StyledText>
        <StyledText {...TEXT_PROPS} variant="labelSmall" color={stepTextColor} isTabular>
          {`${score}/${questionCount} · ${duration}`}
        </StyledText>
      </View>
    </View>
  );
}

/** `rows` are in rank order. A step that nobody holds yet stays empty. */
export function Podium({ rows }: { rows: PodiumRow[] }): ReactElement {
  return (
    <View className="flex-row items-end gap-1.5 border-b border-divider">
      {ROW_INDEX_BY_COLUMN.map((rowIndex) =>
        rows[rowIndex] ? (
          <PodiumStep key={rowIndex} row={rows[rowIndex]} />
        ) : (
          <View
            key={rowIndex}
            className="flex-1 rounded-t-control bg-fillMuted"
            style={{ height: STEP_HEIGHTS[rowIndex] }}
          />
        ),
      )}
    </View>
  );
}
