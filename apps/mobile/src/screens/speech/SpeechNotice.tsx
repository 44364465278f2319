import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StyledText, type IconComponent } from '../../components';
import type { NoticePhase } from './useSpeechCheck';

const ICON_BY_PHASE: Record<NoticePhase, IconComponent> = {
  introduction: Mic,
  denied: MicOff,
  silence: Ear,
  interrupted: MicOff,
};

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={ShieldCheck} color="foregroundMuted" size={18} />
      <StyledText variant="labelSmall" color="foregroundMuted" className="shrink">
        {t('speech.privacy')}
      </StyledText>
    </View>
  );
}

export function SpeechNotice({ phase }: { phase: NoticePhase }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pt-2">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-primaryContainer">
        <Icon icon={ICON_BY_PHASE[phase]} color="onPrimaryContainer" size={42} />
      </View>
      <StyledText role="status" variant="titleMedium" className="text-center">
        {t(`speech.${phase}.title`)}
      </StyledText>
      <StyledText color="foregroundMuted" className="mb-3 text-center">
        {t(`speech.${phase}.description`)}
      </StyledText>
      <PrivacyNote />
    </View>
  );
}
