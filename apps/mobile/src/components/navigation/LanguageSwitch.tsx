import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n, useLanguage } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';

function LanguageSegment({ label, isActive }: { label: string; isActive: boolean }): ReactElement {
  return (
    <View
      className={`min-h-[34px] min-w-[38px] items-center justify-center rounded-full px-1.5 ${isActive ? 'bg-inverseBackground' : ''}`}
    >
      <StyledText
        variant="labelMedium"
        color={isActive ? 'inverseForeground' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </StyledText>
    </View>
  );
}

/** One touch target: a tap on either half changes to the other language. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const isHindi = useLanguage() === 'hi';
  return (
    <TouchTarget
      accessibilityLabel={t('common.switchLanguage')}
      onPress={() => i18n.changeLanguage(isHindi ? 'en' : 'hi')}
      className="justify-center"
    >
      <View className="flex-row rounded-full bg-fillMuted p-[3px]">
        <LanguageSegment label="हिं" isActive={isHindi} />
        <LanguageSegment label="EN" isActive={!isHindi} />
      </View>
    </TouchTarget>
  );
}
