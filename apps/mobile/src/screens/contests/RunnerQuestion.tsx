import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, ActionFooter, ScrollContent, StyledText } from '../../components';
import {
  advanceAttempt,
  confirmAnswer,
  getQuestionDeadlineMs,
  selectOption,
} from '../../domain/contestAttempt';
import type { ContestAttempt } from '../../domain/localRecords';
import { useLocalizedText } from '../../i18n';
import { useRunThunk } from '../../store/hooks';
import { updateAttempt } from '../../store/thunks/contestAttempts';
import { QuestionOptions } from '../shared/QuestionOptions';
import { ReadAloudButton } from '../shared/ReadAloudButton';
import { QuestionTimer } from './QuestionTimer';

const MIN_HEIGHT_FOR_LARGE_TIMER = 780;
// Two rows of pictures must fit on a short phone: a child under a timer does not scroll.
const PICTURE_GRID_HEIGHT_RATIO = 0.38;

/** The current question of a running attempt. It shows no correctness. */
export function RunnerQuestion({ attempt }: { attempt: ContestAttempt }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const runThunk = useRunThunk();
  const { height, fontScale } = useWindowDimensions();
  const { questions, answers, selectedOptionIndex } = attempt;
  const questionIndex = answers.length;
  const question = questions[questionIndex];
  const promptTrack = localize(question, 'promptAudio');
  const hasPictures = question.options.every(({ image }) => image);
  const isShort = height / fontScale < MIN_HEIGHT_FOR_LARGE_TIMER;
  const isCompact = isShort || hasPictures;

  const applyUpdate = (update: Parameters<typeof updateAttempt>[1]): Promise<unknown> =>
    runThunk(updateAttempt(attempt, update));

  return (
    <>
      {/* The timer stays in view while a long question scrolls. */}
      <View
        className={`items-center px-gutter ${isCompact ? 'flex-row gap-3 pb-1 pt-3' : 'gap-3 pt-7'}`}
      >
        <QuestionTimer
          deadlineMs={getQuestionDeadlineMs(attempt)}
          isCompact={isCompact}
          onExpire={() => applyUpdate(advanceAttempt)}
        />
        <StyledText
          variant="labelMedium"
          color="foregroundMuted"
          aria-live="polite"
          className={isCompact ? 'flex-1' : ''}
        >
          {t('contests.runner.position', {
            number: questionIndex + 1,
            questionCount: questions.length,
          })}
        </StyledText>
        <ReadAloudButton track={promptTrack} />
      </View>
      <ScrollContent className="justify-between gap-4">
        <StyledText
          role="heading"
          aria-level={2}
          variant={isShort ? 'titleMedium' : 'headlineSmall'}
          className={isCompact ? '' : 'text-center'}
        >
          {localize(question, 'prompt')}
        </StyledText>
        <View
          role="radiogroup"
          aria-label={localize(question, 'prompt')}
          className="-mb-3 w-full self-center"
          style={hasPictures && { maxWidth: height * PICTURE_GRID_HEIGHT_RATIO }}
        >
          <QuestionOptions
            role="radio"
            options={question.options}
            getState={(index) => (index === selectedOptionIndex ? 'selected' : 'default')}
            onSelect={(index) =>
              applyUpdate((stored, timeMs) => selectOption(stored, questionIndex, index, timeMs))
            }
          />
        </View>
      </ScrollContent>
      <ActionFooter>
        <ActionButton
          label={t('contests.runner.confirm')}
          isDisabled={selectedOptionIndex === undefined}
          onPress={() =>
            applyUpdate((stored, timeMs) => confirmAnswer(stored, questionIndex, timeMs))
          }
        />
      </ActionFooter>
    </>
  );
}
