import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar, ScreenLayout, StyledText, useSnackbar } from '../../components';
import { useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useRunThunk } from '../../store/hooks';
import { saveVerseReview } from '../../store/thunks/progress';
import { LessonLoader } from '../lesson/LessonLoader';
import { useActiveChild } from '../shared/useActiveChild';
import { VersePractice } from './VersePractice';

/** A review earns no points, so the score of a recitation is shown and not stored. */
export function VerseReviewScreen({ route, navigation }: ScreenProps<'VerseReview'>): ReactElement {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const childId = useActiveChild().id;
  const runThunk = useRunThunk();
  const showSnackbar = useSnackbar();

  async function finishReview(): Promise<void> {
    const { isOk } = await runThunk(saveVerseReview({ childId, lessonId }));
    if (!isOk || !navigation.isFocused()) return;
    showSnackbar(t('speech.review.saved'), 'success');
    navigation.goBack();
  }

  return (
    <LessonLoader
      key={lessonId}
      lessonId={lessonId}
      renderLesson={(lesson) => (
        <ScreenLayout
          header={<NavigationBar title={t('speech.review.title')} onClose={navigation.goBack} />}
        >
          <VersePractice lesson={lesson} nextLabel={t('common.done')} onNext={finishReview}>
            <StyledText variant="bodySmall" color="foregroundMuted" className="pb-3">
              {t('speech.review.description', { title: localize(lesson, 'title') })}
            </StyledText>
          </VersePractice>
        </ScreenLayout>
      )}
    />
  );
}
