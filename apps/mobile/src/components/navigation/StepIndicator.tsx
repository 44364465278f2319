import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getProgressBarProps } from '../base/progressProps';

interface StepIndicatorProps {
  /** From 1 to `stepCount`. */
  step: number;
  stepCount: number;
  className?: string;
}

export function StepIndicator({
  step,
  stepCount,
  className = '',
}: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      {...getProgressBarProps(t('common.step', { step, stepCount }), step / stepCount)}
      className={`flex-row gap-1 ${className}`}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-2.5 flex-1 rounded-full ${index < step ? 'bg-primary' : 'bg-divider'}`}
        />
      ))}
    </View>
  );
}
