import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Divider,
  getGradedOptionState,
  NavigationBar,
  ScreenLayout,
  StatusChip,
  StyledText,
  useContentContainerStyle,
} from '../../components';
import { NO_ANSWER } from '../../domain/contestAttempt';
import type { ContestReview } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useGetContestReviewQuery } from '../../store/contestApi';
import { useAppSelector } from '../../store/hooks';
import { getQueryErrorCode } from '../../store/onlineApi';
import { selectCachedReview } from '../../store/selectors/contests';
import { PendingContent } from '../shared/PendingContent';
import { QuestionOptions } from '../shared/QuestionOptions';
import { ReadAloudButton } from '../shared/ReadAloudButton';
import { useActiveChild } from '../shared/useActiveChild';

const OUTCOME_CHIPS = {
  correct: { tone: 'success', icon: Check },
  incorrect: { tone: 'neutral', icon: X },
  unanswered: { tone: 'neutral', icon: Clock },
} as const;

function ReviewedQuestion({
  review,
  index,
}: {
  review: ContestReview;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const question = review.questions[index];
  const answer = review.answers[index];
  const grade = answer === question.correctIndex ? 'correct' : 'incorrect';
  const outcome = answer === NO_ANSWER ? 'unanswered' : grade;
  return (
    <View className="gap-3 py-4">
      <View className="flex-row flex-wrap items-center gap-2">
        <StyledText variant="labelMedium" color="foregroundMuted" className="grow">
          {t('contests.runner.position', {
            number: index + 1,
            questionCount: review.questions.length,
          })}
        </StyledText>
        <StatusChip {...OUTCOME_CHIPS[outcome]} label={t(`contests.review.${outcome}`)} />
        <ReadAloudButton track={localize(question, 'promptAudio')} shouldAutoplay={false} />
      </View>
      <StyledText role="heading" aria-level={2} variant="titleMedium">
        {localize(question, 'prompt')}
      </StyledText>
      <QuestionOptions
        options={question.options}
        getState={(optionIndex) => getGradedOptionState(optionIndex, question.correctIndex, answer)}
        onSelect={() => {}}
      />
      <StyledText color="foregroundMuted">{localize(question, 'explanation')}</StyledText>
    </View>
  );
}

export function ContestReviewScreen({
  route,
  navigation,
}: ScreenProps<'ContestReview'>): ReactElement {
  const { t } = useTranslation();
  const { contestId } = route.params;
  const childId = useActiveChild().id;
  const cachedReview = useAppSelector((state) => selectCachedReview(state, childId, contestId));
  const query = useGetContestReviewQuery({ contestId, childId }, { skip: !!cachedReview });
  const review = cachedReview ?? query.data;

  return (
    <ScreenLayout
      header={<NavigationBar title={t('contests.review.title')} onBack={navigation.goBack} />}
    >
      <FlatList
        data={review?.questions}
        renderItem={({ index }) =>
          review ? <ReviewedQuestion review={review} index={index} /> : null
        }
        initialNumToRender={5}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <PendingContent
            errorCode={getQueryErrorCode(query)}
            failureTitle={t('contests.review.loadFailed')}
            onRetry={query.refetch}
          />
        }
        contentContainerStyle={useContentContainerStyle()}
        tabIndex={0}
      />
    </ScreenLayout>
  );
}
