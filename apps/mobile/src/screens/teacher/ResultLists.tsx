import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, LinearProgress, ListItem, StandingItem, StyledText } from '../../components';
import type { ClassResults, Schemas } from '../../domain/types';
import { useLanguage, useLocalizedText } from '../../i18n';
import { ClassDataList } from './ClassDataList';

interface ResultListProps {
  results: ClassResults;
  header: ReactElement;
}

function EmptyNote({ text }: { text: string }): ReactElement {
  return (
    <StyledText color="foregroundMuted" className="py-10 text-center">
      {text}
    </StyledText>
  );
}

export function RankingList({
  results: { results, contest },
  header,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const emptyText = t(
    contest.state === 'closed' ? 'teacher.results.noFinalEntries' : 'teacher.results.noEntries',
  );
  return (
    <ClassDataList
      data={results}
      keyExtractor={({ childId }) => childId}
      renderItem={({ item }) => (
        <StandingItem {...item} name={item.displayName} questionCount={contest.questionCount} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyNote text={emptyText} />}
    />
  );
}

export function AbsentList({ results, header }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const emptyText = t(
    results.results.length > 0 ? 'teacher.results.noAbsences' : 'teacher.members.emptyTitle',
  );
  return (
    <ClassDataList
      data={results.absentMembers}
      keyExtractor={({ childId }) => childId}
      renderItem={({ item }) => (
        <ListItem leading={<Avatar avatar={item.avatar} size={40} />} title={item.displayName} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyNote text={emptyText} />}
    />
  );
}

interface QuestionResultItemProps {
  result: Schemas['QuestionResult'];
  index: number;
  entryCount: number;
}

function QuestionResultItem({ result, index, entryCount }: QuestionResultItemProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const { question, correctCount } = result;
  const answer = question.options[question.correctIndex][useLanguage()];
  const countText = t('teacher.results.correctCount', { correctCount, entryCount });
  return (
    <View className="gap-1 py-3">
      <StyledText variant="labelLarge">{`${index + 1}. ${localize(question, 'prompt')}`}</StyledText>
      <StyledText variant="bodySmall" color="foregroundMuted">
        {t('teacher.results.answer', { answer })}
      </StyledText>
      {entryCount > 0 && (
        <View className="flex-row items-center gap-3">
          <LinearProgress
            fraction={correctCount / entryCount}
            accessibilityLabel={countText}
            className="flex-1"
          />
          <StyledText variant="labelMedium" isTabular>
            {countText}
          </StyledText>
        </View>
      )}
    </View>
  );
}

export function QuestionList({ results, header }: ResultListProps): ReactElement {
  return (
    <ClassDataList
      data={results.questions}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item, index }) => (
        <QuestionResultItem result={item} index={index} entryCount={results.results.length} />
      )}
      ListHeaderComponent={header}
    />
  );
}
