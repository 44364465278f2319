import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getRefusal } from '../../api/errors';
import { useSnackbar } from '../../components';
import type { Participation } from '../../domain/contests';
import type { Contest, DailyContest } from '../../domain/types';
import { useAppDispatch } from '../../store/hooks';
import { startDailyAttempt, startRankedAttempt } from '../../store/thunks/contestAttempts';
import { refreshContestSchedule, registerForContest } from '../../store/thunks/contests';
import { refreshData } from '../../store/thunks/session';
import { useActiveChild } from '../shared/useActiveChild';
import { useContestText } from './useContestText';

interface ContestActions {
  isBusy: boolean;
  startDaily(contest: DailyContest): void;
  enterContest(contest: Contest): void;
  registerChild(contest: Contest): void;
  /** Opens the runner of a running attempt, and the result of any other. */
  openParticipation(participation: Participation): void;
}

export function useContestActions(): ContestActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const child = useActiveChild();
  const { formatStart } = useContestText();
  const [isBusy, setIsBusy] = useState(false);

  function showFailure(error: unknown): void {
    const refusal = getRefusal(error);
    const message =
      refusal?.code === 'contest_closed' && refusal.nextStartsAt
        ? t('contests.closedWithNext', { time: formatStart(refusal.nextStartsAt) })
        : t(`errors.${getErrorCode(error)}`);
    showSnackbar(message, 'error');
    // A refusal means that the stored schedule, entries or clock offset are out of date.
    if (refusal) {
      Promise.allSettled([dispatch(refreshContestSchedule(child.id)), dispatch(refreshData())]);
    }
  }

  function runAction(action: () => Promise<unknown>): void {
    setIsBusy(true);
    action()
      .catch(showFailure)
      .finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    startDaily: (contest) =>
      runAction(async () => {
        const isStarted = await dispatch(startDailyAttempt(child.id, contest));
        if (isStarted) navigation.navigate('ContestRunner', { contestId: contest.id });
      }),
    enterContest: (contest) =>
      runAction(async () => {
        await dispatch(startRankedAttempt(child.id, contest));
        navigation.navigate('ContestRunner', { contestId: contest.id });
      }),
    registerChild: (contest) => runAction(() => dispatch(registerForContest(child.id, contest.id))),
    openParticipation: ({ status, contestId }) =>
      navigation.navigate(status === 'running' ? 'ContestRunner' : 'ContestResult', { contestId }),
  };
}
