import HandHeart from 'lucide-react-native/icons/hand-heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  Icon,
  Illustration,
  ScrollContent,
  StatusChip,
  StyledText,
} from '../../components';
import { POINTS } from '../../domain/points';
import { useLocalizedText } from '../../i18n';
import { useRunThunk } from '../../store/hooks';
import { createHomeTask } from '../../store/thunks/progress';
import { useActiveChild } from '../shared/useActiveChild';
import { useSoundEffects } from '../shared/useSoundEffects';
import { PracticePanel } from './PracticePanel';
import { BackButton, NextButton, type StepProps } from './StepButtons';
import { useCurrentHomeTask } from './useCurrentHomeTask';

export function ResolveStep({ lesson, onBack, onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const child = useActiveChild();
  const runThunk = useRunThunk();
  const playEffect = useSoundEffects();
  const task = useCurrentHomeTask(lesson.id);
  const reflection = localize(lesson, 'reflection');

  async function saveHomeTask(): Promise<void> {
    const { isOk } = await runThunk(createHomeTask({ childId: child.id, lessonId: lesson.id }));
    if (isOk) playEffect('correct');
  }

  return (
    <>
      <ScrollContent className="gap-3.5">
        {!!reflection && (
          <View className="gap-1">
            <View className="flex-row items-center gap-1.5">
              <Icon icon={Lightbulb} color="foregroundMuted" size={18} />
              <StyledText role="heading" variant="labelMedium" color="foregroundMuted">
                {t('lesson.verse.reflection')}
              </StyledText>
            </View>
            <StyledText variant="labelLarge">{reflection}</StyledText>
          </View>
        )}
        <PracticePanel lesson={lesson} isResolved={task !== undefined} />
        <View className="flex-row items-center gap-3.5">
          <Illustration name="homeTask" size={60} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <StyledText variant="labelLarge">{t('lesson.resolve.homeTask')}</StyledText>
              {task?.status === 'confirmed' ? (
                <StatusChip tone="success" label={t('lesson.resolve.confirmed')} />
              ) : (
                <StatusChip
                  tone="reward"
                  label={t('lesson.resolve.reward', { points: POINTS.homeTask })}
                />
              )}
            </View>
            <StyledText variant="bodySmall">{localize(lesson, 'homeTask')}</StyledText>
          </View>
        </View>
      </ScrollContent>
      <ActionFooter isRow>
        <BackButton onPress={onBack} />
        {task ? (
          <NextButton label={t('common.next')} onPress={onNext} />
        ) : (
          <ActionButton
            label={t('lesson.resolve.action')}
            icon={child.stage === 'shishu' ? HandHeart : undefined}
            onPress={saveHomeTask}
            className="flex-1"
          />
        )}
      </ActionFooter>
    </>
  );
}
