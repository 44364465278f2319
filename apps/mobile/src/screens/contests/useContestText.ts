import { useTranslation } from 'react-i18next';
import type { Participation } from '../../domain/contests';
import { getStartOfDateMs, toLocalDate } from '../../domain/dates';
import type { ContestKind } from '../../domain/types';
import { formatDateTime, formatTimeOfDay, useLanguage } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectContestClassName } from '../../store/selectors/contests';
import { selectToday } from '../../store/selectors/session';
import { useActiveChild } from '../shared/useActiveChild';

interface ContestText {
  /** In the time zone of the phone, and without the date if that is today. */
  formatDeadline(instant: string): string;
  formatStart(instant: string): string;
  describeParticipation(participation: Participation): string;
}

export function useContestText(): ContestText {
  const { t } = useTranslation();
  const language = useLanguage();
  const { date: today, utcOffsetMinutes } = useAppSelector(selectToday);
  const formatStart = (instant: string): string =>
    formatDateTime(Date.parse(instant), utcOffsetMinutes, language);
  return {
    formatStart,
    formatDeadline(instant) {
      const endMs = Date.parse(instant);
      // A window that ends at midnight is shown as ending at 11:59 pm, on its own date.
      const isMidnight =
        getStartOfDateMs(toLocalDate(endMs, utcOffsetMinutes), utcOffsetMinutes) === endMs;
      const timeMs = isMidnight ? endMs - 1 : endMs;
      const isToday = toLocalDate(timeMs, utcOffsetMinutes) === today;
      return (isToday ? formatTimeOfDay : formatDateTime)(timeMs, utcOffsetMinutes, language);
    },
    describeParticipation(participation) {
      if (participation.status !== 'counted') return t(`contests.status.${participation.status}`);
      const { score, questionCount } = participation.entry;
      return t('contests.score', { score, questionCount });
    },
  };
}

/** "Monthly contest", or "Weekly contest · 5-B" */
export function useContestTitle(contestId: string, kind: ContestKind): string {
  const { t } = useTranslation();
  const child = useActiveChild();
  const className = useAppSelector((state) => selectContestClassName(state, child.id, contestId));
  const title = t(`contests.kind.${kind}`);
  return className ? t('contests.titleWithClass', { title, className }) : title;
}
