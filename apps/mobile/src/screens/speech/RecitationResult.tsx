import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  CircularProgress,
  IconBadge,
  ProfileFigure,
  StatusChip,
  StyledText,
} from '../../components';
import { SAY_IT_PASS_SCORE } from '../../domain/points';
import type { RecitationScore } from '../../domain/speechScore';
import type { Lesson } from '../../domain/types';
import { listScoredWords } from '../../domain/verse';
import { NARROW_WINDOW_WIDTH, useThemeColors } from '../../theme';
import { useActiveChild } from '../shared/useActiveChild';

interface RecitationResultProps {
  lesson: Lesson;
  result: RecitationScore;
  earnedPoints: number;
}

function WordMatchChip({ word, isMatched }: { word: string; isMatched: boolean }): ReactElement {
  const { t } = useTranslation();
  const className = isMatched
    ? 'border-successContainer bg-successContainer'
    : 'border-dashed border-outline';
  return (
    <View
      accessible
      role="img"
      aria-label={t(isMatched ? 'speech.result.wordMatched' : 'speech.result.wordMissed', { word })}
      className={`max-w-full rounded-control border px-2.5 ${className}`}
    >
      <StyledText variant="verseSmall" color={isMatched ? 'success' : 'foreground'}>
        {word}
      </StyledText>
      {isMatched && <IconBadge color="success" size={18} className="absolute -right-1.5 -top-2" />}
    </View>
  );
}

export function RecitationResult({
  lesson,
  result,
  earnedPoints,
}: RecitationResultProps): ReactElement {
  const { score, matchedWordIndexes } = result;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { avatar, displayName } = useActiveChild();
  const ringSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 132 : 156;
  const words = listScoredWords(lesson.verseDevanagari, lesson.verseTranslit);
  const hasPassed = score >= SAY_IT_PASS_SCORE;
  const praiseKey = score === 100 ? 'speech.result.perfect' : 'speech.result.passed';

  return (
    <View className="items-center gap-3">
      <View className="flex-row items-center">
        <ProfileFigure avatar={avatar} pose={hasPassed ? 'cheer' : 'think'} size={ringSize + 16} />
        <CircularProgress
          size={ringSize}
          strokeWidth={12}
          fraction={score / 100}
          strokeColor={hasPassed ? colors.success : colors.primary}
          accessibilityLabel={t('speech.result.score', { score })}
        >
          <StyledText variant="headlineLarge" maxFontSizeMultiplier={1}>
            {score}%
          </StyledText>
          <StyledText
            variant="labelSmall"
            color="foregroundMuted"
            maxFontSizeMultiplier={1}
            className="-mt-2"
          >
            {t('speech.result.match')}
          </StyledText>
        </CircularProgress>
      </View>
      <View>
        <StyledText role="status" variant="headlineSmall" className="text-center">
          {hasPassed ? t(praiseKey, { name: displayName }) : t('speech.result.retry')}
        </StyledText>
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <StyledText color="foregroundMuted">
            {t('speech.result.wordCount', {
              matchedCount: matchedWordIndexes.length,
              wordCount: words.length,
            })}
          </StyledText>
          {earnedPoints > 0 && (
            <StatusChip tone="reward" label={t('common.pointsEarned', { count: earnedPoints })} />
          )}
        </View>
      </View>
      <View className="w-full flex-row flex-wrap justify-center gap-x-2 gap-y-3 pt-2">
        {words.map(({ index, text }) => (
          <WordMatchChip key={index} word={text} isMatched={matchedWordIndexes.includes(index)} />
        ))}
      </View>
    </View>
  );
}
