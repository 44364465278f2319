import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';
import { Divider, StatusChip, useContentContainerStyle } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/selectors/session';
import { refreshClassData } from '../../store/teacherApi';
import { useRefreshControl } from '../shared/useRefreshControl';

/** The body of a teacher's screen: a hairline list with pull to refresh and an offline notice. */
export function ClassDataList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      {isOffline && listProps.data && (
        <StatusChip icon={WifiOff} label={t('teacher.offline')} className="mx-gutter mb-2 py-2" />
      )}
      <FlatList
        ItemSeparatorComponent={Divider}
        refreshControl={useRefreshControl(() => dispatch(refreshClassData()))}
        contentContainerStyle={useContentContainerStyle()}
        tabIndex={0}
        {...listProps}
      />
    </>
  );
}
