import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { IconButton } from '../base/IconButton';
import { StyledText } from '../base/StyledText';
import { LanguageSwitch } from './LanguageSwitch';

interface NavigationBarProps {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  /** Replaces the language switch. Pass null for nothing. */
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationBar({
  title,
  onBack,
  onClose,
  trailing = <LanguageSwitch />,
  children,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-bar flex-row items-center gap-3 px-gutter">
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
          className="-mx-3"
        />
      )}
      {onClose && (
        <IconButton
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
          className="-mx-3"
        />
      )}
      <View className="flex-1 pl-1">
        {!!title && (
          <StyledText
            role="heading"
            variant="titleMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </StyledText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}
