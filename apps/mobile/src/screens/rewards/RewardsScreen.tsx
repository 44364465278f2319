import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Divider,
  Illustration,
  ListItem,
  ScreenLayout,
  ScrollContent,
  SectionHeader,
  StreakCalendar,
  StyledText,
  TitleBar,
} from '../../components';
import type { Lamp } from '../../domain/lamp';
import { useAppSelector } from '../../store/hooks';
import { selectLamp, selectPoints } from '../../store/selectors/progress';
import { SyncBanner } from '../shared/SyncBanner';
import { useActiveChild } from '../shared/useActiveChild';
import { CardAlbum } from './CardAlbum';
import { CertificateList } from './CertificateList';
import { LevelBar } from './LevelBar';

function LampSummary({ isLitToday, streakDays, week }: Lamp): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3.5 pb-3 pt-1">
      <View className="flex-row items-center gap-4">
        <View
          className={`h-[100px] w-[100px] items-center justify-center rounded-full ${isLitToday ? 'bg-rewardContainer' : 'bg-fillMuted'}`}
        >
          <Illustration
            name={isLitToday ? 'lampLit' : 'lampUnlit'}
            size={84}
            className={isLitToday ? '-mt-1' : '-mt-8'}
          />
        </View>
        <View className="flex-1">
          <StyledText role="heading" aria-level={2} variant="headlineSmall">
            {streakDays > 0
              ? t('common.lamp.streak', { count: streakDays })
              : t('rewards.lamp.noStreak')}
          </StyledText>
          <StyledText variant="bodySmall" color="foregroundMuted">
            {t(isLitToday ? 'rewards.lamp.lit' : 'rewards.lamp.unlit')}
          </StyledText>
        </View>
      </View>
      <StreakCalendar week={week} />
    </View>
  );
}

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const lamp = useAppSelector((state) => selectLamp(state, child.id));
  const points = useAppSelector((state) => selectPoints(state, child.id));

  const header = (
    <>
      <TitleBar title={t('common.tabs.rewards')} />
      <SyncBanner />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent>
        <LampSummary {...lamp} />
        <Divider />
        <LevelBar points={points} />
        <Divider />
        <CardAlbum childId={child.id} />
        <SectionHeader title={t('rewards.booklet.title')} className="-mb-2" />
        <ListItem
          leading={<Illustration name="quizBooklet" size={56} />}
          title={t('rewards.booklet.open', { stage: t(`common.stage.${child.stage}`) })}
          description={t('rewards.booklet.description')}
          onPress={() => navigation.navigate('Booklet')}
        />
        <Divider />
        <CertificateList childId={child.id} />
      </ScrollContent>
    </ScreenLayout>
  );
}
