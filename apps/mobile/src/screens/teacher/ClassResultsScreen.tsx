import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  SectionHeader,
  StyledText,
  TouchTarget,
} from '../../components';
import type { ClassContestReference } from '../../domain/classroom';
import type { LocalDate } from '../../domain/types';
import { formatDayAndMonth, useLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useRunThunk } from '../../store/hooks';
import { getQueryErrorCode } from '../../store/onlineApi';
import { exportClassResults } from '../../store/teacherApi';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { LiveStatusChip } from '../shared/LiveStatusChip';
import { PendingContent } from '../shared/PendingContent';
import { AbsentList, QuestionList, RankingList } from './ResultLists';
import { useClassResults } from './useClassResults';
import { useTopicNames } from './useTopicNames';

const LISTS = { ranking: RankingList, absent: AbsentList, questions: QuestionList };

type TabName = keyof typeof LISTS;

function ResultTabs({
  value,
  onChange,
}: {
  value: TabName;
  onChange(tab: TabName): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="mx-gutter flex-row border-b border-divider">
      {(Object.keys(LISTS) as TabName[]).map((tab) => (
        <TouchTarget
          key={tab}
          role="tab"
          aria-selected={tab === value}
          accessibilityLabel={t(`teacher.results.${tab}`)}
          onPress={() => onChange(tab)}
          className={`flex-1 items-center justify-center border-b-2 ${tab === value ? 'border-primary' : 'border-transparent'}`}
        >
          <StyledText
            variant="labelMedium"
            color={tab === value ? 'primary' : 'foregroundMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center"
          >
            {t(`teacher.results.${tab}`)}
          </StyledText>
        </TouchTarget>
      ))}
    </View>
  );
}

function ExportButton({
  reference,
  date,
}: {
  reference: ClassContestReference;
  date: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runThunk = useRunThunk();
  const [isBusy, setIsBusy] = useState(false);

  async function exportResults(): Promise<void> {
    setIsBusy(true);
    await runThunk(exportClassResults(reference, language, `sankalp-results-${date}.csv`));
    setIsBusy(false);
  }

  return (
    <ActionButton
      icon={Download}
      label={t('teacher.results.export')}
      isBusy={isBusy}
      onPress={exportResults}
    />
  );
}

export function ClassResultsScreen({
  route,
  navigation,
}: ScreenProps<'ClassResults'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { query, isLive, turnoutText = '' } = useClassResults(route.params);
  const results = query.data;
  const topicNames = useTopicNames(results?.contest.topicIds ?? []);
  const [tab, setTab] = useState<TabName>('ranking');

  if (!results) {
    const title = t('teacher.results.fallbackTitle');
    return (
      <ScreenLayout header={<NavigationBar title={title} onBack={navigation.goBack} />}>
        <ScrollContent>
          <PendingContent
            errorCode={getQueryErrorCode(query)}
            failureTitle={t('teacher.results.loadFailed')}
            onRetry={query.refetch}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const { date, state } = results.contest;
  const title = t('teacher.results.title', { date: formatDayAndMonth(date, language) });
  const header = (
    <>
      <NavigationBar title={title} onBack={navigation.goBack} />
      <ResultTabs value={tab} onChange={setTab} />
    </>
  );
  const footer = (
    <ActionFooter hasDivider>
      <ExportButton reference={route.params} date={date} />
    </ActionFooter>
  );
  const summary = (
    <View className="pb-2">
      <SectionHeader
        title={turnoutText}
        trailing={<LiveStatusChip isFinal={state === 'closed'} isLive={isLive} />}
        className="-mb-2"
      />
      <StyledText variant="bodySmall" color="foregroundMuted">
        {topicNames}
      </StyledText>
    </View>
  );
  const ResultList = LISTS[tab];
  return (
    <ScreenLayout header={header} footer={footer}>
      <ResultList results={results} header={summary} />
    </ScreenLayout>
  );
}
