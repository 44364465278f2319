import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lamp } from '../../domain/lamp';
import { formatShortWeekday, formatWeekday, useLanguage } from '../../i18n';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { Illustration } from '../images/Illustration';

/** The lamps of the seven days that end today. */
export function StreakCalendar({ week }: Pick<Lamp, 'week'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="-mx-1 flex-row">
      {week.map(({ date, isLit }, index) => {
        const isToday = index === week.length - 1;
        const day = isToday ? t('common.today') : formatWeekday(date, language);
        const todayBorderClassName = isLit ? 'border-reward' : 'border-outline';
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(isLit ? 'common.lamp.dayLit' : 'common.lamp.dayUnlit', { day })}
            className="flex-1 items-center gap-1"
          >
            <View
              className={`aspect-square w-[88%] items-center justify-center rounded-full border-2 ${isLit ? 'bg-rewardContainer' : 'bg-fillMuted'} ${isToday ? todayBorderClassName : 'border-transparent'}`}
            >
              <Illustration
                name={isLit ? 'lampLit' : 'lampUnlit'}
                className={`aspect-square w-4/5 ${isLit ? '-mt-0.5' : '-mt-3'}`}
              />
            </View>
            <StyledText
              variant="labelSmall"
              color={isToday ? 'foreground' : 'foregroundMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {isToday ? day : formatShortWeekday(date, language)}
            </StyledText>
          </View>
        );
      })}
    </View>
  );
}
