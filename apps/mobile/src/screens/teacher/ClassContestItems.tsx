import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration, ListGroup, ListItem, SectionHeader, StandingItem } from '../../components';
import type { ClassContest } from '../../domain/types';
import { formatDate, formatDayAndMonth, useLanguage } from '../../i18n';
import { useCancelContestMutation } from '../../store/teacherApi';
import { MutationDialog } from './MutationDialog';
import { useClassResults } from './useClassResults';
import { useTopicNames } from './useTopicNames';

const PREVIEW_ROW_COUNT = 5;

interface ClassContestProps {
  classId: string;
  contest: ClassContest;
}

function useOpenResults({ classId, contest }: ClassContestProps): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('ClassResults', { classId, contestId: contest.id });
}

export function UpcomingContestItem({ classId, contest }: ClassContestProps): ReactElement {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const [cancelContest] = useCancelContestMutation();
  const title = formatDate(contest.date, useLanguage());
  const topics = useTopicNames(contest.topicIds);
  return (
    <>
      <ListItem
        leading={<Illustration name="contestWeekly" size={56} />}
        title={title}
        description={topics}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <MutationDialog
          title={title}
          description={t('teacher.contests.cancelDescription', { topics })}
          confirmLabel={t('teacher.contests.cancel')}
          cancelLabel={t('teacher.contests.keep')}
          runMutation={() => cancelContest({ classId, contestId: contest.id })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

/** The top of the results of the contest that opened last. */
export function LatestResults(props: ClassContestProps): ReactElement {
  const { t } = useTranslation();
  const { classId, contest } = props;
  const { query, turnoutText } = useClassResults({ classId, contestId: contest.id });
  const date = formatDayAndMonth(contest.date, useLanguage());
  return (
    <>
      <SectionHeader title={t('teacher.results.title', { date })} detail={turnoutText} />
      <ListGroup>
        {query.data?.results.slice(0, PREVIEW_ROW_COUNT).map((result) => (
          <StandingItem
            key={result.childId}
            {...result}
            name={result.displayName}
            questionCount={contest.questionCount}
          />
        ))}
        <ListItem title={t('teacher.results.seeAll')} onPress={useOpenResults(props)} />
      </ListGroup>
    </>
  );
}

export function EarlierContestItem(props: ClassContestProps): ReactElement {
  const { t } = useTranslation();
  const { date, topicIds, entryCount } = props.contest;
  return (
    <ListItem
      title={formatDate(date, useLanguage())}
      description={useTopicNames(topicIds)}
      value={t('teacher.contests.entryCount', { entryCount })}
      onPress={useOpenResults(props)}
    />
  );
}
