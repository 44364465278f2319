import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../base/Icon';
import { StyledText } from '../base/StyledText';

interface FieldErrorProps {
  message: string;
  className?: string;
}

/** An error beside the control that caused it. Screen readers announce it when it appears. */
export function FieldError({ message, className = '' }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon icon={CircleAlert} color="error" size={20} />
      <StyledText variant="labelMedium" color="error" className="shrink">
        {message}
      </StyledText>
    </View>
  );
}
