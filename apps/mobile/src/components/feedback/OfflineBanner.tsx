import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../base/Icon';
import { StyledText } from '../base/StyledText';

interface OfflineBannerProps {
  isOffline: boolean;
  unsentCount?: number;
}

/** Renders nothing while the phone is online and `unsentCount` is 0. */
export function OfflineBanner({
  isOffline,
  unsentCount = 0,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isOffline && unsentCount === 0) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mb-2 min-h-11 flex-row items-center gap-2.5 bg-fillMuted px-gutter py-1.5"
    >
      <Icon icon={isOffline ? WifiOff : CloudUpload} size={20} />
      <StyledText variant="bodySmall" className="flex-1">
        {isOffline && <StyledText variant="labelMedium">{t('common.offline.title')} </StyledText>}
        {unsentCount > 0
          ? t('common.offline.unsent', { count: unsentCount })
          : t('common.offline.description')}
      </StyledText>
    </View>
  );
}
