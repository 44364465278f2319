import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline, selectStalledChangeCount } from '../../store/selectors/session';

export function SyncBanner(): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const unsentCount = useAppSelector(selectStalledChangeCount);
  return <OfflineBanner isOffline={isOffline} unsentCount={unsentCount} />;
}
