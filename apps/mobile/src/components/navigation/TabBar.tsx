import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, useStageScale, useThemeColors } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';

/** Reads the `title` and `tabBarIcon` options of each tab. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  const { iconSize } = useStageScale();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-containerBackground px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'foregroundMuted';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <TouchTarget
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={title}
            onPress={selectTab}
            className="flex-1 items-center pb-1 pt-1.5"
          >
            <View
              aria-hidden
              className={`w-14 items-center rounded-full py-1 ${isSelected ? 'bg-primaryContainer' : 'bg-transparent'}`}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: iconSize })}
            </View>
            <StyledText
              variant="labelSmall"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </StyledText>
          </TouchTarget>
        );
      })}
    </View>
  );
}
