import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassContestReference } from '../../domain/classroom';
import type { ClassResults } from '../../domain/types';
import type { QueryStatus } from '../../store/onlineApi';
import { useGetClassResultsQuery } from '../../store/teacherApi';
import { useLiveStandings } from '../shared/useLiveStandings';

interface LiveClassResults {
  query: QueryStatus & { data?: ClassResults; refetch(): void };
  isLive: boolean;
  /** "28 of 32 took part" */
  turnoutText: string | undefined;
}

/** The standings socket carries no names, so each of its changes triggers a refetch of the results. */
export function useClassResults(reference: ClassContestReference): LiveClassResults {
  const { t } = useTranslation();
  const query = useGetClassResultsQuery(reference);
  const { data, refetch } = query;
  const isWatching = useIsFocused() && data?.contest.state === 'open';
  const { standings, isLive } = useLiveStandings(reference, isWatching);
  const entryCount = standings?.entryCount;
  const isFinal = standings?.isFinal;

  useEffect(() => {
    if (entryCount !== undefined) refetch();
  }, [entryCount, isFinal, refetch]);

  const turnoutText =
    data &&
    t('teacher.results.turnout', {
      entryCount: data.results.length,
      studentCount: data.results.length + data.absentMembers.length,
    });
  return { query, isLive, turnoutText };
}
