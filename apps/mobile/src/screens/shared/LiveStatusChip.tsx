import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';

const ICONS = { final: Flag, live: Radio, connecting: RotateCw };

interface LiveStatusChipProps {
  isFinal: boolean;
  isLive: boolean;
}

export function LiveStatusChip({ isFinal, isLive }: LiveStatusChipProps): ReactElement {
  const { t } = useTranslation();
  const connectionStatus = isLive ? 'live' : 'connecting';
  const status = isFinal ? 'final' : connectionStatus;
  return (
    <StatusChip
      icon={ICONS[status]}
      tone={status === 'live' ? 'primary' : 'neutral'}
      label={t(`contests.standings.${status}`)}
    />
  );
}
