import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog, ListGroup, ListItem } from '../../components';
import { formatByteSize } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectStoredBytes } from '../../store/selectors/downloads';
import { selectRecords } from '../../store/selectors/records';
import { deleteDownloads } from '../../store/thunks/downloads';
import { useConfirmedThunk } from '../shared/useConfirmedThunk';

export function DownloadsSection(): ReactElement {
  const { t } = useTranslation();
  const storedBytes = useAppSelector(selectStoredBytes);
  const count = useAppSelector((state) => selectRecords(state, 'downloads').length);
  const { openDialog, dialogProps } = useConfirmedThunk(
    deleteDownloads(),
    t('settings.downloads.deleted'),
  );
  return (
    <>
      <ListGroup title={t('settings.downloads.title')}>
        <ListItem
          icon={HardDrive}
          title={t('settings.downloads.storageUsed')}
          value={formatByteSize(storedBytes)}
        />
        <ListItem
          icon={Trash}
          title={t('settings.downloads.delete')}
          description={count === 0 ? t('settings.downloads.none') : undefined}
          onPress={count === 0 ? undefined : openDialog}
        />
      </ListGroup>
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('settings.downloads.deleteTitle', { count })}
        description={t('settings.downloads.deleteDescription')}
        confirmIcon={Trash}
        confirmLabel={t('common.delete')}
      />
    </>
  );
}
