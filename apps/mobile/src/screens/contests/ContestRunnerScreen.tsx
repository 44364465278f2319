import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog, NavigationBar, ScreenLayout, StepIndicator } from '../../components';
import type { ContestAttempt } from '../../domain/localRecords';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectContestAttempt } from '../../store/selectors/contests';
import { downloadQuestionMedia } from '../../store/thunks/contestAttempts';
import { useActiveChild } from '../shared/useActiveChild';
import { RunnerQuestion } from './RunnerQuestion';
import { useContestTitle } from './useContestText';

function RunningAttempt({ attempt }: { attempt: ContestAttempt }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { contestId, kind, questions, answers } = attempt;

  const downloadMedia = useEffectEvent((signal: AbortSignal) =>
    dispatch(downloadQuestionMedia(questions.slice(answers.length), signal)),
  );
  useEffect(() => {
    const controller = new AbortController();
    downloadMedia(controller.signal);
    return () => controller.abort();
  }, []);

  const header = (
    <>
      <NavigationBar title={useContestTitle(contestId, kind)} onClose={navigation.goBack} />
      <StepIndicator step={answers.length + 1} stepCount={questions.length} className="mx-gutter" />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <RunnerQuestion key={answers.length} attempt={attempt} />
    </ScreenLayout>
  );
}

export function ContestRunnerScreen({
  route,
  navigation,
}: ScreenProps<'ContestRunner'>): ReactElement {
  const { t } = useTranslation();
  const { contestId } = route.params;
  const child = useActiveChild();
  const attempt = useAppSelector((state) => selectContestAttempt(state, child.id, contestId));
  const isRunning = attempt?.state === 'running';
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRunning, ({ data }) => setLeaveAction(data.action));
  useEffect(() => {
    if (!isRunning) navigation.replace('ContestResult', { contestId });
  }, [isRunning, navigation, contestId]);

  if (!isRunning) return <ScreenLayout>{null}</ScreenLayout>;
  return (
    <>
      <RunningAttempt attempt={attempt} />
      <ConfirmationDialog
        isVisible={leaveAction !== null}
        isDestructive
        title={t('contests.runner.leaveTitle')}
        description={t('contests.runner.leaveDescription')}
        confirmLabel={t('contests.runner.leave')}
        cancelLabel={t('contests.runner.stay')}
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </>
  );
}
