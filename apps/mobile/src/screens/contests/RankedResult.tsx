import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type ViewToken } from 'react-native';
import {
  Divider,
  Illustration,
  ListItem,
  StandingItem,
  StyledText,
  useContentContainerStyle,
} from '../../components';
import type { Participation } from '../../domain/contests';
import type { ContestEntry, Standing } from '../../domain/types';
import { LiveStatusChip } from '../shared/LiveStatusChip';
import { PendingContent } from '../shared/PendingContent';
import { useActiveChild } from '../shared/useActiveChild';
import { useLiveStandings } from '../shared/useLiveStandings';
import { Podium, PODIUM_SIZE, type PodiumRow } from './Podium';
import { ResultLayout, ScoreHeadline } from './ResultLayout';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

type StandingRow = PodiumRow & Pick<Standing, 'entrantId'>;

function CertificateLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      leading={<Illustration name="certificate" size={44} />}
      title={t('contests.outcome.certificate')}
      onPress={() => navigation.navigate('Home', { screen: 'Rewards' }, { pop: true })}
    />
  );
}

function StandingsNote({
  entryCount,
  isFinal,
}: {
  entryCount: number;
  isFinal: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const sentences = [
    t('contests.standings.entryCount', { count: entryCount }),
    t('contests.standings.tieBreak'),
    ...(isFinal ? [] : [t('errors.answers_not_released')]),
  ];
  return (
    <StyledText variant="bodySmall" color="foregroundMuted" className="pt-3 text-center">
      {sentences.join(' ')}
    </StyledText>
  );
}

interface RankedResultProps {
  participation: Participation;
  entry: ContestEntry;
}

export function RankedResult({ participation, entry }: RankedResultProps): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const { standings, isLive, errorCode, retry } = useLiveStandings(entry, useIsFocused());
  const { height } = useWindowDimensions();
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const trackVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  const ownName = t('contests.standings.you');
  const getOtherName = ({ classNumber }: Standing): string =>
    entry.kind === 'weekly'
      ? t('contests.standings.classmate')
      : t('common.classLabel', { classNumber });
  const rows = (standings?.top ?? []).map((standing): StandingRow => {
    const isOwn = standing.entrantId === standings?.own?.entrantId;
    const name = isOwn ? ownName : getOtherName(standing);
    return { ...standing, questionCount: entry.questionCount, name, isOwn };
  });
  const ownRow = rows.find(({ isOwn }) => isOwn);
  const isOwnRowShown =
    ownRow && (rows.indexOf(ownRow) < PODIUM_SIZE || visibleIds.includes(ownRow.entrantId));
  // An earlier live rank is stale once the child has dropped out of the top 100.
  const ownRank = standings?.isFinal ? (ownRow ?? standings.own)?.rank : ownRow?.rank;
  const pinnedRow = standings && !isOwnRowShown && (
    <StandingItem {...entry} isOwn rank={ownRank} avatar={child.avatar} name={ownName} />
  );

  const listHeader = (
    <View className="gap-2">
      <ScoreHeadline {...entry} isCounted />
      {entry.kind === 'yearly' && <CertificateLink />}
      {standings && (
        <>
          <View className="items-center">
            <LiveStatusChip isFinal={standings.isFinal} isLive={isLive} />
          </View>
          <Podium rows={rows} />
        </>
      )}
    </View>
  );
  const listFooter = standings ? (
    <StandingsNote entryCount={standings.entryCount} isFinal={standings.isFinal} />
  ) : (
    <PendingContent
      errorCode={errorCode}
      failureTitle={t('contests.standings.loadFailed')}
      onRetry={retry}
    />
  );
  return (
    <ResultLayout
      participation={participation}
      hasReview={standings?.isFinal}
      pinnedRow={pinnedRow}
    >
      <FlatList
        // A list reports its visible rows on scroll, but not when the window is resized.
        key={height}
        data={rows.slice(PODIUM_SIZE)}
        keyExtractor={({ entrantId }) => entrantId}
        renderItem={({ item }) => <StandingItem {...item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisibleRows}
        contentContainerStyle={useContentContainerStyle()}
        tabIndex={0}
      />
    </ResultLayout>
  );
}
