import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRow, StatusView } from '../../components';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import {
  selectIsOffline,
  selectIsSyncing,
  selectSyncErrorCode,
} from '../../store/selectors/session';
import { refreshData } from '../../store/thunks/session';

/** Replaces Learn until the lessons of the stage have been pulled. */
export function LearnPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const isOffline = useAppSelector(selectIsOffline);
  const isSyncing = useAppSelector(selectIsSyncing);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const action = {
    label: t('common.tryAgain'),
    icon: RotateCw,
    isBusy: isSyncing,
    onPress: () => runThunk(refreshData()),
  };

  if (isOffline) {
    return (
      <StatusView
        illustration="offline"
        title={t('learn.unavailable.offlineTitle')}
        description={t('learn.unavailable.offlineDescription')}
        action={action}
      />
    );
  }
  if (errorCode) {
    return (
      <StatusView
        illustration="error"
        title={t('learn.unavailable.errorTitle')}
        description={t(`errors.${errorCode}`)}
        action={action}
      />
    );
  }
  return (
    <Skeleton className="gap-grid">
      <SkeletonBlock className="aspect-[11/10] w-full rounded-panel" />
      <SkeletonRow />
      <View className="flex-row gap-grid">
        <SkeletonBlock className="h-36 flex-1 rounded-panel" />
        <SkeletonBlock className="h-36 flex-1 rounded-panel" />
      </View>
    </Skeleton>
  );
}

export function NoLessons(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      illustration="empty"
      title={t('learn.noLessons.title')}
      description={t('learn.noLessons.description')}
    />
  );
}
