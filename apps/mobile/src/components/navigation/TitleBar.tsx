import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { Illustration } from '../images/Illustration';
import { LanguageSwitch } from './LanguageSwitch';

interface TitleBarProps {
  title: string;
  leading?: ReactNode;
  /** Replaces the language switch. Pass null for nothing. */
  trailing?: ReactNode;
}

/** The top bar of a tab or another top-level screen. */
export function TitleBar({
  title,
  leading,
  trailing = <LanguageSwitch />,
}: TitleBarProps): ReactElement {
  return (
    <View className="min-h-bar flex-row items-center gap-2.5 px-gutter">
      {leading}
      <StyledText
        role="heading"
        variant={leading ? 'headlineSmall' : 'headlineLarge'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </StyledText>
      {trailing}
    </View>
  );
}

/** The app's icon and name. */
export function BrandBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <TitleBar
      title={t('common.appName')}
      leading={<Illustration name="appIcon" size={36} className="rounded-[9px]" />}
    />
  );
}
