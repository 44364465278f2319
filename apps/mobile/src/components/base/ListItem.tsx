import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStageScale } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { StyledText } from './StyledText';
import { TouchTarget } from './TouchTarget';

export interface ListItemProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  description?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconComponent;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. A row with a control here takes no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3.5 py-2.5';

export function ListItem({
  title,
  overline,
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListItemProps): ReactElement {
  const accessibilityLabel = [overline, title, description, value].filter(Boolean).join(', ');
  const rowStyle = { minHeight: useStageScale().buttonHeight };
  const chevron = <Icon icon={ChevronRight} color="foregroundMuted" size={22} />;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={isDestructive ? 'error' : 'foregroundMuted'} /> : leading}
      <View className="flex-1">
        {!!overline && (
          <StyledText variant="labelSmall" color="foregroundMuted">
            {overline}
          </StyledText>
        )}
        <StyledText variant="labelLarge" color={isDestructive ? 'error' : 'foreground'}>
          {title}
        </StyledText>
        {!!description && (
          <StyledText variant="bodySmall" color="foregroundMuted">
            {description}
          </StyledText>
        )}
      </View>
      {!!value && (
        <StyledText color="foregroundMuted" className="max-w-[45%] text-right">
          {value}
        </StyledText>
      )}
      {trailing ?? (onPress && chevron)}
    </>
  );

  return onPress ? (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={ROW_CLASS_NAME}
      style={rowStyle}
    >
      {content}
    </TouchTarget>
  ) : (
    <View className={ROW_CLASS_NAME} style={rowStyle}>
      {content}
    </View>
  );
}
