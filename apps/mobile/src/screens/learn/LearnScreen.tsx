import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileToolbar, ScreenLayout, ScrollContent } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectHasStageContent } from '../../store/selectors/content';
import { selectLamp, selectTopicProgress } from '../../store/selectors/progress';
import { selectNextLesson } from '../../store/selectors/study';
import { SyncBanner } from '../shared/SyncBanner';
import { useActiveChild } from '../shared/useActiveChild';
import { AllLessonsDone, FeaturedLesson } from './FeaturedLesson';
import { LearnPlaceholder, NoLessons } from './LearnPlaceholder';
import { PendingResolveItem, VerseReviewItem } from './TodayItems';
import { TopicGrid } from './TopicGrid';
import { TopicProgressHeader } from './TopicProgressHeader';

function StageOverview(): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const topics = useAppSelector((state) => selectTopicProgress(state, child));
  const nextLesson = useAppSelector((state) => selectNextLesson(state, child));
  if (topics.every(({ lessons }) => lessons.length === 0)) return <NoLessons />;
  return (
    <>
      <View className="pb-2 pt-1">
        {nextLesson ? <FeaturedLesson lesson={nextLesson} /> : <AllLessonsDone />}
      </View>
      <PendingResolveItem />
      <VerseReviewItem />
      <TopicProgressHeader title={t('learn.topics')} topics={topics} />
      <TopicGrid topics={topics} />
    </>
  );
}

export function LearnScreen(): ReactElement {
  const navigation = useNavigation();
  const child = useActiveChild();
  const lamp = useAppSelector((state) => selectLamp(state, child.id));
  const hasContent = useAppSelector((state) => selectHasStageContent(state, child.stage));

  const header = (
    <>
      <ProfileToolbar
        child={child}
        lamp={lamp}
        onPressProfile={() => navigation.navigate('ProfilePicker', undefined, { pop: true })}
        onPressStreak={() => navigation.navigate('Home', { screen: 'Rewards' })}
      />
      <SyncBanner />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent>{hasContent ? <StageOverview /> : <LearnPlaceholder />}</ScrollContent>
    </ScreenLayout>
  );
}
