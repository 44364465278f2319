import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colorsByScheme, useThemeColors } from '../../theme';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<ListItemProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch
          aria-label={itemProps.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colorsByScheme.light.fillMuted}
        />
      }
    />
  );
}
