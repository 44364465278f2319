import Mic from 'lucide-react-native/icons/mic';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListItem, useSnackbar } from '../../components';
import { useDependencies } from '../../store/hooks';
import { useDeviceStatus } from '../shared/useDeviceStatus';

/** Shown only where the system can download the language for on-device recognition. */
export function SpeechModelOffer(): ReactElement | null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { speechRecognizer } = useDependencies().services;
  const [availability, refreshAvailability] = useDeviceStatus(
    useCallback(() => speechRecognizer.getAvailability(), [speechRecognizer]),
  );
  if (availability !== 'downloadable') return null;

  async function requestDownload(): Promise<void> {
    try {
      await speechRecognizer.requestModelDownload();
      showSnackbar(t('parent.speechModel.requested'), 'info');
    } catch {
      showSnackbar(t('parent.speechModel.failed'), 'error');
    }
    refreshAvailability();
  }

  return (
    <>
      <ListItem
        icon={Mic}
        title={t('parent.speechModel.title')}
        description={t('parent.speechModel.description')}
        onPress={requestDownload}
      />
      <Divider />
    </>
  );
}
