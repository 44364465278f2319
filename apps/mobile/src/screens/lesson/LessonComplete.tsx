import { StackActions, useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FadeInView,
  ListGroup,
  ListItem,
  RevealLayout,
  StreakCalendar,
  StyledText,
} from '../../components';
import { POINTS } from '../../domain/points';
import type { Lesson } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectLamp } from '../../store/selectors/progress';
import { durationsMs } from '../../theme';
import { useActiveChild } from '../shared/useActiveChild';
import { useSoundEffects } from '../shared/useSoundEffects';
import { LampAnimation } from './LampAnimation';
import { NextButton } from './StepButtons';
import { useCurrentHomeTask } from './useCurrentHomeTask';
import type { LessonOutcome } from './useLessonVisit';

interface LessonCompleteProps {
  lesson: Lesson;
  outcome: LessonOutcome;
}

function EarnedPoints({ points }: { points: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <StyledText
      variant="titleMedium"
      color="rewardForeground"
      accessibilityLabel={t('common.pointsEarned', { count: points })}
    >
      +{points}
    </StyledText>
  );
}

export function LessonComplete({ lesson, outcome }: LessonCompleteProps): ReactElement {
  const { correctCount, quizPoints, sayIt, hasLitLamp } = outcome;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childId = useActiveChild().id;
  const lamp = useAppSelector((state) => selectLamp(state, childId));
  const task = useCurrentHomeTask(lesson.id);
  const playEffect = useSoundEffects();

  const playRewardSound = useEffectEvent(() => playEffect('reward'));
  useEffect(() => playRewardSound(), []);

  return (
    <RevealLayout
      effect="glow"
      action={
        <NextButton
          variant="reward"
          label={t('common.continue')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home'))}
          className="w-full"
        />
      }
    >
      <View className="grow justify-center gap-4 pt-4">
        <LampAnimation isLighting={hasLitLamp} />
        <View>
          <StyledText role="heading" variant="headlineLarge" className="text-center">
            {t(hasLitLamp ? 'lesson.complete.lampTitle' : 'lesson.complete.title')}
          </StyledText>
          <FadeInView delayMs={hasLitLamp ? durationsMs.progress : 0}>
            <StyledText color="foregroundMuted" className="text-center">
              {hasLitLamp && `${t('lesson.complete.subtitle')} `}
              <StyledText variant="labelLarge" color="rewardForeground">
                {t('common.lamp.streak', { count: lamp.streakDays })}
              </StyledText>
            </StyledText>
          </FadeInView>
        </View>
        <StreakCalendar week={lamp.week} />
        <ListGroup>
          <ListItem
            icon={Puzzle}
            title={t('lesson.complete.quiz', {
              correctCount,
              questionCount: lesson.questions.length,
            })}
            trailing={quizPoints > 0 && <EarnedPoints points={quizPoints} />}
          />
          {sayIt && (
            <ListItem
              icon={Mic}
              title={t('lesson.complete.sayIt', { score: sayIt.score })}
              trailing={<EarnedPoints points={sayIt.points} />}
            />
          )}
          {task?.status === 'pending' && (
            <ListItem
              icon={Hourglass}
              title={t('lesson.resolve.homeTask')}
              trailing={
                <StyledText
                  variant="bodySmall"
                  color="foregroundMuted"
                  className="max-w-[50%] text-right"
                >
                  {t('lesson.resolve.reward', { points: POINTS.homeTask })}
                </StyledText>
              }
            />
          )}
        </ListGroup>
      </View>
    </RevealLayout>
  );
}
